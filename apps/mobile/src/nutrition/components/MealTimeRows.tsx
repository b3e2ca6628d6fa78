import { Divider, FieldRow } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTime, parseLocalDate, toLocalDate, type LocalDate } from '../../format';
import { DateFieldRow, useDateTimePicker } from '../../forms';

/** The instant on `date` at the clock time of `time`. */
export function combineDateAndTime(date: LocalDate, time: Date): string {
  const instant = parseLocalDate(date);
  instant.setHours(time.getHours(), time.getMinutes());
  return instant.toISOString();
}

interface MealTimeRowsProps {
  eatenAt: string;
  onChange: (eatenAt: string) => void;
}

export function MealTimeRows({ eatenAt, onChange }: MealTimeRowsProps) {
  const { t } = useTranslation();
  const time = new Date(eatenAt);
  const date = toLocalDate(time);
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    title: t('nutrition.form.time'),
    value: time,
    onConfirm: pickedTime => onChange(combineDateAndTime(date, pickedTime)),
  });
  return (
    <View>
      <DateFieldRow
        label={t('nutrition.form.date')}
        value={date}
        onChange={pickedDate => onChange(combineDateAndTime(pickedDate, time))}
      />
      <Divider />
      <FieldRow
        icon={Clock}
        label={t('nutrition.form.time')}
        value={formatTime(time)}
        onPress={openPicker}
      />
      {picker}
    </View>
  );
}
