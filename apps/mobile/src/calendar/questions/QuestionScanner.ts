import { foldText } from '../../format';

/** Lower case, without diacritics or punctuation, with single spaces. */
function normalizeQuestion(text: string): string {
  // Without its accent, "tháng sáu" (month 6) would read as "tháng sau" (next month).
  return foldText(text.normalize('NFC').replace(/tháng sáu/gi, 'tháng 6'))
    .replace(/['’]s\b/g, '')
    .replace(/(\d) ?[/.-] ?(?=\d)/g, '$1/')
    .replace(/(\d)(?=(?:al|am|dl)\b)/g, '$1 ')
    .replace(/[\s?!.,;"“”'’~…-]+/g, ' ')
    .trim();
}

function matchWords(text: string, pattern: string): RegExpExecArray | null {
  return new RegExp(`(?:^| )(?:${pattern})(?= |$)`).exec(text);
}

/** Matches whole words of a folded sentence, and tracks the words that no pattern has consumed. */
export class QuestionScanner {
  private readonly text: string;
  private remainingText: string;

  constructor(readonly originalText: string) {
    this.text = normalizeQuestion(originalText);
    this.remainingText = this.text;
  }

  /** Searches the whole sentence, consumed words included. */
  hasMatch(pattern: string): boolean {
    return matchWords(this.text, pattern) !== null;
  }

  /** Removes the first match from the remaining words, and returns its capture groups. */
  consumeMatch(pattern: string): (string | undefined)[] | null {
    const match = matchWords(this.remainingText, pattern);
    if (!match) return null;
    this.remainingText =
      this.remainingText.slice(0, match.index) +
      this.remainingText.slice(match.index + match[0].length);
    return match.slice(1);
  }

  /** Consumes the first of `patterns` that matches, and returns its paired value. */
  consumeFirstMatch<Value>(patterns: [string, Value][]): Value | undefined {
    return patterns.find(([pattern]) => this.consumeMatch(pattern))?.[1];
  }

  discardWords(words: string[]): void {
    this.remainingText = this.listRemainingWords()
      .filter(word => !words.includes(word))
      .join(' ');
  }

  listRemainingWords(): string[] {
    return this.remainingText.split(' ').filter(Boolean);
  }
}
