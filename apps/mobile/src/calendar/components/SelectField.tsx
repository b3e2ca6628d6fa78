import { Chip, createThemedStyles, Icon, PressableScale, Sheet, Text } from '@xomnho/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

interface SelectFieldProps {
  label: string;
  /** The labels of the values 1, 2, 3 and so on. */
  optionLabels: string[];
  columnCount: number;
  value: number;
  onChange: (value: number) => void;
}

export function SelectField({
  label,
  optionLabels,
  columnCount,
  value,
  onChange,
}: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = optionLabels[value - 1];
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <PressableScale
        aria-label={`${label}: ${valueLabel}`}
        style={styles.field}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text style={styles.value}>{valueLabel}</Text>
        <Icon icon={ChevronDown} color="textSubtle" />
      </PressableScale>
      <Sheet
        visible={isOpen}
        title={label}
        closeLabel={t('common.close')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {optionLabels.map((optionLabel, index) => (
            <View key={optionLabel} style={[styles.option, { width: `${100 / columnCount}%` }]}>
              <Chip
                label={optionLabel}
                selected={index + 1 === value}
                style={styles.chip}
                onPress={() => {
                  onChange(index + 1);
                  setIsOpen(false);
                }}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  container: { flex: 1, gap: spacing[1] },
  field: {
    flexGrow: 1,
    minHeight: size.input,
    paddingHorizontal: spacing[4],
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  value: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing[1] },
  option: { padding: spacing[1] },
  chip: { flexGrow: 1, paddingHorizontal: spacing[1] },
}));
