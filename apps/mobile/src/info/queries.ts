import { useQuery } from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useSession } from '../session';

const REFETCH_INTERVAL_MS = 10 * 60_000;

/** One request per kind, so that a slow gold source cannot delay the rates. */
export function useMarketBoard(kind: Schemas['MarketKind']) {
  const { api } = useSession();
  return useQuery({
    queryKey: ['market', kind],
    queryFn: () => readResponse(api.GET('/market', { params: { query: { kind } } })),
    select: market => market.boards[0],
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useWeather(cityId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: ['weather', cityId],
    queryFn: () => readResponse(api.GET('/weather', { params: { query: { city: cityId } } })),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useCities() {
  const { api } = useSession();
  return useQuery({
    queryKey: ['weatherCities'],
    queryFn: () => readResponse(api.GET('/weather/cities')),
  });
}

export function useDigest(selectedTopics: readonly Schemas['NewsTopic'][]) {
  const { api } = useSession();
  const topics = selectedTopics.join(',');
  return useQuery({
    queryKey: ['digest', topics],
    queryFn: () => readResponse(api.GET('/digest', { params: { query: { topics } } })),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
