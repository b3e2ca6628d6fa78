import { buildListItems } from '../../src/money/transactions/listItems';
import type { Transaction } from '../../src/money/transactions/queries';

function buildTransaction(id: string, occurredOn: string): Transaction {
  return {
    id,
    occurredOn,
    amount: 1_000,
    direction: 'out',
    category: 'food',
    note: '',
    source: 'manual',
    createdAt: '2027-01-28T02:41:00Z',
  };
}

describe('buildListItems', () => {
  it('puts one header before the rows of each day', () => {
    const items = buildListItems(
      [
        buildTransaction('a', '2027-01-28'),
        buildTransaction('b', '2027-01-28'),
        buildTransaction('c', '2027-01-27'),
      ],
      []
    );

    expect(items.map(item => item.id)).toEqual(['2027-01-28', 'a', 'b', '2027-01-27', 'c']);
  });

  it('shows the total of a whole day of which only a part has loaded', () => {
    const [header] = buildListItems(
      [buildTransaction('a', '2027-01-28')],
      [{ date: '2027-01-28', netAmount: -60_000 }]
    );

    expect(header).toMatchObject({ type: 'day', netAmount: -60_000 });
  });
});
