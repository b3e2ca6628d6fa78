import {
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { Database } from '../native';

const MAX_CACHED_QUERY_COUNT = 150;

type CachedQuery = Pick<DehydratedState['queries'][number], 'queryHash' | 'queryKey' | 'state'>;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A long list reopens with one page, however far the user had scrolled. */
function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export async function restoreQueries(
  database: Database,
  userId: string,
  queryClient: QueryClient
): Promise<void> {
  await database.execute(
    `DELETE FROM cached_queries WHERE owner_id = ? AND query_hash NOT IN (
      SELECT query_hash FROM cached_queries WHERE owner_id = ?
      ORDER BY updated_at DESC LIMIT ${MAX_CACHED_QUERY_COUNT})`,
    [userId, userId]
  );
  const rows = await database.execute<{ query: string }>(
    'SELECT query FROM cached_queries WHERE owner_id = ?',
    [userId]
  );
  const queries = rows.map(row => JSON.parse(row.query) as DehydratedState['queries'][number]);
  hydrate(queryClient, { mutations: [], queries });
}

/**
 * Writes each query to SQLite when its data changes, unless it has `meta: { persist: false }`.
 * Returns the function that stops writing.
 */
export function persistQueries(
  database: Database,
  userId: string,
  queryClient: QueryClient
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { meta, queryHash, state } = event.query;
    if (meta?.persist === false) return;
    const query: CachedQuery = {
      queryHash,
      queryKey: event.query.queryKey as unknown[],
      // Restored data is shown at once and refetched on first use.
      state: { ...state, data: keepFirstPage(state.data), isInvalidated: true },
    };
    void database.execute(
      `INSERT OR REPLACE INTO cached_queries (owner_id, query_hash, query, updated_at)
       VALUES (?, ?, ?, ?)`,
      [userId, queryHash, JSON.stringify(query), state.dataUpdatedAt]
    );
  });
}

export async function deleteCachedQueries(database: Database): Promise<void> {
  await database.execute('DELETE FROM cached_queries');
}
