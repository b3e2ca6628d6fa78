import { i18n } from '../../src/i18n';
import { buildConversion, formatPrice } from '../../src/info/market/quotes';

const DOLLAR_QUOTE = { code: 'USD', buy: 26_150, sell: 26_450 };
const GOLD_RING_QUOTE = { code: 'ring', buy: 155_200_000, sell: 157_700_000 };

test("a quantity is sold at the dealer's buy price and bought at its sell price", () => {
  expect(
    buildConversion({ kind: 'fx', quantity: 100, dongAmount: null }, DOLLAR_QUOTE, i18n.t)
  ).toEqual({
    caption: 'Bán 100 USD được',
    result: '≈ 2.615.000\u00a0₫',
    note: 'Nếu mua, bạn trả ≈\u00a02.645.000\u00a0₫',
  });
});

test('a sum in đồng buys gold by the chỉ', () => {
  const question = { kind: 'gold', quantity: null, dongAmount: 30_000_000 } as const;

  expect(buildConversion(question, GOLD_RING_QUOTE, i18n.t)?.result).toBe('≈ 1,9 chỉ vàng nhẫn');
});

test('a question without an amount has no conversion', () => {
  expect(
    buildConversion({ kind: 'fx', quantity: null, dongAmount: null }, DOLLAR_QUOTE, i18n.t)
  ).toBeNull();
});

test.each([
  [165.42, '165,42'],
  [28_561.87, '28.562'],
])('the price %d is shown as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});
