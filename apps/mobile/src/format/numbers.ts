import { getLocale } from '../i18n';

// Intl.NumberFormat output varies with the OS version, so separators are applied here.
const separators = {
  en: { decimal: '.', group: ',' },
  vi: { decimal: ',', group: '.' },
};

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/** Formats a number, or a decimal string of any length, for the current locale: "1.250,5". */
export function formatNumber(value: number | string): string {
  const { decimal, group } = separators[getLocale()];
  const [integerPart = '', fractionPart] = String(value).replace('-', MINUS_SIGN).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? `${groupedPart}${decimal}${fractionPart}` : groupedPart;
}

/** "95.000 ₫" */
export function formatCurrency(amount: number): string {
  return `${formatNumber(amount)}${NO_BREAK_SPACE}₫`;
}

/** "+95.000 ₫" or "−95.000 ₫" */
export function formatSignedCurrency(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatCurrency(amount)}`;
}
