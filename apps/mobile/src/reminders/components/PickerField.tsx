import { createThemedStyles, Icon, PressableScale, Text } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { useDateTimePicker } from '../../forms';

interface PickerFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  valueText: string;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
}

export function PickerField(props: PickerFieldProps) {
  const { mode, label, value, valueText, isInvalid, onChange } = props;
  const styles = useStyles();
  const { openPicker, picker } = useDateTimePicker({
    mode,
    title: label,
    value,
    onConfirm: onChange,
  });
  return (
    <View style={styles.container}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <PressableScale
        role="button"
        aria-label={`${label}, ${valueText}`}
        style={[styles.frame, isInvalid && styles.invalid]}
        testID={`reminder-${mode}`}
        onPress={openPicker}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon icon={mode === 'date' ? Calendar : Clock} color="textSubtle" />
      </PressableScale>
      {picker}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  container: { flexGrow: 1, gap: spacing[1], minWidth: '45%' },
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing[2],
    justifyContent: 'space-between',
    minHeight: size.input,
    paddingHorizontal: spacing[4],
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  value: { flexShrink: 1 },
}));
