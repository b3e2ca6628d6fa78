import type { Database } from '../native';

/** Append only: the index of an entry, plus one, is the schema version that it produces. */
const migrations: string[][] = [
  [
    `CREATE TABLE stored_values (
      owner_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
      PRIMARY KEY (owner_id, key))`,
    `CREATE TABLE cached_queries (
      owner_id TEXT NOT NULL, query_hash TEXT NOT NULL, query TEXT NOT NULL,
      updated_at INTEGER NOT NULL, PRIMARY KEY (owner_id, query_hash))`,
    `CREATE TABLE outbox_items (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT, owner_id TEXT NOT NULL,
      id TEXT NOT NULL UNIQUE, item TEXT NOT NULL)`,
  ],
];

const ownedTables = ['stored_values', 'cached_queries', 'outbox_items'];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion >= migrations.length) return;
  const statements = migrations.slice(currentVersion).flat();
  await database.executeTransaction(
    [...statements, `PRAGMA user_version = ${migrations.length}`].map(sql => ({ sql }))
  );
}

export function eraseUserData(database: Database, userId: string): Promise<void> {
  return database.executeTransaction(
    ownedTables.map(table => ({
      sql: `DELETE FROM ${table} WHERE owner_id = ?`,
      parameters: [userId],
    }))
  );
}
