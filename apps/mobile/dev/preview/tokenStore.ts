import type { StoredTokens, TokenStore } from '../../src/native';

const STORAGE_KEY = 'xomnho.tokens';

export const previewTokenStore: TokenStore = {
  load: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as StoredTokens | null),
  save: tokens => Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens))),
  clear: () => Promise.resolve(localStorage.removeItem(STORAGE_KEY)),
};
