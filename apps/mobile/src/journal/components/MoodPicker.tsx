import {
  createThemedStyles,
  Illustration,
  PressableScale,
  Text,
  type IllustrationName,
} from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Mood } from '../entries';

export const MOOD_ILLUSTRATIONS: Record<Mood, IllustrationName> = {
  sad: 'mood-0',
  tired: 'mood-1',
  okay: 'mood-2',
  happy: 'mood-3',
  delighted: 'mood-4',
};
const MOODS = Object.keys(MOOD_ILLUSTRATIONS) as Mood[];

interface MoodPickerProps {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ onChange, value }: MoodPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('journal.moodLabel')} style={styles.row}>
      {MOODS.map(mood => (
        <PressableScale
          key={mood}
          role="radio"
          aria-checked={mood === value}
          style={[styles.option, mood === value && styles.selectedOption]}
          onPress={() => mood !== value && onChange(mood)}
        >
          <Illustration name={MOOD_ILLUSTRATIONS[mood]} width={44} />
          <Text
            variant="micro"
            color="textMuted"
            tone={mood === value ? 'accent' : undefined}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t(`journal.mood.${mood}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing, tones }) => ({
  option: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radius.md,
    borderWidth: 2,
    flex: 1,
    gap: spacing[1],
    paddingVertical: 6.5,
  },
  row: { flexDirection: 'row' },
  selectedOption: { backgroundColor: tones.accent.surface, borderColor: colors.focus },
}));
