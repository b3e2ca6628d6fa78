import { Card, IconButton, spacing, Text } from '@xomnho/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addLocalMonths, formatMonth, getLocalMonth, type LocalDate } from '../../format';
import type { CalendarEvent } from '../events';
import { formatLunarMonthSpan, listWeeks } from '../monthLayout';
import { DayCell } from './DayCell';

const WEEKDAY_INDEXES = [1, 2, 3, 4, 5, 6, 0];

interface MonthGridProps {
  selectedDate: LocalDate;
  today: LocalDate;
  events: CalendarEvent[];
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ selectedDate, today, events, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const month = getLocalMonth(selectedDate);
  const weekdays = t('date.shortWeekdays', { returnObjects: true });

  function changeMonth(monthCount: number): void {
    const newMonth = addLocalMonths(month, monthCount);
    onSelect(newMonth === getLocalMonth(today) ? today : `${newMonth}-01`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <View aria-live="polite" style={styles.column}>
          <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {formatMonth(month)}
          </Text>
          <Text
            variant="caption"
            color="textSubtle"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.subtitle}
          >
            {formatLunarMonthSpan(month)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_INDEXES.map(index => (
          <Text
            key={index}
            variant="micro"
            color={index === 0 ? 'danger' : 'textSubtle'}
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {weekdays[index]}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  events={events.filter(event => event.date === date)}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing[2], paddingBottom: spacing[1] },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  subtitle: { marginTop: -2 },
  weekdays: { paddingVertical: 2 },
});
