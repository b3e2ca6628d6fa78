import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Character, type CharacterAppearance } from '../artwork/Character';
import { Button } from '../controls/Button';
import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { useIsLargeText } from '../text/useIsLargeText';
import type { ForegroundProps } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { radius, size, spacing } from '../theme/tokens';
import type { ToneName } from '../theme/tones';
import { useAnnouncement } from './useAnnouncement';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced as an alert. */
  tone?: ToneName | 'inverse';
  icon?: IconComponent;
  character?: CharacterAppearance;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  character,
  action,
  style,
}: BannerProps) {
  const { colors, tones } = useTheme();
  const isStacked = useIsLargeText();
  const isAlert = tone === 'danger';
  const backgroundColor = tone === 'inverse' ? colors.inverse : tones[tone].surface;
  const foreground: ForegroundProps =
    tone === 'inverse' ? { color: 'onInverse' } : { tone: character ? undefined : tone };
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.banner,
        !isStacked && styles.row,
        character && styles.characterBanner,
        { backgroundColor },
        style,
      ]}
    >
      <View style={[styles.row, !isStacked && styles.body]}>
        {character && <Character {...character} size={48} />}
        {icon && <Icon icon={icon} {...foreground} />}
        <View style={styles.body}>
          {title ? (
            <Text variant="label" {...foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant={character ? 'footnote' : 'caption'} {...foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          variant="link"
          tone={tone === 'inverse' ? undefined : tone}
          label={action.label}
          onPress={action.onPress}
          style={[
            styles.action,
            isStacked ? styles.stackedAction : styles.inlineAction,
            { backgroundColor: colors.surface },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing[3],
    paddingVertical: spacing[2],
    borderRadius: radius.md,
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  characterBanner: { borderRadius: radius.lg },
  body: { flex: 1 },
  action: { paddingHorizontal: spacing[3] },
  inlineAction: { maxWidth: '45%' },
  stackedAction: { marginTop: spacing[2], marginBottom: spacing[1] },
});
