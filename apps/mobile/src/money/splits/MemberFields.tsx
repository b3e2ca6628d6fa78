import {
  AmountText,
  FieldError,
  IconButton,
  InitialAvatar,
  size,
  spacing,
  Text,
  TextField,
  useIsLargeText,
} from '@xomnho/design';
import X from 'lucide-react-native/icons/x';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import {
  amountKeyboardProps,
  buildAmountValidator,
  buildTextValidator,
  formatAmountInput,
} from '../../forms';
import { memberLimits, type SplitFormValues } from './formValues';

// From this amount up, the share needs a line of its own at 360 pt.
const MIN_STACKED_SHARE = 100_000_000;

interface MemberFieldsProps {
  control: Control<SplitFormValues>;
  index: number;
  share: number;
  isShareEditable: boolean;
  /** Omitted when the group has the minimum number of members. */
  onRemove?: () => void;
}

export function MemberFields({
  control,
  index,
  share,
  isShareEditable,
  onRemove,
}: MemberFieldsProps) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText() || share >= MIN_STACKED_SHARE;
  const maxShareFontScale = isStacked ? 1.5 : 1.1;
  const validateAmount = buildAmountValidator(memberLimits.share, t);
  const validateShare = (input: string, { mode }: SplitFormValues) =>
    mode === 'equal' || validateAmount(input);
  const validateName = buildTextValidator(
    { maxLength: memberLimits.name.maxLength, requiredMessage: t('splits.nameRequired') },
    t
  );
  const {
    field: { ref: nameRef, ...nameField },
    fieldState: nameState,
  } = useController({ control, name: `members.${index}.name`, rules: { validate: validateName } });
  const {
    field: { ref: shareRef, ...shareField },
    fieldState: shareState,
  } = useController({
    control,
    name: `members.${index}.share`,
    rules: { validate: validateShare },
  });
  const defaultName = t('splits.memberName', { number: index + 1 });
  const name = nameField.value.trim() || defaultName;

  return (
    <View style={styles.member}>
      <View style={styles.row}>
        <InitialAvatar name={name} size={36} />
        <View style={[styles.fields, isStacked && styles.stackedFields]}>
          <TextField
            ref={nameRef}
            hideLabel
            label={defaultName}
            placeholder={t('splits.namePlaceholder')}
            variant="bodyStrong"
            autoCapitalize="words"
            value={nameField.value}
            containerStyle={styles.name}
            frameStyle={styles.nameFrame}
            onChangeText={nameField.onChange}
            onBlur={nameField.onBlur}
          />
          {isShareEditable ? (
            <TextField
              {...amountKeyboardProps}
              ref={shareRef}
              hideLabel
              label={t('splits.shareOf', { name })}
              variant="bodyStrong"
              selectTextOnFocus
              maxFontSizeMultiplier={maxShareFontScale}
              value={shareField.value}
              trailing={
                <Text
                  aria-hidden
                  variant="bodyStrong"
                  color="textSubtle"
                  maxFontSizeMultiplier={maxShareFontScale}
                >
                  ₫
                </Text>
              }
              containerStyle={isStacked ? styles.stackedShare : styles.share}
              frameStyle={styles.shareFrame}
              style={styles.shareInput}
              onChangeText={shareField.onChange}
              onBlur={() =>
                shareField.onChange(formatAmountInput(shareField.value, memberLimits.share))
              }
            />
          ) : (
            <AmountText>{formatCurrency(share)}</AmountText>
          )}
        </View>
        {onRemove && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('splits.removeMember', { name })}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldError message={nameState.error?.message ?? shareState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  member: { paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  fields: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing[2] },
  stackedFields: { flexDirection: 'column', alignItems: 'stretch' },
  name: { flexGrow: 1, flexShrink: 1 },
  nameFrame: { minHeight: size.touchTarget, paddingHorizontal: 0, borderWidth: 0 },
  share: { width: 136 },
  stackedShare: { width: '100%' },
  // The border is outside the input's touch target.
  shareFrame: { minHeight: size.touchTarget + 4, paddingHorizontal: spacing[2], gap: spacing[1] },
  shareInput: { textAlign: 'right' },
  remove: { marginLeft: -spacing[2], marginRight: -spacing[2] },
});
