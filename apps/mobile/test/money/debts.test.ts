import { countDebts } from '../../src/money/debts/describeDebt';

test('the count of a direction adds the debts of every counterparty', () => {
  const counterpartyTotals = [
    { counterparty: 'An', direction: 'owed', remainingAmount: 300, debtCount: 2 } as const,
    { counterparty: 'Hà', direction: 'owed', remainingAmount: 200, debtCount: 1 } as const,
    { counterparty: 'Hà', direction: 'owe', remainingAmount: 100, debtCount: 4 } as const,
  ];

  expect(countDebts({ owedAmount: 500, oweAmount: 100, counterpartyTotals }, 'owed')).toBe(3);
});
