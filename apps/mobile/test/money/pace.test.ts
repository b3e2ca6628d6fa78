import { getMonthPace } from '../../src/money/budgets/pace';

test('the pace counts today as elapsed', () => {
  expect(getMonthPace('2027-02', '2027-02-07')).toEqual({
    elapsedFraction: 0.25,
    remainingDayCount: 21,
  });
});

test('another month has no pace', () => {
  expect(getMonthPace('2027-01', '2027-02-01')).toBeNull();
});
