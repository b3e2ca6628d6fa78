import Big from 'big.js';

export interface AmountLimits {
  minimum: number;
  maximum: number;
}

export type AmountError =
  'empty' | 'invalid' | 'ambiguous' | 'negative' | 'fractional' | 'tooSmall' | 'tooLarge';

export type AmountResult =
  { amount: number; error?: never } | { amount?: never; error: AmountError };

const THOUSAND = 1e3;
const UNIT_MULTIPLIERS = new Map([
  ['', 1],
  ...['k', 'nghin', 'ngan'].map(unit => [unit, THOUSAND] as const),
  ...['tr', 'trieu'].map(unit => [unit, 1e6] as const),
  ...['ty', 'ti'].map(unit => [unit, 1e9] as const),
]);

const CURRENCY_SUFFIX = /\s*(₫|[dđ]ong|vn[dđ]|[dđ])$/;
// The digits after a unit are its decimal places: "1tr2" is 1.2 million.
const AMOUNT_PATTERN = /^(\d[\d., ]*?) ?(?:([a-z]+) ?(\d{1,3})?)?$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
// Three digits after the other separator, as in "1.250,000", may be a mistyped group.
const GROUPED_DECIMAL_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?!\2)[.,](?!\d{3}$)(\d+)$/;
const DECIMAL_PATTERN = /^\d+(?:[.,]\d+)?$/;
const SINGLE_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .trim();
}

function parseDigits(text: string, decimalDigits: string | undefined): Big | null {
  if (decimalDigits) return /^\d+$/.test(text) ? new Big(`${text}.${decimalDigits}`) : null;
  if (GROUPED_PATTERN.test(text)) return new Big(text.replace(/\D/g, ''));
  const [, groups, , fraction] = GROUPED_DECIMAL_PATTERN.exec(text) ?? [];
  if (groups) return new Big(`${groups.replace(/\D/g, '')}.${fraction}`);
  return DECIMAL_PATTERN.test(text) ? new Big(text.replace(',', '.')) : null;
}

type NumberResult =
  { value: Big; isPlainDecimal: boolean; error?: never } | { error: 'invalid' | 'ambiguous' };

/** Reads an unsigned number in either separator style: "0,1", "1,250.5", "95k" or "1tr2". */
export function parseNumber(input: string): NumberResult {
  const [, numberText = '', unit = '', decimalDigits] =
    AMOUNT_PATTERN.exec(normalizeText(input).replace(CURRENCY_SUFFIX, '')) ?? [];
  const multiplier = UNIT_MULTIPLIERS.get(unit);
  const number = parseDigits(numberText, decimalDigits);
  if (!multiplier || !number) return { error: 'invalid' };
  // "1.250tr" is written both for 1.25 million and for 1,250 million.
  if (multiplier > THOUSAND && SINGLE_SEPARATOR_PATTERN.test(numberText)) {
    return { error: 'ambiguous' };
  }
  return {
    value: number.times(multiplier),
    isPlainDecimal: !unit && /[.,]/.test(numberText) && !GROUPED_PATTERN.test(numberText),
  };
}

/** Reads whole đồng from "1.250.000", "1,250,000", "1250k" or "1,25tr". It never rounds. */
export function parseAmount(input: string, { minimum, maximum }: AmountLimits): AmountResult {
  const text = normalizeText(input);
  if (!text) return { error: 'empty' };
  if (/^[-−]/.test(text)) return { error: 'negative' };

  const number = parseNumber(text);
  if (number.error) return number;
  const amount = number.value;
  // "95.00" is more likely "95.000" with a missing digit than 95 đồng.
  if (number.isPlainDecimal || !amount.mod(1).eq(0)) return { error: 'fractional' };
  if (amount.lt(minimum)) return { error: 'tooSmall' };
  if (amount.gt(maximum)) return { error: 'tooLarge' };
  return { amount: amount.toNumber() };
}

/** For a submit handler, whose form has already validated `input`. */
export function requireAmount(input: string, limits: AmountLimits): number {
  const { amount, error } = parseAmount(input, limits);
  if (error) throw new Error(`input must be a valid amount, got error ${error}`);
  return amount;
}
