import { parseAmount } from '../../src/forms/parseAmount';

const limits = { minimum: 1, maximum: 1_000_000_000_000 };

describe('parseAmount', () => {
  it.each([
    '1250000',
    '1.250.000',
    '1,250,000',
    '1 250 000',
    ' 1.250.000\u00a0₫ ',
    '1250000đ',
    '1250000 đồng',
    '1,25tr',
    '1.25 TR',
    '1,25 triệu',
    '1tr25',
    '1tr250',
    '1250k',
    '1.250k',
    '1250 nghìn',
    '１２５００００',
  ])('reads %j as 1250000', input => {
    expect(parseAmount(input, limits)).toEqual({ amount: 1_250_000 });
  });

  it.each([
    ['1', 1],
    ['1.000.000.000.000', 1_000_000_000_000],
  ])('accepts the limit %s', (input, amount) => {
    expect(parseAmount(input, limits)).toEqual({ amount });
  });

  it('multiplies a decimal without a floating-point error', () => {
    expect(parseAmount('4,1tr', limits)).toEqual({ amount: 4_100_000 });
  });

  it.each([
    [' ', 'empty'],
    ['abc', 'invalid'],
    ['95kg', 'invalid'],
    ['1e5', 'invalid'],
    ['1.25.000', 'invalid'],
    ['1.250,000', 'invalid'],
    ['95 5', 'invalid'],
    ['1,5tr2', 'invalid'],
    ['1.250tr', 'ambiguous'],
    ['-5000', 'negative'],
    ['95,5', 'fractional'],
    ['95.00', 'fractional'],
    ['95.0000', 'fractional'],
    ['1,2345k', 'fractional'],
    ['0', 'tooSmall'],
    ['1000000000001', 'tooLarge'],
    ['99999999999999999999999', 'tooLarge'],
  ])('refuses %j as %s', (input, error) => {
    expect(parseAmount(input, limits)).toEqual({ error });
  });
});
