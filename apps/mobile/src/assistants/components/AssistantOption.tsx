import {
  Character,
  CheckIndicator,
  createThemedStyles,
  PressableScale,
  Text,
  useIsLargeText,
  useShake,
  useTheme,
  type AssistantKey,
} from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

interface AssistantOptionProps {
  assistantKey: AssistantKey;
  isRefused: boolean;
  isSelected: boolean;
  /** Returns false when a limit refuses the change. */
  onToggle: () => boolean;
}

export function AssistantOption(props: AssistantOptionProps) {
  const { assistantKey, isRefused, isSelected, onToggle } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useTheme().tones[assistantKey];
  const { shakeStyle, startShake } = useShake();
  const isLargeText = useIsLargeText();
  const defaultExpression = isSelected ? 'celebrating' : 'happy';

  function toggleOption(): void {
    if (!onToggle()) startShake();
  }

  return (
    <Animated.View style={[styles.cell, isLargeText && styles.rowCell, shakeStyle]}>
      <PressableScale
        role="checkbox"
        aria-checked={isSelected}
        testID={`assistant-option-${assistantKey}`}
        style={[
          styles.card,
          isLargeText && styles.rowCard,
          isSelected && { backgroundColor: tone.surface, borderColor: tone.fill },
          isRefused && { borderColor: tone.strong, borderStyle: 'dashed' },
        ]}
        onPress={toggleOption}
      >
        <Character
          assistantKey={assistantKey}
          expression={isRefused ? 'concerned' : defaultExpression}
          size={isLargeText ? 64 : 86}
        />
        <View style={isLargeText && styles.rowBody}>
          <View style={[styles.titles, isLargeText && styles.rowTitles]}>
            <Text variant="heading">{t(`assistants.${assistantKey}.name`)}</Text>
            <Text variant="label" tone={assistantKey}>
              {t(`assistants.${assistantKey}.role`)}
            </Text>
          </View>
          <Text align={isLargeText ? 'left' : 'center'} variant="caption" color="textMuted">
            {t(`assistants.${assistantKey}.skills`)}
          </Text>
        </View>
        <View style={styles.indicator}>
          <CheckIndicator checked={isSelected} tone={assistantKey} />
        </View>
      </PressableScale>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 2,
    flexGrow: 1,
    paddingBottom: 9,
    paddingHorizontal: spacing[1],
    paddingTop: 7,
  },
  cell: { flexBasis: '40%', flexGrow: 1 },
  indicator: { position: 'absolute', right: 10, top: 10 },
  rowBody: { flex: 1 },
  rowCard: { flexDirection: 'row', gap: spacing[2], paddingHorizontal: spacing[2] },
  rowCell: { flexBasis: '100%' },
  // The padding keeps the titles clear of the indicator.
  rowTitles: { justifyContent: 'flex-start', paddingRight: spacing[6] },
  titles: {
    alignItems: 'baseline',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 2,
  },
}));
