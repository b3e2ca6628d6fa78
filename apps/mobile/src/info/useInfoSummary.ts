import { useTranslation } from 'react-i18next';

import { useUserValue } from '../session';
import { isOutdated } from './freshness';
import { cityPreference } from './preferences';
import { useWeather } from './queries';
import { useNow } from './useNow';
import { formatTemperature } from './weather/conditions';

/** The line under this assistant's tile on the Assistants tab. */
export function useInfoSummary(): string | undefined {
  const { t } = useTranslation();
  const [city] = useUserValue(cityPreference);
  const { data: value, isError } = useWeather(city.id);
  const nowMs = useNow();
  // The tile has no room for the "may be outdated" label.
  if (!value || isOutdated({ resource: 'weather', value, hasRequestFailed: isError }, nowMs)) {
    return undefined;
  }
  const { condition, temperature } = value.current;
  return `${formatTemperature(temperature)} · ${t(`info.weather.conditions.${condition}`)}`;
}
