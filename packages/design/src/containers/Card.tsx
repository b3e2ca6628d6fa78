import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Shadow } from 'react-native-shadow-2';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { ShadowSize } from '../theme/shadows';
import { useTheme } from '../theme/ThemeProvider';
import type { ToneName } from '../theme/tones';

interface CardProps extends ViewProps {
  /** `list` puts dividers between children; `flush` has no padding and clips its children. */
  variant?: 'plain' | 'list' | 'flush';
  /** Tints the card, which then has no shadow. */
  tone?: ToneName;
  shadow?: ShadowSize | 'none';
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Card({
  variant = 'plain',
  tone,
  shadow = tone ? 'none' : 'sm',
  style,
  children,
  ...viewProps
}: CardProps) {
  const theme = useTheme();
  const styles = useStyles();
  const cardStyle = StyleSheet.flatten<ViewStyle>([
    styles.card,
    styles[variant],
    tone && { backgroundColor: theme.tones[tone].surface },
    style,
  ]);
  const { backgroundColor, borderRadius, alignItems, justifyContent, gap } = cardStyle;
  const clipStyle = [styles.clip, { borderRadius, alignItems, justifyContent, gap }];

  return (
    <View collapsable={false} {...viewProps} style={cardStyle}>
      {shadow !== 'none' && (
        // As a background layer, Shadow's wrapper views do not affect the card's flex layout.
        <Shadow
          stretch
          safeRender
          distance={theme.shadows[shadow].blurRadius * 0.75}
          offset={[0, theme.shadows[shadow].offsetY * 0.75]}
          startColor={theme.shadows[shadow].color}
          shadowViewProps={{ style: styles.shadow }}
          containerStyle={[StyleSheet.absoluteFill, styles.shadowLayer]}
          style={{ flex: 1, backgroundColor, borderRadius }}
        />
      )}
      {variant === 'plain' && children}
      {variant === 'list' && insertDividers(children)}
      {variant === 'flush' && <View style={clipStyle}>{children}</View>}
    </View>
  );
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a list card in a virtualised list. It has no shadow, which keeps scrolling cheap. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { borderRadius: radius.lg, backgroundColor: colors.surface },
  plain: { padding: spacing[4] },
  list: { paddingHorizontal: spacing[4], paddingVertical: 2 },
  flush: {},
  clip: { flexGrow: 1, alignSelf: 'stretch', overflow: 'hidden' },
  // The tokens describe a blurred shadow, which has half its opacity at the card's edge.
  shadow: { opacity: 0.5 },
  shadowLayer: { zIndex: -1 },
  divider: { height: 1, backgroundColor: colors.border },
  item: { paddingHorizontal: spacing[4], backgroundColor: colors.surface },
  firstItem: { paddingTop: 2, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastItem: {
    paddingBottom: 2,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
