import type { Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlValue } from '../src/native';

/** SQLite compiled to WebAssembly, for the preview and for Jest. */
export function createSqlJsDatabase(
  pendingConnection: Promise<SqlJsConnection>,
  onWrite?: (connection: SqlJsConnection) => void
): Database {
  return {
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const connection = await pendingConnection;
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      if (!sql.startsWith('SELECT')) onWrite?.(connection);
      return rows;
    },
    async executeTransaction(statements) {
      const connection = await pendingConnection;
      connection.run('BEGIN');
      try {
        for (const { sql, parameters } of statements) connection.run(sql, parameters);
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      connection.run('COMMIT');
      onWrite?.(connection);
    },
  };
}
