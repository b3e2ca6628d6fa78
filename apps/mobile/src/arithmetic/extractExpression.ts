import { constraints } from '../api';
import { parseNumber } from '../forms';
import { parseExpression, type Expression } from './expression';

const MAX_LENGTH = constraints.DeviceReplyRequest.calculation.maxLength;

// Each word is listed with and without diacritics. Removing them from the text would turn
// "nhận" (receive) into "nhân" (times).
const PHRASES_BY_SYMBOL = {
  '%': 'phần trăm|phan tram|percent',
  '+': 'cộng với|cong voi|cộng|cong|plus',
  '-': 'trừ đi|tru di|trừ|tru|minus|[−–]',
  '*': 'nhân với|nhan voi|nhân|nhan|times|multiplied by|x|×',
  '/': 'chia cho|chia|divided by|[÷:]',
  '^': 'mũ|mu',
  '^2': '²',
  '^3': '³',
  '√': 'căn bậc (?:hai|2)(?: của)?|can bac (?:hai|2)(?: cua)?|square root of',
};
const PERCENT_OF = /% ?(?:của|cua|of)/g;
const SYMBOL = /([-+*/^%√()])/;

const REQUEST_PREFIX =
  /^(?:t[ií]nh(?: (?:gi[uú]p|gi[uù]m|d[uù]m|h[oộ])(?: m[iì]nh| t[oô]i)?)?|calculate|calc) ?:?/;
const QUESTION_PREFIX = /^(?:what is|what['’]s|how much is|l[aấ]y) /;
const EQUALS_SUFFIX = / ?(?:=|b[aằ]ng)(?: ?(?:bao nhi[eê]u|nhi[eê]u|m[aấ]y))?$/;
const QUESTION_SUFFIX = / (?:l[aà] |c[oò]n |ra |được |duoc )?(?:bao nhi[eê]u|nhi[eê]u|m[aấ]y)$/;

const DAY = '(?:[012]?\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[012])';
const YEAR = '(?:19|20)\\d\\d';
const NON_ARITHMETIC_PATTERNS = [
  `${DAY}[/-]${MONTH}(?:[/-](?:${YEAR}|\\d\\d))?`,
  `${DAY}/${MONTH} ?- ?${DAY}/${MONTH}`,
  `(?:${MONTH}[/-]|${YEAR}-)${YEAR}`,
  `${YEAR}[/-]${MONTH}[/-]${DAY}`,
  // A time, or a range of times.
  '[012]?\\d(?::[0-5]\\d){1,2}(?: ?- ?[012]?\\d:[0-5]\\d)?',
].map(pattern => new RegExp(`^${pattern}$`));
// Phone and account numbers start with a zero. parseNumber would read "5½" or "5⁴" as digits.
const NON_OPERAND = /^0\d|[¹¼-¾\u2070-\u209f\u2150-\u218f]/;

function replacePhrases(text: string): string {
  return Object.entries(PHRASES_BY_SYMBOL)
    .reduce((result, [symbol, phrases]) => result.replace(new RegExp(phrases, 'g'), symbol), text)
    .replace(PERCENT_OF, '%*')
    .replace(/([\d)]) ?\(/g, '$1*(');
}

function normalizeToken(token: string): string | null {
  if (SYMBOL.test(token)) return token;
  const number = parseNumber(token);
  return number.error || NON_OPERAND.test(token) ? null : number.value.toFixed();
}

/** Returns "35000 * 2" for "35k x 2". Null unless the whole text is certainly a calculation. */
export function extractExpression(input: string): Expression | null {
  if (input.length > MAX_LENGTH) return null;
  const text = input
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ \t\u00a0]+/g, ' ')
    .replace(/[\s?]+$/, '')
    .trim();
  const body = [REQUEST_PREFIX, QUESTION_PREFIX, EQUALS_SUFFIX, QUESTION_SUFFIX]
    .reduce((result, pattern) => result.replace(pattern, ''), text)
    .trim();
  const isExplicit = REQUEST_PREFIX.test(text) || EQUALS_SUFFIX.test(text);
  if (!isExplicit && NON_ARITHMETIC_PATTERNS.some(pattern => pattern.test(body))) return null;

  const tokens = replacePhrases(body)
    .split(SYMBOL)
    .map(token => token.trim())
    .filter(token => token !== '')
    .map(normalizeToken);
  if (tokens.includes(null)) return null;
  const expression = tokens.join(' ');
  // "-50k" and "10%" are answers to a question more often than calculations.
  const hasOperation = /[\d%)] [-+*/^]|√/.test(expression);
  const isValid = hasOperation && expression.length <= MAX_LENGTH && parseExpression(expression);
  return isValid ? expression : null;
}
