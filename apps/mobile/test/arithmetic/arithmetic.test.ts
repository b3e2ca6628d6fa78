import fc from 'fast-check';

import { evaluateExpression, extractExpression } from '../../src/arithmetic';
import { formatExpression } from '../../src/arithmetic/formatExpression';

const SEED = 7;

function evaluateText(text: string) {
  const expression = extractExpression(text);
  return expression === null ? null : evaluateExpression(expression);
}

test.each([
  ['12*35+7', '427'],
  ['0,1 + 0,2', '0.3'],
  ['0.1+0.2', '0.3'],
  ['2 + 3 × 4', '14'],
  ['10 − 4 − 3', '3'],
  ['8/2*(2+2)', '16'],
  ['2(3+4)', '14'],
  ['-3 * -2', '6'],
  ['81 ÷ 9', '9'],
  ['1tr8 : 6', '300000'],
  ['35kx2', '70000'],
  ['3 triệu trừ 1tr250 còn nhiêu', '1750000'],
  ['45K NHÂN 12 bằng bao nhiêu?', '540000'],
  ['tinh giup 987 - 349', '638'],
  ['1250 chia cho 25'.normalize('NFD'), '50'],
  ['17 cộng 26'.normalize('NFD'), '43'],
  ['1.250.000 + 780,000', '2030000'],
  ['1.234,5 + 1,234.5', '2469'],
  ['95.000đ x 2', '190000'],
  ['15% của 2 triệu', '300000'],
  ['200 + 10%', '220'],
  ['500k - 12%', '440000'],
  ['what is 17 times 23', '391'],
  ['2^10', '1024'],
  ['2^-2', '0.25'],
  ['5²', '25'],
  ['căn bậc hai của 144', '12'],
  ['1/3*3', '1'],
  ['0 * -5', '0'],
  ['999999999999 * 999999999999', '999999999998000000000001'],
  ['100/4', '25'],
  ['15/3=', '5'],
  ['15 / 3', '5'],
  ['tính 12/4', '3'],
])('%s is exactly %s', (text, value) => {
  expect(evaluateText(text)).toEqual({ value, isRounded: false });
});

test.each([
  ['100 / 3', '33.333333'],
  ['1 / 3000000', '0.000000333333'],
])('%s is rounded to %s', (text, value) => {
  expect(evaluateText(text)).toEqual({ value, isRounded: true });
});

test.each([
  ['5 / 0', 'divisionByZero'],
  ['5 : (2 - 2)', 'divisionByZero'],
  ['0^-1', 'divisionByZero'],
  ['9^9^9', 'tooLarge'],
  ['10^30', 'tooLarge'],
  ['√(0-4)', 'unsupported'],
  ['2^0,5', 'unsupported'],
])('%s is refused with %s', (text, error) => {
  expect(evaluateText(text)).toEqual({ error });
});

test.each([
  ...['15/7', '30-4', '15/7/2027', '15/7 là bao nhiêu', '12/2027', '2027-01-28', '20:00'],
  ...['0912-345-678', '95k', '-50k', '10%', '(5)', '2 +', '(2+3', '1.250tr + 1', '5½ + 1'],
  ...['phở 45k x 2', '2 trứng + 1', '2 triệu nhận 5/1', '45k\n-20k x', ''],
])('%j is left to the server', text => {
  expect(extractExpression(text)).toBeNull();
});

test('an expression is shown with the locale’s separators and signs', () => {
  expect(formatExpression('- 1200.5 * ( - 3 + 5 % ) / 2 ^ 3 - √ 4')).toBe(
    '−1.200,5 × (−3 + 5%) ÷ 2^3 − √4'
  );
});

describe('properties', () => {
  const fragment = fc.constantFrom(
    ...'0 1 9 99 400 . , k tr + - * / ^ % √ ( ) x : ='.split(' '),
    ' '
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2_000, size: 'max' }),
    fc.string({ unit: fragment, maxLength: 8 }),
    fc.string({ unit: fragment, maxLength: 400, size: 'max' })
  );

  test('any text gives no answer, a refusal or a result of bounded length', () => {
    fc.assert(
      fc.property(anyText, text => {
        const result = evaluateText(text);
        if (result && !result.error) expect(result.value).toMatch(/^-?\d{1,31}(\.\d{1,40})?$/);
      }),
      { seed: SEED, numRuns: 1_500 }
    );
  });

  test('sums and products of integers agree with BigInt', () => {
    const product = fc.array(fc.bigInt(1n, 999_999n), { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(fc.array(product, { minLength: 2, maxLength: 6 }), products => {
        const text = products.map(factors => factors.join(' x ')).join(' + ');
        const expected = products
          .map(factors => factors.reduce((left, right) => left * right))
          .reduce((left, right) => left + right);
        expect(evaluateText(text)).toEqual({ value: String(expected), isRounded: false });
      }),
      { seed: SEED }
    );
  });

  test('dividing and multiplying by one number gives the dividend back', () => {
    const operand = fc.integer({ min: 1, max: 1e9 });
    fc.assert(
      fc.property(operand, operand, (dividend, divisor) => {
        expect(evaluateText(`${dividend} / ${divisor} * ${divisor}`)?.value).toBe(String(dividend));
      }),
      { seed: SEED }
    );
  });
});
