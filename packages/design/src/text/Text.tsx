import { Children, createContext, useContext, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { getForegroundColor, type ForegroundProps } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps, ForegroundProps {
  variant?: TextVariant;
  align?: TextStyle['textAlign'];
}

const IsNestedContext = createContext(false);

// The Be Vietnam Pro glyph for ≈ is indistinguishable from = at body sizes.
function styleApproximationSigns(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !child.includes('≈')) return child;
  return child.split(/(≈)/).map((part, index) =>
    part === '≈' ? (
      <NativeText key={index} style={styles.approximationSign}>
        {part}
      </NativeText>
    ) : (
      part
    )
  );
}

/** A nested `Text` inherits the variant, colour and `maxFontSizeMultiplier` that it does not set. */
export function Text({ variant, color, tone, align, style, children, ...textProps }: TextProps) {
  const theme = useTheme();
  const isNested = useContext(IsNestedContext);
  const hasOwnColor = !isNested || Boolean(color ?? tone);

  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALE}
      {...textProps}
      style={[
        variant ? typography[variant] : !isNested && typography.body,
        hasOwnColor && { color: getForegroundColor(theme, { color, tone }) },
        align && { textAlign: align },
        style,
      ]}
    >
      <IsNestedContext value>{Children.map(children, styleApproximationSigns)}</IsNestedContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  approximationSign: { fontFamily: typography.heading.fontFamily },
});
