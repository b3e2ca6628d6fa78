import { MAX_FONT_SCALE, Text } from '@xomnho/design';

const BOLD_MARKER = '**';
const NUMBER_PATTERN = /\d[\d.,]*(?:\s₫)?/g;
// The digits that fit one line of a bubble in a 360 pt window at the default text size.
const LINE_LENGTH = 26;

/** Limits the text size so that the longest number in `text` does not wrap between its digits. */
function getMaxFontScale(text: string): number {
  const numberLengths = text.match(NUMBER_PATTERN)?.map(({ length }) => length) ?? [];
  const fittingScale = LINE_LENGTH / Math.max(1, ...numberLengths);
  return Math.min(Math.max(fittingScale, 1), MAX_FONT_SCALE);
}

export function stripFormatting(text: string): string {
  return text.split(BOLD_MARKER).join('');
}

/** An assistant's text, in which `**` encloses bold text. */
export function FormattedText({ text }: { text: string }) {
  return (
    <Text selectable maxFontSizeMultiplier={getMaxFontScale(text)}>
      {text.split(BOLD_MARKER).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant="bodyStrong">
            {segment}
          </Text>
        )
      )}
    </Text>
  );
}
