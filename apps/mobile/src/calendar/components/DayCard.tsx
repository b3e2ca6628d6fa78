import { Banner, Card, Illustration, spacing, Text, useIsLargeText } from '@xomnho/design';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatWeekday, type LocalDate } from '../../format';
import { getEventName, type CalendarEvent } from '../events';
import { TET_KEYS } from '../holidays';
import {
  convertToLunar,
  formatCanChi,
  formatCountdown,
  formatLunarDate,
  formatOutOfRangeMessage,
} from '../lunar';

interface DayCardProps {
  date: LocalDate;
  today: LocalDate;
  events: CalendarEvent[];
}

export function DayCard({ date, today, events }: DayCardProps) {
  const isLargeText = useIsLargeText();
  const lunarDate = convertToLunar(date);
  if (!lunarDate) return <Banner icon={CalendarOff} message={formatOutOfRangeMessage()} />;

  const [firstEvent] = events;
  const eventTone = firstEvent?.anniversary ? 'cards' : 'danger';
  const tone = firstEvent ? eventTone : 'accent';
  const isTet = events.some(({ holidayKey }) => holidayKey && TET_KEYS.includes(holidayKey));
  const hasIllustration = isTet && !isLargeText;
  const lunarText = formatLunarDate(lunarDate);
  const canChi = formatCanChi(date, lunarDate);

  return (
    <Card variant="flush" tone={tone} testID="day-card">
      {hasIllustration && <Illustration name="tet" width={120} style={styles.illustration} />}
      <View aria-live="polite" style={[styles.body, hasIllustration && styles.illustratedBody]}>
        <Text variant="caption" tone={tone}>
          {`${formatWeekday(date)}, ${formatDate(date)} · ${formatCountdown(date, today)}`}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {firstEvent ? events.map(getEventName).join(' · ') : lunarText}
        </Text>
        <Text variant="caption" color="textMuted">
          {firstEvent ? `${lunarText}\n${canChi}` : canChi}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing[4], paddingVertical: spacing[3] },
  illustratedBody: { paddingRight: 112 },
  illustration: { position: 'absolute', top: 0, right: 0 },
});
