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
  version: 'Xóm Nhỏ {{version}}',
};
