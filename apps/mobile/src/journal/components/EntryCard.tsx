import { Card, IconTile, Illustration, PressableScale, spacing, Text } from '@xomnho/design';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToLunar, formatLunarDay } from '../../calendar';
import { formatDate, formatWeekday, type LocalDate } from '../../format';
import { StatusNote } from '../../records';
import type { JournalEntry } from '../entries';
import { MOOD_ILLUSTRATIONS } from './MoodPicker';

/** "Thứ Tư, 27/01" */
export function formatEntryDate(date: LocalDate): string {
  return `${formatWeekday(date)}, ${formatDate(date)}`;
}

interface EntryCardProps {
  entry: JournalEntry;
  isWaiting: boolean;
  onPress: () => void;
}

export function EntryCard({ entry: { date, mood, text }, isWaiting, onPress }: EntryCardProps) {
  const { t } = useTranslation();
  const lunarDate = convertToLunar(date);
  const moodName = mood ? t(`journal.mood.${mood}`) : undefined;
  return (
    <PressableScale accessibilityHint={moodName} testID="journal-entry" onPress={onPress}>
      <Card style={styles.card}>
        {mood ? (
          <Illustration name={MOOD_ILLUSTRATIONS[mood]} />
        ) : (
          <IconTile icon={PenLine} tone="neutral" />
        )}
        <View style={styles.body}>
          <View style={styles.heading}>
            <Text variant="bodyStrong">{formatEntryDate(date)}</Text>
            {lunarDate && (
              <Text variant="caption" color="textSubtle">
                {formatLunarDay(lunarDate)}
              </Text>
            )}
          </View>
          <Text variant="footnote" color="textMuted" numberOfLines={3}>
            {text || moodName}
          </Text>
          {isWaiting && <StatusNote status="waiting" text={t('journal.waiting')} />}
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  card: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing[3], paddingVertical: 14 },
  heading: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
