import { MAX_FONT_SCALE, typography } from '../theme/tokens';
import { Text, type TextProps } from './Text';

const LARGE_FONT_SIZE = 28;
const CURRENCY_SYMBOL_SCALE = 0.68;
// Glyph advances of Nunito Black, in em.
const DIGIT_WIDTH = 0.6;
const SEPARATOR_WIDTH = 0.29;

interface AmountTextProps extends Omit<TextProps, 'children'> {
  maxFontSizeMultiplier?: number;
  /** Formatted text, such as `95.000 ₫`. */
  children: string;
  /** Maximum width in points at any system text size. Default: 220 from 28 pt up, otherwise 150. */
  maxWidth?: number;
}

function estimateWidthInEm(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return (text.length - separatorCount) * DIGIT_WIDTH + separatorCount * SEPARATOR_WIDTH;
}

export function AmountText({
  variant = 'button',
  maxWidth,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  children,
  ...textProps
}: AmountTextProps) {
  const baseFontSize = typography[variant].fontSize;
  const isLarge = baseFontSize >= LARGE_FONT_SIZE;
  const availableWidth = maxWidth ?? (isLarge ? 220 : 150);
  // A computed size leaves room for sibling views; adjustsFontSizeToFit covers a narrower parent.
  const maxFontSize = Math.floor(availableWidth / estimateWidthInEm(children));
  const fontSize = Math.min(baseFontSize, maxFontSize);
  const symbolStyle = { fontSize: fontSize * CURRENCY_SYMBOL_SCALE };

  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, maxFontSize / fontSize)}
      style={[{ fontSize }, style]}
    >
      {isLarge
        ? children.split(/(\s?₫)/).map((part, index) =>
            part.endsWith('₫') ? (
              <Text key={index} style={symbolStyle}>
                {part}
              </Text>
            ) : (
              part
            )
          )
        : children}
    </Text>
  );
}
