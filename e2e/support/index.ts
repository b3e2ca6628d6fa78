export { expect } from '@playwright/test';

export { API_URL } from './addresses';
export {
  type Account,
  type ApiClient,
  buildUniqueEmail,
  createAccount,
  requireData,
  TEST_CODE,
} from './api';
export { openApp, openTab, sendMessage, signIn } from './app';
export { test } from './fixtures';
export { goOffline, goOnline } from './network';
export { captureScreen } from './screenshots';
export { t } from './translation';
