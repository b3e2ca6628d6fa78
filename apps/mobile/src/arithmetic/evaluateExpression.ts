import Big from 'big.js';

import { parseExpression, type Expression, type ExpressionNode } from './expression';

export type EvaluationErrorCode = 'divisionByZero' | 'tooLarge' | 'unsupported';

export type Evaluation =
  | { value: string; isRounded: boolean; error?: never }
  | { value?: never; error: EvaluationErrorCode };

const MAX_DIGIT_COUNT = 30;
const MAX_EXPONENT = 400;
const WORKING_DECIMAL_PLACES = 50;
// Digits past these are the rounding error of the steps, as in 1 / 3 * 3.
const RELIABLE_DIGIT_COUNT = 40;
const EXACT_DECIMAL_PLACES = 12;
const ROUNDED_DIGIT_COUNT = 6;

// A constructor of its own, so that the precision does not affect other users of big.js.
const Decimal = Big();
Decimal.DP = WORKING_DECIMAL_PLACES;

class EvaluationError extends Error {
  constructor(readonly code: EvaluationErrorCode) {
    super(`Expression cannot be evaluated: ${code}`);
  }
}

/** Bounds the digits of a step, and so the time of the next one. */
function limitDigits(value: Big): Big {
  if (value.e >= MAX_DIGIT_COUNT) throw new EvaluationError('tooLarge');
  return value.round(WORKING_DECIMAL_PLACES);
}

function divideValues(dividend: Big, divisor: Big): Big {
  if (divisor.eq(0)) throw new EvaluationError('divisionByZero');
  return dividend.div(divisor);
}

function raiseToPower(base: Big, exponent: Big): Big {
  if (!exponent.round().eq(exponent)) throw new EvaluationError('unsupported');
  if (exponent.abs().gt(MAX_EXPONENT)) throw new EvaluationError('tooLarge');
  if (exponent.lt(0)) return raiseToPower(divideValues(new Decimal(1), base), exponent.neg());
  if (exponent.eq(0)) return new Decimal(1);
  const halfPower = raiseToPower(base, exponent.div(2).round(0, Big.roundDown));
  return limitDigits(halfPower.times(halfPower).times(exponent.mod(2).eq(0) ? 1 : base));
}

function evaluateBinaryNode(node: Extract<ExpressionNode, { type: 'binary' }>): Big {
  const left = evaluateNode(node.left);
  const right = evaluateNode(node.right);
  // As on a calculator, "200 + 10%" adds 10% of 200.
  const term = node.right.type === 'percent' ? left.times(right) : right;
  switch (node.operator) {
    case '+':
      return left.plus(term);
    case '-':
      return left.minus(term);
    case '*':
      return left.times(right);
    case '/':
      return divideValues(left, right);
    case '^':
      return raiseToPower(left, right);
  }
}

function evaluateNode(node: ExpressionNode): Big {
  if (node.type === 'number') return limitDigits(new Decimal(node.digits));
  if (node.type === 'binary') return limitDigits(evaluateBinaryNode(node));
  const operand = evaluateNode(node.operand);
  if (node.type === 'negation') return operand.neg();
  if (node.type === 'percent') return operand.div(100);
  if (operand.lt(0)) throw new EvaluationError('unsupported');
  return operand.sqrt();
}

function roundResult(result: Big): Evaluation {
  const value = result.round(RELIABLE_DIGIT_COUNT).prec(RELIABLE_DIGIT_COUNT);
  if (value.eq(0)) return { value: '0', isRounded: false };
  const isExact = value.round(EXACT_DECIMAL_PLACES).eq(value);
  if (isExact) return { value: value.toFixed(), isRounded: false };
  const rounded = value.e < 0 ? value.prec(ROUNDED_DIGIT_COUNT) : value.round(ROUNDED_DIGIT_COUNT);
  return { value: rounded.toFixed(), isRounded: !rounded.eq(value) };
}

export function evaluateExpression(expression: Expression): Evaluation {
  const node = parseExpression(expression);
  if (!node) return { error: 'unsupported' };
  try {
    return roundResult(evaluateNode(node));
  } catch (error) {
    if (error instanceof EvaluationError) return { error: error.code };
    throw error;
  }
}
