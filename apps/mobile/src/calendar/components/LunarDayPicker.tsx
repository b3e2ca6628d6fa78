import { spacing, Switch, Text, useIsLargeText } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LunarDay } from '../lunar';
import { SelectField } from './SelectField';

const DAY_LABELS = Array.from({ length: 30 }, (_, index) => String(index + 1));

interface LunarDayPickerProps {
  value: LunarDay;
  onChange: (value: LunarDay) => void;
}

export function LunarDayPicker({ value, onChange }: LunarDayPickerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        <SelectField
          label={t('calendar.picker.day')}
          optionLabels={DAY_LABELS}
          columnCount={5}
          value={value.lunarDay}
          onChange={lunarDay => onChange({ ...value, lunarDay })}
        />
        <SelectField
          label={t('calendar.picker.month')}
          optionLabels={t('calendar.picker.months', { returnObjects: true })}
          columnCount={isLargeText ? 2 : 3}
          value={value.lunarMonth}
          onChange={lunarMonth => onChange({ ...value, lunarMonth })}
        />
      </View>
      <View style={styles.switchRow}>
        <Text aria-hidden style={styles.switchLabel}>
          {t('calendar.picker.leapMonth')}
        </Text>
        <Switch
          label={t('calendar.picker.leapMonth')}
          checked={value.leapMonth}
          onChange={leapMonth => onChange({ ...value, leapMonth })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing[2] },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[3] },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  switchLabel: { flex: 1 },
});
