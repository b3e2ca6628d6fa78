import type { settings as vi } from '../vi/settings';

export const settings: typeof vi = {
  title: 'Settings',
  displayName: 'Display name',
  editDisplayName: 'Edit display name',
  noDisplayName: 'Add your name',
  assistants: 'Active assistants',
  language: 'Language',
  languages: { vi: 'Tiếng Việt', en: 'English' },
  theme: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your records stay in your account until you come back.',
  signOutUnsent_one: '{{count}} item has not been sent. Signing out now will lose it.',
  signOutUnsent_other: '{{count}} items have not been sent. Signing out now will lose them.',
  staySignedIn: 'Stay signed in',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage: 'Your records, journal and photos will be erased for good within 30 days.',
  deleteSubscriptionWarning:
    'Premium is not cancelled for you. Cancel it in the store to stop being charged.',
  openStore: 'Manage the subscription',
  keepAccount: 'Keep my account',
  version: 'Xóm Nhỏ {{version}}',
};
