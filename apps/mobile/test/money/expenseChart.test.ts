import { buildExpenseSegments, formatShortAmount } from '../../src/money/transactions/expenseChart';

describe('buildExpenseSegments', () => {
  it('excludes income', () => {
    const segments = buildExpenseSegments([
      { direction: 'in', category: 'salary', amount: 900 },
      { direction: 'out', category: 'food', amount: 50 },
    ]);

    expect(segments).toEqual([{ category: 'food', amount: 50 }]);
  });

  it('merges other and the smallest categories when there are more than five', () => {
    const segments = buildExpenseSegments([
      { direction: 'out', category: 'other', amount: 60 },
      { direction: 'out', category: 'food', amount: 50 },
      { direction: 'out', category: 'bills', amount: 40 },
      { direction: 'out', category: 'health', amount: 30 },
      { direction: 'out', category: 'gifts', amount: 20 },
      { direction: 'out', category: 'family', amount: 10 },
    ]);

    expect(segments.slice(3)).toEqual([
      { category: 'gifts', amount: 20 },
      { category: null, amount: 70 },
    ]);
  });
});

it.each([
  [95_000, '95.000'],
  [12_840_000, '12,84 tr'],
  [999_999_999, '999,99 tr'],
  [1_000_000_000_000, '1.000 tỷ'],
])('formatShortAmount formats %d as %s', (amount, expected) => {
  expect(formatShortAmount(amount)).toBe(expected);
});
