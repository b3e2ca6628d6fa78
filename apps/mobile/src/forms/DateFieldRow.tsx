import { FieldError, FieldRow } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';

import { formatDayWithName, parseLocalDate, toLocalDate, type LocalDate } from '../format';
import { useDateTimePicker } from './useDateTimePicker';

interface DateFieldRowProps {
  label: string;
  value: LocalDate;
  error?: string;
  onChange: (value: LocalDate) => void;
}

export function DateFieldRow({ label, value, error, onChange }: DateFieldRowProps) {
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: label,
    value: parseLocalDate(value),
    onConfirm: date => onChange(toLocalDate(date)),
  });
  return (
    <View>
      <FieldRow
        icon={Calendar}
        label={label}
        value={formatDayWithName(value)}
        onPress={openPicker}
      />
      <FieldError message={error} />
      {picker}
    </View>
  );
}
