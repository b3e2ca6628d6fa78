import initSqlJs, { type Database as SqlJsConnection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/native';
import { createSqlJsDatabase } from '../sqlJsDatabase';

const STORAGE_KEY = 'xomnho.database';

async function openConnection(): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const file = localStorage.getItem(STORAGE_KEY) ?? '';
  return new sqlJs.Database(Uint8Array.from(file, character => character.charCodeAt(0)));
}

function saveConnection(connection: SqlJsConnection): void {
  const file = Array.from(connection.export(), byte => String.fromCharCode(byte)).join('');
  localStorage.setItem(STORAGE_KEY, file);
}

export function createPreviewDatabase(): Database {
  return createSqlJsDatabase(openConnection(), saveConnection);
}
