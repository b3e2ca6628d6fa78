import { Badge, ListRow, Text, useIsLargeText, useTheme, type ToneName } from '@xomnho/design';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWeekday, parseLocalDate, type LocalDate } from '../../format';
import { describeAnniversary } from '../anniversaries/describeAnniversary';
import { getEventName, type CalendarEvent } from '../events';
import { isLunarHoliday } from '../holidays';
import { convertToLunar, formatLunarDay } from '../lunar';

function DateTile({ date, tone }: { date: LocalDate; tone: ToneName }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const value = parseLocalDate(date);
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].surface }]}>
      <Text variant="button" tone={tone} maxFontSizeMultiplier={1.2}>
        {value.getDate()}
      </Text>
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.2} style={styles.month}>
        {format(value, t('calendar.tileMonthPattern'))}
      </Text>
    </View>
  );
}

interface EventRowProps {
  event: CalendarEvent;
  onPress: (event: CalendarEvent) => void;
}

export function EventRow({ event, onPress }: EventRowProps) {
  const { t } = useTranslation();
  const { anniversary, date, holidayKey } = event;
  const lunarDate = holidayKey && isLunarHoliday(holidayKey) && convertToLunar(date);
  // With large text, the badge would leave no room for the name.
  const hasBadge = !useIsLargeText() && !anniversary;
  const holidaySubtitle = lunarDate ? formatLunarDay(lunarDate) : formatWeekday(date);
  return (
    <ListRow
      leading={<DateTile date={date} tone={anniversary ? 'cards' : 'danger'} />}
      title={getEventName(event)}
      subtitle={anniversary ? describeAnniversary(anniversary, t) : holidaySubtitle}
      trailing={hasBadge && <Badge tone="danger" label={t('calendar.holiday')} />}
      chevron={Boolean(anniversary)}
      testID={anniversary ? 'anniversary-row' : 'holiday-row'}
      onPress={() => onPress(event)}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  month: { marginTop: -5 },
});
