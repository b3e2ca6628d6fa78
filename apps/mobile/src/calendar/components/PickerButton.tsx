import { createThemedStyles, Icon, PressableScale, Text, type IconComponent } from '@xomnho/design';
import { View } from 'react-native';

interface PickerButtonProps {
  label: string;
  valueText: string;
  icon: IconComponent;
  isInvalid?: boolean;
  testID?: string;
  onPress: () => void;
}

/** A form field that opens a picker. Two fit in a wrapping row, unless their text is too wide. */
export function PickerButton(props: PickerButtonProps) {
  const { label, valueText, icon, isInvalid, testID, onPress } = props;
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <PressableScale
        aria-label={`${label}: ${valueText}`}
        style={[styles.frame, isInvalid && styles.invalid]}
        testID={testID}
        onPress={onPress}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon icon={icon} color="textSubtle" />
      </PressableScale>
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
