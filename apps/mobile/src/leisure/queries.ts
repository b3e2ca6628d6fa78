import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useSession, useUser } from '../session';

const STALE_TIME_MS = 60 * 60 * 1_000;

export type Catalog = Schemas['Catalog'];
export type CatalogResult = Schemas['CatalogResult'];
export type Work = Schemas['Work'];

/** An empty `query`, or the name of a genre, gives suggestions. */
export function useCatalogSearch(catalog: Catalog, query: string): UseQueryResult<CatalogResult> {
  const { api } = useSession();
  const { locale } = useUser();
  return useQuery({
    queryKey: [catalog, locale, query],
    queryFn: () => readResponse(api.GET(`/${catalog}`, { params: { query: { q: query } } })),
    staleTime: STALE_TIME_MS,
  });
}
