import {
  AmountText,
  BarChart,
  Card,
  Character,
  spacing,
  Text,
  useIsLargeText,
} from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import {
  formatDayWithName,
  formatNumber,
  formatWeekday,
  getRelativeDayName,
  useToday,
  type LocalDate,
} from '../../format';
import { formatKcal } from '../meals';

interface WeekCardProps {
  week: Schemas['MealWeek'];
  selectedDay: Schemas['MealDay'];
  onSelectDate: (date: LocalDate) => void;
}

export function WeekCard({ week, selectedDay, onSelectDate }: WeekCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const bars = week.days.map(({ date, meals, totalKcal }) => ({
    label: date === today ? t('nutrition.diary.todayBar') : formatWeekday(date, 'short'),
    value: totalKcal,
    // At large text sizes, adjacent values would overlap.
    valueLabel: meals.length > 0 && !isLargeText ? `≈${formatNumber(totalKcal)}` : undefined,
    highlighted: date === selectedDay.date,
    'aria-label': `${formatDayWithName(date)}: ${formatKcal(totalKcal, t)}`,
    onPress: () => onSelectDate(date),
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.figures}>
          <Text variant="label" tone="nutrition">
            {getRelativeDayName(selectedDay.date) ?? formatDayWithName(selectedDay.date)}
          </Text>
          <View style={styles.total} testID="day-kcal">
            <AmountText variant="amount" maxWidth={180}>
              {`≈ ${formatNumber(selectedDay.totalKcal)}`}
            </AmountText>
            <Text variant="bodyStrong" color="textMuted">
              {t('nutrition.kcalUnit')}
            </Text>
          </View>
          {week.averageKcal > 0 && (
            <Text variant="caption" color="textSubtle">
              {t('nutrition.diary.average', { kcal: formatNumber(week.averageKcal) })}
            </Text>
          )}
        </View>
        <Character assistantKey="nutrition" expression="happy" size={isLargeText ? 56 : 92} />
      </View>
      <BarChart bars={bars} height={88} tone="nutrition" />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding leaves 44 pt for each bar on a 360 pt screen.
  card: { gap: spacing[3], paddingBottom: 10, paddingHorizontal: spacing[2], paddingTop: 10 },
  figures: { flex: 1 },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing[2],
    paddingRight: spacing[1],
  },
  total: { alignItems: 'baseline', columnGap: spacing[2], flexDirection: 'row', flexWrap: 'wrap' },
});
