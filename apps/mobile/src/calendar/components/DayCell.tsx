import { createThemedStyles, PressableScale, Text, type ColorRole } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate, type LocalDate } from '../../format';
import { getEventName, type CalendarEvent } from '../events';
import { PUBLIC_HOLIDAY_KEYS } from '../holidays';
import { convertToLunar, formatLunarDay, formatSolarDate } from '../lunar';

interface DayCellProps {
  date: LocalDate;
  events: CalendarEvent[];
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: LocalDate) => void;
}

// Seven columns leave no room for larger text. The day card repeats the selected day at full size.
const MAX_FONT_SCALE = 1.2;

const TEXT_COLORS = {
  plain: { solar: 'text', lunar: 'textSubtle' },
  sunday: { solar: 'danger', lunar: 'textSubtle' },
  publicHoliday: { solar: 'danger', lunar: 'danger' },
  today: { solar: 'onAccent', lunar: 'onAccent' },
  selected: { solar: 'onInverse', lunar: 'onInverse' },
  selectedHoliday: { solar: 'onInverse', lunar: 'onInverse' },
} satisfies Record<string, Record<string, ColorRole>>;

function getVariant({ date, events, isToday, isSelected }: DayCellProps): keyof typeof TEXT_COLORS {
  if (isToday) return 'today';
  if (isSelected) return events.some(event => event.holidayKey) ? 'selectedHoliday' : 'selected';
  if (events.some(({ holidayKey }) => holidayKey && PUBLIC_HOLIDAY_KEYS.includes(holidayKey))) {
    return 'publicHoliday';
  }
  return parseLocalDate(date).getDay() === 0 ? 'sunday' : 'plain';
}

export function DayCell(props: DayCellProps) {
  const { date, events, isToday, isSelected, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = getVariant(props);
  const solarDay = parseLocalDate(date).getDate();
  const lunarDate = convertToLunar(date);
  const showsMonth = solarDay === 1 || lunarDate?.lunarDay === 1;
  const hasHolidayDot =
    events.some(event => event.holidayKey) &&
    !['publicHoliday', 'selectedHoliday'].includes(variant);
  const filledMarker = (isToday && styles.todayMarker) || (isSelected && styles.selectedMarker);
  const label = [
    isToday && t('date.today'),
    formatSolarDate(date),
    lunarDate && formatLunarDay(lunarDate),
    ...events.map(getEventName),
  ];

  return (
    <PressableScale
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      testID={`day-${date}`}
      style={styles.target}
      onPress={() => onPress(date)}
    >
      <View style={[styles.cell, styles[variant]]}>
        <Text
          variant="button"
          color={TEXT_COLORS[variant].solar}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {solarDay}
        </Text>
        <Text
          variant="micro"
          color={TEXT_COLORS[variant].lunar}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.lunarDay}
        >
          {lunarDate &&
            (showsMonth ? `${lunarDate.lunarDay}/${lunarDate.lunarMonth}` : lunarDate.lunarDay)}
        </Text>
        <View style={styles.markers}>
          {hasHolidayDot && <View style={[styles.dot, filledMarker]} />}
          {events.some(event => event.anniversary) && (
            <View testID="anniversary-marker" style={[styles.diamond, filledMarker]} />
          )}
        </View>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, tones }) => ({
  target: { padding: 1 },
  cell: { minHeight: 50, paddingTop: 3, alignItems: 'center', borderRadius: radius.md },
  plain: {},
  sunday: {},
  publicHoliday: { backgroundColor: colors.dangerSurface },
  today: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.inverse },
  selectedHoliday: { backgroundColor: colors.danger },
  lunarDay: { marginTop: -4 },
  markers: { height: 8, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.danger },
  diamond: {
    width: 5,
    height: 5,
    borderRadius: 1,
    backgroundColor: tones.cards.strong,
    transform: [{ rotate: '45deg' }],
  },
  todayMarker: { backgroundColor: colors.onAccent },
  selectedMarker: { backgroundColor: colors.onInverse },
}));
