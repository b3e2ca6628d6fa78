import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import { size } from '../theme/tokens';
import type { ToneName } from '../theme/tones';
import { RowLayout, type RowProps } from './RowLayout';

interface ListRowProps extends RowProps {
  title: string;
  titleTone?: ToneName;
  subtitle?: string;
  subtitleTone?: ToneName;
  /** Strikes the title through. */
  completed?: boolean;
  dense?: boolean;
  leading?: ReactNode;
  /** A string is shown as a subtle footnote, which moves below the title at large text sizes. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone,
  completed,
  dense,
  leading,
  trailing,
  children,
  ...rowProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  const isTrailingStacked = isLargeText && typeof trailing === 'string';
  const trailingContent =
    typeof trailing === 'string' ? (
      <Text variant="footnote" color="textSubtle" align={isTrailingStacked ? 'left' : 'right'}>
        {trailing}
      </Text>
    ) : (
      trailing
    );

  return (
    <RowLayout minHeight={dense ? size.denseRow : size.listRow} {...rowProps}>
      {leading}
      <View style={styles.body}>
        <Text
          variant="bodyStrong"
          color={completed ? 'textSubtle' : 'text'}
          tone={titleTone}
          numberOfLines={maxLineCount}
          style={completed && styles.completed}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSubtle"
            tone={subtitleTone}
            numberOfLines={maxLineCount}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        {trailing && isTrailingStacked ? trailingContent : null}
        {children}
      </View>
      {trailing && !isTrailingStacked ? (
        <View style={styles.trailing}>{trailingContent}</View>
      ) : null}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  completed: { textDecorationLine: 'line-through' },
  subtitle: { marginTop: -2 },
  trailing: { maxWidth: '55%' },
});
