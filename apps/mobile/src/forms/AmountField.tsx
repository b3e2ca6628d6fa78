import { spacing, Text, TextField } from '@xomnho/design';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCurrency, formatNumber } from '../format';
import { parseAmount, type AmountLimits } from './parseAmount';

const LARGE_FONT_MAX_LENGTH = 11;

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field holds the typed text. `requireAmount` converts it on submit. */
  name: FieldPathByValue<Values, string>;
  /** An entry of `constraints`. */
  limits: AmountLimits;
  label?: string;
  /** The size of an ordinary text field, with a visible label. */
  compact?: boolean;
  autoFocus?: boolean;
}

export function AmountField<Values extends FieldValues>({
  control,
  name,
  limits,
  label,
  compact,
  autoFocus,
}: AmountFieldProps<Values>) {
  const { t } = useTranslation();
  const validateAmount = (input: string) => {
    const { error } = parseAmount(input, limits);
    if (!error) return true;
    return t(`money.amountErrors.${error}`, {
      minimum: formatCurrency(limits.minimum),
      maximum: formatCurrency(limits.maximum),
    });
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateAmount } });
  const text: string = value;
  const { amount } = parseAmount(text, limits);
  // Separators are added on blur, because rewriting the text during typing moves the caret.
  const formattedText = amount === undefined ? text : formatNumber(amount);
  const largeVariant = text.length > LARGE_FONT_MAX_LENGTH ? 'title' : 'amount';

  return (
    <TextField
      ref={ref}
      label={label ?? t('money.amount')}
      hideLabel={!compact}
      placeholder={compact ? '0' : (label ?? t('money.amount'))}
      value={text}
      error={fieldState.error?.message}
      variant={compact ? 'heading' : largeVariant}
      inputMode="numeric"
      autoFocus={autoFocus}
      maxFontSizeMultiplier={1.2}
      frameStyle={!compact && styles.largeFrame}
      style={!compact && styles.largeInput}
      trailing={
        <>
          <Text
            aria-hidden
            variant={compact ? 'heading' : 'title'}
            color="textSubtle"
            maxFontSizeMultiplier={1.2}
          >
            ₫
          </Text>
          {!compact && formattedText !== text && (
            <Text
              variant="micro"
              color="textSubtle"
              maxFontSizeMultiplier={1}
              style={styles.preview}
            >
              {formattedText}
            </Text>
          )}
        </>
      }
      onChangeText={onChange}
      onBlur={() => {
        if (formattedText !== text) onChange(formattedText);
        onBlur();
      }}
    />
  );
}

const styles = StyleSheet.create({
  largeFrame: { minHeight: 72 },
  // The padding balances the currency symbol, so that the digits are centred in the frame.
  largeInput: { paddingLeft: spacing[5], textAlign: 'center' },
  preview: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
