import { Button, Card, spacing, Text } from '@xomnho/design';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusNote } from '../../records';
import type { JournalEntry, Mood } from '../entries';
import { MoodPicker } from './MoodPicker';

const MAX_LINE_COUNT = 8;

interface TodayCardProps {
  entry: JournalEntry | undefined;
  isWaiting: boolean;
  onMoodChange: (mood: Mood) => void;
  onWrite: () => void;
}

export function TodayCard({ entry, isWaiting, onMoodChange, onWrite }: TodayCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card} testID="journal-today">
      <Text role="heading" variant="heading" style={styles.text}>
        {t('journal.todayQuestion')}
      </Text>
      <MoodPicker value={entry?.mood ?? null} onChange={onMoodChange} />
      <Text
        color={entry?.text ? 'text' : 'textMuted'}
        numberOfLines={MAX_LINE_COUNT}
        style={styles.text}
      >
        {entry?.text ? entry.text : t('journal.todayPrompt')}
      </Text>
      {isWaiting && <StatusNote status="waiting" text={t('journal.waiting')} />}
      <Button
        compact
        variant="secondary"
        icon={PenLine}
        label={t(entry?.text ? 'journal.writeMore' : 'journal.write')}
        onPress={onWrite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing[3] },
  text: { marginHorizontal: spacing[1] },
});
