import { IconButton, spacing, Text } from '@xomnho/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addLocalDays, formatDate, useToday, type LocalDate } from '../../format';
import { WEEK_DAY_COUNT } from './weeks';

interface WeekPagerProps {
  endDate: LocalDate;
  onChange: (endDate: LocalDate) => void;
}

export function WeekPager({ endDate, onChange }: WeekPagerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const startDate = addLocalDays(endDate, 1 - WEEK_DAY_COUNT);
  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t('nutrition.diary.previousWeek')}
        onPress={() => onChange(addLocalDays(endDate, -WEEK_DAY_COUNT))}
      />
      <Text
        aria-live="polite"
        variant="label"
        maxFontSizeMultiplier={1.6}
        align="center"
        style={styles.range}
      >
        {`${formatDate(startDate)} – ${formatDate(endDate)}`}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t('nutrition.diary.nextWeek')}
        disabled={endDate >= today}
        onPress={() => onChange(addLocalDays(endDate, WEEK_DAY_COUNT))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already separate the row from its neighbours.
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: -spacing[3],
    marginTop: -spacing[1],
  },
  range: { flexShrink: 1, minWidth: 112 },
});
