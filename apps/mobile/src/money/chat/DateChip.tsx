import { Chip } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseLocalDate, toLocalDate, type LocalDate } from '../../format';
import { useDateTimePicker } from '../../forms';
import { formatShortDay } from './formatShortDay';

interface DateChipProps {
  value: LocalDate;
  onChange: (value: LocalDate) => void;
}

export function DateChip({ onChange, value }: DateChipProps) {
  const { t } = useTranslation();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    onConfirm: date => onChange(toLocalDate(date)),
    title: t('money.date'),
    value: parseLocalDate(value),
  });
  const label = formatShortDay(value);
  return (
    <>
      <Chip
        aria-label={`${t('money.date')}: ${label}`}
        icon={Calendar}
        label={label}
        style={styles.chip}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}

const styles = StyleSheet.create({ chip: { borderWidth: 0 } });
