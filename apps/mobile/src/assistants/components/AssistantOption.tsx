import {
  Character,
  CheckIndicator,
  createThemedStyles,
  PressableScale,
  Text,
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
  const restingExpression = isSelected ? 'celebrating' : 'happy';

  return (
    <Animated.View style={[styles.cell, shakeStyle]}>
      <PressableScale
        role="checkbox"
        aria-checked={isSelected}
        testID={`assistant-option-${assistantKey}`}
        style={[
          styles.card,
          isSelected && { backgroundColor: tone.surface, borderColor: tone.fill },
          isRefused && { borderColor: tone.strong, borderStyle: 'dashed' },
        ]}
        onPress={() => onToggle() || startShake()}
      >
        <Character
          assistantKey={assistantKey}
          expression={isRefused ? 'concerned' : restingExpression}
          size={86}
        />
        <View style={styles.titles}>
          <Text variant="heading">{t(`assistants.${assistantKey}.name`)}</Text>
          <Text variant="label" tone={assistantKey}>
            {t(`assistants.${assistantKey}.role`)}
          </Text>
        </View>
        <Text align="center" variant="caption" color="textMuted">
          {t(`assistants.${assistantKey}.skills`)}
        </Text>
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
  titles: {
    alignItems: 'baseline',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: 2,
  },
}));
