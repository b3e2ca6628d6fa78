import { formatNumber } from '../format';
import type { Expression } from './expression';

/** "1.200 × (−3 + 5%)" for "1200 * ( - 3 + 5 % )". */
export function formatExpression(expression: Expression): string {
  return expression
    .replace(/(^|[-+*/^(√] )- /g, '$1-')
    .replace(/([(√]) | ([)%])| (\^) /g, '$1$2$3')
    .replace(/[\d.]+/g, digits => formatNumber(digits))
    .replace(/-/g, '−')
    .replace(/\*/g, '×')
    .replace(/\//g, '÷');
}
