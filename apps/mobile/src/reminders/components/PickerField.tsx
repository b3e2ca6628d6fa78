import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { PickerButton } from '../../calendar';
import { useDateTimePicker } from '../../forms';

interface PickerFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  valueText: string;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
}

export function PickerField({ mode, value, onChange, ...buttonProps }: PickerFieldProps) {
  const { openPicker, picker } = useDateTimePicker({
    mode,
    title: buttonProps.label,
    value,
    onConfirm: onChange,
  });
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon={mode === 'date' ? Calendar : Clock}
        testID={`reminder-${mode}`}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
