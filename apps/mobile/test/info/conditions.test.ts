import { formatTemperatureRange } from '../../src/info/weather/conditions';

const DAY = { date: '2027-01-28', condition: 'clear', precipitation: 0 } as const;

test.each([
  [23.4, 31.6, '23° – 32°'],
  [23.8, 24.2, '24°'],
])('the range from %d to %d is shown as %s', (minTemperature, maxTemperature, expectedText) => {
  expect(formatTemperatureRange({ ...DAY, minTemperature, maxTemperature })).toBe(expectedText);
});
