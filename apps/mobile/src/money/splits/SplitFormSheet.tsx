import { Banner, Button, Chip, Divider, SegmentedControl, spacing, Text } from '@xomnho/design';
import Scale from 'lucide-react-native/icons/scale';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Fragment } from 'react';
import { useController, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format';
import { AmountField, FormSheet, TextFieldRow, type FormDeletion } from '../../forms';
import type { PayloadFormProps } from '../chat/createAmountCard';
import { describeUnassignedAmount } from './describeSplit';
import {
  buildFormValues,
  buildSplitValues,
  getUnassignedAmount,
  listShares,
  splitLimits,
  type InitialSplitValues,
  type SplitFormValues,
} from './formValues';
import { MemberFields } from './MemberFields';
import type { SplitValues } from './queries';

interface SplitFormSheetProps extends Omit<PayloadFormProps<SplitValues>, 'initialValues'> {
  initialValues: InitialSplitValues;
  deletion?: FormDeletion;
}

export function SplitFormSheet({ initialValues, onSubmit, ...sheetProps }: SplitFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: buildFormValues(initialValues) });
  const { control } = form;
  const members = useFieldArray({ control, name: 'members' });
  const payerIndex = useController({ control, name: 'payerIndex' }).field;
  const mode = useController({
    control,
    name: 'mode',
    rules: { validate: (_, formValues) => getUnassignedAmount(formValues) === 0 },
  });
  const values = useWatch({ control, compute: (formValues: SplitFormValues) => formValues });
  const shares = listShares(values);
  const unassignedAmount = getUnassignedAmount(values);
  const mismatchTone = mode.fieldState.error ? 'danger' : 'warning';

  const changeMode = (value: SplitValues['mode']) => {
    if (values.mode === 'equal') {
      shares.forEach((share, index) =>
        form.setValue(`members.${index}.share`, formatNumber(share))
      );
    }
    mode.field.onChange(value);
  };
  const removeMember = (index: number) => {
    members.remove(index);
    if (index === payerIndex.value) payerIndex.onChange(0);
    else if (index < payerIndex.value) payerIndex.onChange(payerIndex.value - 1);
  };

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={formValues => onSubmit(buildSplitValues(formValues))}
    >
      <AmountField
        control={control}
        name="total"
        label={t('splits.total')}
        limits={splitLimits.total}
      />
      <TextFieldRow
        control={control}
        name="title"
        icon={TextAlignStart}
        label={t('splits.name')}
        placeholder={t('splits.titlePlaceholder')}
        maxLength={splitLimits.title.maxLength}
        requiredMessage={t('splits.titleRequired')}
      />
      <SegmentedControl
        label={t('splits.mode')}
        options={[
          { value: 'equal', label: t('splits.modes.equal') },
          { value: 'custom', label: t('splits.modes.custom') },
        ]}
        value={values.mode}
        onChange={changeMode}
      />
      {values.mode === 'custom' && (
        <Banner
          tone={unassignedAmount === 0 ? 'accent' : mismatchTone}
          icon={Scale}
          message={describeUnassignedAmount(unassignedAmount, t)}
        />
      )}
      <View>
        {members.fields.map(({ id }, index) => (
          <Fragment key={id}>
            <MemberFields
              control={control}
              index={index}
              share={shares[index] ?? 0}
              isShareEditable={values.mode === 'custom'}
              onRemove={
                members.fields.length > splitLimits.members.minItems
                  ? () => removeMember(index)
                  : undefined
              }
            />
            <Divider />
          </Fragment>
        ))}
        {members.fields.length < splitLimits.members.maxItems && (
          <Button
            variant="link"
            icon={UserRoundPlus}
            label={t('splits.addMember')}
            style={styles.addMember}
            onPress={() => members.append({ name: '', share: '0', paid: false })}
          />
        )}
      </View>
      <Text variant="label">{t('splits.payer')}</Text>
      <View role="radiogroup" aria-label={t('splits.payer')} style={styles.payers}>
        {values.members.map(({ name }, index) => (
          <Chip
            key={index}
            label={name.trim() || t('splits.memberName', { number: index + 1 })}
            selected={index === payerIndex.value}
            onPress={() => payerIndex.onChange(index)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  addMember: { alignSelf: 'flex-start' },
  payers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
});
