import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/Text';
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
  /** A string is shown as a subtle footnote. */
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
  return (
    <RowLayout minHeight={dense ? size.denseRow : size.listRow} {...rowProps}>
      {leading}
      <View style={styles.body}>
        <Text
          variant="bodyStrong"
          color={completed ? 'textSubtle' : 'text'}
          tone={titleTone}
          numberOfLines={2}
          style={completed && styles.completed}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSubtle"
            tone={subtitleTone}
            numberOfLines={2}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? (
        <View style={styles.trailing}>
          {typeof trailing === 'string' ? (
            <Text variant="footnote" color="textSubtle" align="right">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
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
