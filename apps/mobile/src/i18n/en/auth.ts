import type { auth as vi } from '../vi/auth';

export const auth: typeof vi = {
  tagline: 'Six little friends for everyday things.',
  switchLanguage: 'Tiếng Việt',
  emailLabel: 'Your email',
  emailPlaceholder: 'name@example.com',
  emailHint: 'We will send a 6-digit code. No password needed.',
  emailInvalid: 'That does not look like an email address.',
  sendCode: 'Send sign-in code',
  offlineMessage: 'Signing in needs a connection. Please try again.',
  consent: 'By continuing, you agree to our',
  legalPages: { terms: 'Terms', privacy: 'Privacy Policy' },
  codeTitle: 'You have mail!',
  codeRetryTitle: 'Let’s try again',
  codeInstruction: 'Enter the 6-digit code sent to',
  codeLabel: '6-digit sign-in code',
  codeHint: 'The code works for 10 minutes.',
  codeChecking: 'Checking the code…',
  resend: 'Resend code',
  resendIn: 'Resend in {{time}}',
  resent: 'A new code is on its way',
};
