import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@xomnho/design';
import { useState } from 'react';
import { Platform } from 'react-native';

import { getLocale } from '../../i18n';
import type { DateTimePickerProps } from '../dateTimePicker';
import { DateTimeSheet } from '../DateTimeSheet';

function AndroidDateTimePicker({ mode, value, onCancel, onConfirm }: DateTimePickerProps) {
  // The library opens its dialog again whenever a prop changes, so the first props are kept.
  const [picker] = useState(() => (
    <SystemDateTimePicker
      is24Hour
      mode={mode}
      value={value}
      onDismiss={onCancel}
      onError={onCancel}
      onValueChange={(_event, selected) => onConfirm(selected)}
    />
  ));
  return picker;
}

function IosDateTimePicker({ mode, title, value, onCancel, onConfirm }: DateTimePickerProps) {
  const { colors, colorScheme } = useTheme();
  const [selected, setSelected] = useState(value);
  return (
    <DateTimeSheet title={title} onCancel={onCancel} onConfirm={() => onConfirm(selected)}>
      <SystemDateTimePicker
        accentColor={colors.focus}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={getLocale()}
        mode={mode}
        style={{ alignSelf: 'center' }}
        themeVariant={colorScheme}
        value={selected}
        onValueChange={(_event, date) => setSelected(date)}
      />
    </DateTimeSheet>
  );
}

export const PhoneDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
