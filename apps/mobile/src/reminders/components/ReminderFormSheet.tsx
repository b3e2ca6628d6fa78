import { Chip, FieldError, spacing, Text, TextField } from '@xomnho/design';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { formatTime, getToday, toLocalDate } from '../../format';
import { buildTextValidator, FormSheet, type FormDeletion } from '../../forms';
import { formatDay, formatLunarNote } from '../formatting';
import { toInstant } from '../occurrences';
import { REPEATS, type ReminderFields } from '../types';
import { findScheduleError } from '../validation';
import { PickerField } from './PickerField';

interface ReminderFormSheetProps {
  title: string;
  submitLabel?: string;
  initialValues: ReminderFields;
  /** True for values whose time may be in the past, such as an unchanged schedule. */
  allowsPastTime?: (values: ReminderFields) => boolean;
  onSubmit: (values: ReminderFields) => unknown;
  deletion?: FormDeletion;
  onClose: () => void;
}

const { maxLength } = constraints.ReminderPayloadRequest.text;

/** Open for as long as it is mounted. */
export function ReminderFormSheet({
  initialValues,
  allowsPastTime,
  onSubmit,
  ...sheetProps
}: ReminderFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm<ReminderFields>({
    defaultValues: {
      text: initialValues.text,
      dueDate: initialValues.dueDate,
      dueTime: initialValues.dueTime,
      repeat: initialValues.repeat,
    },
  });

  const validateText = buildTextValidator(
    { maxLength, requiredMessage: t('reminders.textRequired') },
    t
  );
  const validateSchedule = (_: string, values: ReminderFields) =>
    allowsPastTime?.(values) || (findScheduleError(values) ?? true);

  const { control } = form;
  const {
    field: { ref, value: text, onChange: setText },
    fieldState: textState,
  } = useController({ control, name: 'text', rules: { validate: validateText } });
  const dueTime = useController({
    control,
    name: 'dueTime',
    rules: { validate: validateSchedule },
  });
  const dueDate = useController({ control, name: 'dueDate', rules: { deps: 'dueTime' } });
  const repeat = useController({ control, name: 'repeat', rules: { deps: 'dueTime' } }).field;

  const dueAt = toInstant(dueDate.field.value, dueTime.field.value);
  // A lunar date from a sentence applies only to the solar date that it was resolved to.
  const { lunarDay = null, lunarMonth = null } =
    dueDate.field.value === initialValues.dueDate ? initialValues : {};
  const lunarNote = formatLunarNote({ lunarDay, repeat: repeat.value }, dueDate.field.value);

  const isPastDate = dueTime.fieldState.invalid && dueDate.field.value < getToday();

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values => onSubmit({ ...values, text: values.text.trim(), lunarDay, lunarMonth })}
    >
      <TextField
        ref={ref}
        label={t('reminders.text')}
        placeholder={t('reminders.textPlaceholder')}
        autoFocus={initialValues.text === ''}
        returnKeyType="done"
        value={text}
        error={textState.error?.message}
        onChangeText={setText}
      />
      <View style={styles.field}>
        <View style={styles.pickers}>
          <PickerField
            mode="date"
            label={t('reminders.date')}
            value={dueAt}
            valueText={formatDay(dueDate.field.value)}
            isInvalid={dueDate.fieldState.invalid || isPastDate}
            onChange={date => dueDate.field.onChange(toLocalDate(date))}
          />
          <PickerField
            mode="time"
            label={t('reminders.time')}
            value={dueAt}
            valueText={dueTime.field.value}
            isInvalid={dueTime.fieldState.invalid && !isPastDate}
            onChange={date => dueTime.field.onChange(formatTime(date))}
          />
        </View>
        <FieldError message={(dueTime.fieldState.error ?? dueDate.fieldState.error)?.message} />
        {lunarNote && (
          <Text variant="caption" color="textSubtle">
            {t('reminders.lunarDate', { lunarDay: lunarNote })}
          </Text>
        )}
      </View>
      <View style={styles.field}>
        <Text variant="label">{t('reminders.repeat')}</Text>
        <View role="radiogroup" aria-label={t('reminders.repeat')} style={styles.chips}>
          {REPEATS.map(value => (
            <Chip
              key={value}
              label={t(`reminders.repeats.${value}`)}
              selected={value === repeat.value}
              onPress={() => repeat.onChange(value)}
            />
          ))}
        </View>
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
  field: { gap: spacing[1] },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[3] },
});
