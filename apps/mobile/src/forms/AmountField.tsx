import { spacing, Text, TextField } from '@xomnho/design';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { amountKeyboardProps, buildAmountValidator, formatAmountInput } from './amountInput';
import type { AmountLimits } from './parseAmount';

const LARGE_FONT_MAX_LENGTH = 11;

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field holds the typed text. `requireAmount` converts it on submit. */
  name: FieldPathByValue<Values, string>;
  /** An entry of `constraints`. */
  limits: AmountLimits;
  label?: string;
}

/** Takes the focus when it mounts empty. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  limits,
  label,
}: AmountFieldProps<Values>) {
  const { t } = useTranslation();
  const validateAmount = buildAmountValidator(limits, t);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateAmount } });
  const text: string = value;
  // Separators are added on blur, because rewriting the text during typing moves the caret.
  const formattedText = formatAmountInput(text, limits);

  return (
    <TextField
      {...amountKeyboardProps}
      ref={ref}
      label={label ?? t('money.amount')}
      hideLabel
      placeholder={label ?? t('money.amount')}
      value={text}
      error={fieldState.error?.message}
      variant={text.length > LARGE_FONT_MAX_LENGTH ? 'title' : 'amount'}
      autoFocus={text === ''}
      maxFontSizeMultiplier={1.2}
      frameStyle={styles.frame}
      style={styles.input}
      trailing={
        <>
          <Text aria-hidden variant="title" color="textSubtle" maxFontSizeMultiplier={1.2}>
            ₫
          </Text>
          {formattedText !== text && (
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
  frame: { minHeight: 72 },
  // The padding balances the currency symbol, so that the digits are centred in the frame.
  input: { paddingLeft: spacing[5], textAlign: 'center' },
  preview: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
