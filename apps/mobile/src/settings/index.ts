export * from './components/DeleteAccountRow';
export * from './components/PreferenceRows';
export * from './components/ProfileRow';
export * from './components/SignOutRow';
