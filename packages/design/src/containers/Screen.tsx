import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { GradientFill, useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'testID'> {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the children in a padded scroll view. Leave it off when they contain their own list. */
  scroll?: boolean;
  /** Receives the scroll view that `scroll` adds. */
  scrollRef?: Ref<ScrollView>;
  /** Safe-area edges to pad. Add `bottom` on a screen without the tab bar. */
  edges?: readonly ('top' | 'bottom')[];
  /** Fades from the tone's `surface` into the background. */
  tone?: ToneName;
  /** Colour stops that replace the tone's, such as `theme.gradients.sky`. */
  gradient?: string[];
  gradientHeight?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll,
  scrollRef,
  edges = ['top'],
  tone,
  gradient,
  gradientHeight = 260,
  contentStyle,
  refreshControl,
  testID,
  children,
}: ScreenProps) {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gradientColors = gradient ?? (tone && [theme.tones[tone].surface, theme.colors.background]);
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const safeAreaStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    // The padding is this view's overlap with the keyboard, so a tab bar below it needs no offset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
      testID={testID}
    >
      {gradientColors && (
        <View style={[styles.gradient, { height: gradientHeight }]}>
          <GradientFill colors={gradientColors} />
        </View>
      )}
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing[3],
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
    paddingBottom: spacing[4],
  },
  footer: { gap: spacing[1], paddingHorizontal: size.screenPadding, paddingVertical: spacing[3] },
}));
