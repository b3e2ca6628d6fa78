import { useState } from 'react';

import { useUserValue } from '../session';
import { cityPreference, topicsPreference } from './preferences';
import { useDigest, useMarketBoard, useWeather } from './queries';

/** The combined state of the four cards. */
export function useInfoOverview() {
  const [city] = useUserValue(cityPreference);
  const [topics] = useUserValue(topicsPreference);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queries = [
    useMarketBoard('gold'),
    useMarketBoard('fx'),
    useWeather(city.id),
    useDigest(topics),
  ];

  async function refetchAll() {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  const hasEveryCardFailed = queries.every(query => query.isError && !query.data);
  return { error: hasEveryCardFailed ? queries[0]?.error : null, isRefreshing, refetchAll };
}
