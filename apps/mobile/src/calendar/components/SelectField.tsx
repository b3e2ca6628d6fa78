import { Chip, Sheet, spacing } from '@xomnho/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PickerButton } from './PickerButton';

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
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerButton
        icon={ChevronDown}
        label={label}
        valueText={optionLabels[value - 1] ?? ''}
        onPress={openSheet}
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing[1] },
  option: { padding: spacing[1] },
  chip: { flexGrow: 1, paddingHorizontal: spacing[1] },
});
