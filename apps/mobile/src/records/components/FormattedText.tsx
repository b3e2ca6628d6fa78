import { Text } from '@xomnho/design';

const BOLD_MARKER = '**';

export function stripFormatting(text: string): string {
  return text.split(BOLD_MARKER).join('');
}

/** An assistant's text, in which `**` encloses bold text. */
export function FormattedText({ text }: { text: string }) {
  return (
    <Text selectable>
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
