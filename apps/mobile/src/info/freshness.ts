import { formatDate, formatTime, getToday, toLocalDate } from '../format';

const HOUR_MS = 60 * 60_000;

const MAX_AGES_MS = {
  market: 6 * HOUR_MS,
  weather: HOUR_MS,
  digest: 24 * HOUR_MS,
  catalog: 7 * 24 * HOUR_MS,
};

export interface Freshness {
  resource: keyof typeof MAX_AGES_MS;
  value: { fetchedAt: string; hasFetchFailed: boolean };
  /** True when the app's own latest request failed. */
  hasRequestFailed: boolean;
}

export function isOutdated(
  { resource, value, hasRequestFailed }: Freshness,
  nowMs: number
): boolean {
  const ageMs = nowMs - Date.parse(value.fetchedAt);
  return hasRequestFailed || value.hasFetchFailed || ageMs > MAX_AGES_MS[resource];
}

/** "09:05", or "09:05, 27/01" on another day. */
export function formatFetchTime(fetchedAt: string): string {
  const date = toLocalDate(new Date(fetchedAt));
  const time = formatTime(fetchedAt);
  return date === getToday() ? time : `${time}, ${formatDate(date)}`;
}
