export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** The system SQLite of Android 7 is 3.9: avoid UPSERT, RETURNING and the JSON functions. */
export interface Database {
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Applies every statement, or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
