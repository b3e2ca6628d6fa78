import SQLite from 'react-native-sqlite-storage';

import type { Database, SqlValue } from '../database';

export function createSqliteDatabase(): Database {
  SQLite.enablePromise(true);
  // On iOS the default location is excluded from iCloud backups.
  const connection = SQLite.openDatabase({ name: 'xomnho.db', location: 'default' });

  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const [result] = await (await connection).executeSql(sql, parameters);
      return result.rows.raw() as Row[];
    },
    async executeTransaction(statements) {
      const database = await connection;
      await database.transaction(transaction => {
        for (const { sql, parameters } of statements) void transaction.executeSql(sql, parameters);
      });
    },
  };
}
