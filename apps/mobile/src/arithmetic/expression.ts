/** Decimals and the symbols + - * / ^ % √ ( ), separated by spaces: "1200.5 / 4". */
export type Expression = string;

export type BinaryOperator = '+' | '-' | '*' | '/' | '^';

export type ExpressionNode =
  | { type: 'number'; digits: string }
  | { type: 'negation' | 'percent' | 'squareRoot'; operand: ExpressionNode }
  | { type: 'binary'; operator: BinaryOperator; left: ExpressionNode; right: ExpressionNode };

const NUMBER_PATTERN = /^\d+(?:\.\d+)?$/;

class ExpressionSyntaxError extends Error {}

/** A recursive descent parser. Its methods are in order of increasing precedence. */
class Parser {
  private index = 0;

  constructor(private readonly tokens: string[]) {}

  parseTokens(): ExpressionNode {
    const node = this.parseSum();
    if (this.index < this.tokens.length) throw this.buildError();
    return node;
  }

  private parseSum(): ExpressionNode {
    return this.parseSequence(['+', '-'], () => this.parseProduct());
  }

  private parseProduct(): ExpressionNode {
    return this.parseSequence(['*', '/'], () => this.parsePrefix());
  }

  private parsePrefix(): ExpressionNode {
    if (this.consumeToken(['-'])) return { type: 'negation', operand: this.parsePrefix() };
    if (this.consumeToken(['√'])) return { type: 'squareRoot', operand: this.parsePrefix() };
    return this.parsePower();
  }

  private parsePower(): ExpressionNode {
    const operand = this.parseOperand();
    const left: ExpressionNode = this.consumeToken(['%']) ? { type: 'percent', operand } : operand;
    if (!this.consumeToken(['^'])) return left;
    return { type: 'binary', operator: '^', left, right: this.parsePrefix() };
  }

  private parseOperand(): ExpressionNode {
    if (this.consumeToken(['('])) {
      const node = this.parseSum();
      if (!this.consumeToken([')'])) throw this.buildError();
      return node;
    }
    const digits = this.tokens[this.index] ?? '';
    if (!NUMBER_PATTERN.test(digits)) throw this.buildError();
    this.index += 1;
    return { type: 'number', digits };
  }

  private parseSequence(operators: BinaryOperator[], parseTerm: () => ExpressionNode) {
    let left = parseTerm();
    for (
      let operator = this.consumeToken(operators);
      operator;
      operator = this.consumeToken(operators)
    ) {
      left = { type: 'binary', operator, left, right: parseTerm() };
    }
    return left;
  }

  private consumeToken<Token extends string>(candidates: Token[]): Token | undefined {
    const token = candidates.find(candidate => candidate === this.tokens[this.index]);
    if (token) this.index += 1;
    return token;
  }

  private buildError(): Error {
    return new ExpressionSyntaxError(`Unexpected token at index ${this.index}`);
  }
}

/** Null if `expression` is malformed. */
export function parseExpression(expression: Expression): ExpressionNode | null {
  try {
    return new Parser(expression.split(' ')).parseTokens();
  } catch (error) {
    if (error instanceof ExpressionSyntaxError) return null;
    throw error;
  }
}
