import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../dev/sqlJsDatabase';
import type { NetworkMonitor, StoredTokens, TokenStore } from '../../src/native';

export function createMemoryDatabase() {
  return createSqlJsDatabase(initSqlJs().then(sqlJs => new sqlJs.Database()));
}

export class FakeTokenStore implements TokenStore {
  constructor(public tokens: StoredTokens | null = null) {}

  load() {
    return Promise.resolve(this.tokens);
  }

  save(tokens: StoredTokens) {
    this.tokens = tokens;
    return Promise.resolve();
  }

  clear() {
    this.tokens = null;
    return Promise.resolve();
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
