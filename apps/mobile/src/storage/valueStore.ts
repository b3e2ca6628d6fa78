import { useSyncExternalStore } from 'react';

import type { Database } from '../native';
import { Observable } from './observable';

/** Names a JSON value that exists only on this device, such as a draft. */
export interface ValueDefinition<Value> {
  key: string;
  defaultValue: Value;
}

/** The values of one owner: read from memory, written through to SQLite. */
export class ValueStore extends Observable {
  private isClosed = false;

  private constructor(
    private readonly database: Database,
    private readonly ownerId: string,
    private readonly values: Map<string, unknown>
  ) {
    super();
  }

  static async open(database: Database, ownerId: string): Promise<ValueStore> {
    const rows = await database.execute<{ key: string; value: string }>(
      'SELECT key, value FROM stored_values WHERE owner_id = ?',
      [ownerId]
    );
    const values = new Map(rows.map(row => [row.key, JSON.parse(row.value) as unknown]));
    return new ValueStore(database, ownerId, values);
  }

  get<Value>({ key, defaultValue }: ValueDefinition<Value>): Value {
    return this.values.has(key) ? (this.values.get(key) as Value) : defaultValue;
  }

  async set<Value>({ key }: ValueDefinition<Value>, value: Value): Promise<void> {
    if (this.isClosed) return;
    this.values.set(key, value);
    this.notifyListeners();
    await this.database.execute(
      'INSERT OR REPLACE INTO stored_values (owner_id, key, value) VALUES (?, ?, ?)',
      [this.ownerId, key, JSON.stringify(value)]
    );
  }

  /** Ignores later writes, so that a screen that unmounts cannot restore erased data. */
  close(): void {
    this.isClosed = true;
  }
}

export function useValue<Value>(store: ValueStore, definition: ValueDefinition<Value>): Value {
  return useSyncExternalStore(store.subscribe, () => store.get(definition));
}
