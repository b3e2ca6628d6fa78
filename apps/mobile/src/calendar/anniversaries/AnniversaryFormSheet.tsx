import { Chip, spacing, Text, TextField } from '@xomnho/design';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints, type Schemas } from '../../api';
import { buildTextValidator, FormSheet, type FormDeletion } from '../../forms';
import { LunarDayPicker } from '../components/LunarDayPicker';
import { formatLeadDays } from './describeAnniversary';
import { NextDateNote } from './NextDateNote';

export type AnniversaryValues = Schemas['AnniversaryPayload'];

interface AnniversaryFormSheetProps {
  title: string;
  submitLabel?: string;
  initialValues: AnniversaryValues;
  onSubmit: (values: AnniversaryValues) => unknown;
  deletion?: FormDeletion;
  onClose: () => void;
}

const LEAD_DAY_OPTIONS = [0, 1, 3, 7];
const { maxLength } = constraints.AnniversaryPayloadRequest.name;

/** Open for as long as it is mounted. */
export function AnniversaryFormSheet({
  initialValues,
  onSubmit,
  ...sheetProps
}: AnniversaryFormSheetProps) {
  const { t } = useTranslation();
  const {
    name: initialName,
    leadDays: initialLeadDays,
    lunarDay,
    lunarMonth,
    leapMonth,
  } = initialValues;
  const form = useForm({
    defaultValues: {
      name: initialName,
      leadDays: initialLeadDays,
      day: { lunarDay, lunarMonth, leapMonth },
    },
  });
  const { control } = form;
  const validateName = buildTextValidator(
    { maxLength, requiredMessage: t('calendar.form.nameRequired') },
    t
  );
  const {
    field: { ref, value: name, onChange: changeName },
    fieldState: { error: nameError },
  } = useController({ control, name: 'name', rules: { validate: validateName } });
  const day = useController({ control, name: 'day' }).field;
  const leadDays = useController({ control, name: 'leadDays' }).field;

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values =>
        onSubmit({ ...values.day, name: values.name.trim(), leadDays: values.leadDays })
      }
    >
      <TextField
        ref={ref}
        label={t('calendar.form.name')}
        placeholder={t('calendar.form.namePlaceholder')}
        autoFocus={initialName === ''}
        returnKeyType="done"
        value={name}
        error={nameError?.message}
        onChangeText={changeName}
      />
      <LunarDayPicker value={day.value} onChange={day.onChange} />
      <View style={styles.lead}>
        <Text variant="label">{t('calendar.form.leadDays')}</Text>
        <View role="radiogroup" aria-label={t('calendar.form.leadDays')} style={styles.options}>
          {LEAD_DAY_OPTIONS.map(option => (
            <Chip
              key={option}
              label={formatLeadDays(option, t)}
              selected={option === leadDays.value}
              style={styles.option}
              onPress={() => leadDays.onChange(option)}
            />
          ))}
        </View>
      </View>
      <NextDateNote day={day.value} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  lead: { gap: spacing[1] },
  option: { flexGrow: 1, paddingHorizontal: spacing[2] },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
});
