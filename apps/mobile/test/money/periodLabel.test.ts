import { formatPeriodLabel } from '../../src/money/questions/periodLabel';

test.each([
  ['2024-02-05', '2024-02-05', '05/02/2024'],
  ['2024-02-01', '2024-02-29', 'Thg 2, 2024'],
  ['2024-02-01', '2024-02-28', '01/02/2024 – 28/02/2024'],
  ['2024-01-01', '2024-12-31', '2024'],
])('%s to %s is labelled %s', (firstDay, lastDay, expected) => {
  expect(formatPeriodLabel(firstDay, lastDay)).toBe(expected);
});
