import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useServices, type DateTimePickerProps } from '../native';

interface DateTimePickerHandle {
  openPicker: () => void;
  /** Render it inside the sheet or screen that opens it. */
  picker: ReactNode;
}

export function useDateTimePicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'>): DateTimePickerHandle {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return {
    openPicker: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    picker: isOpen && (
      <DateTimePicker
        {...pickerProps}
        onCancel={() => setIsOpen(false)}
        onConfirm={value => {
          setIsOpen(false);
          onConfirm(value);
        }}
      />
    ),
  };
}
