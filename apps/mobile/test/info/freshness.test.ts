import { formatFetchTime, isOutdated } from '../../src/info/freshness';

const FETCHED_AT = '2027-01-28T02:00:00Z';
const FRESH_VALUE = { fetchedAt: FETCHED_AT, hasFetchFailed: false };

function getTimeAfter(minuteCount: number) {
  return Date.parse(FETCHED_AT) + minuteCount * 60_000;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['market', 360, false],
  ['market', 361, true],
  ['weather', 60, false],
  ['weather', 61, true],
] as const)('a %s value aged %i minutes is outdated: %s', (resource, minuteCount, expected) => {
  const freshness = { resource, value: FRESH_VALUE, hasRequestFailed: false };

  expect(isOutdated(freshness, getTimeAfter(minuteCount))).toBe(expected);
});

test("a recent value is outdated when the server's fetch failed", () => {
  const value = { ...FRESH_VALUE, hasFetchFailed: true };

  expect(isOutdated({ resource: 'market', value, hasRequestFailed: false }, getTimeAfter(1))).toBe(
    true
  );
});

test("a recent value is outdated when the app's request failed", () => {
  const freshness = { resource: 'market', value: FRESH_VALUE, hasRequestFailed: true } as const;

  expect(isOutdated(freshness, getTimeAfter(1))).toBe(true);
});

test('the time of an earlier day includes its date', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 28, 8) });

  expect(formatFetchTime(new Date(2027, 0, 27, 9, 5).toISOString())).toBe('09:05, 27/01');
});
