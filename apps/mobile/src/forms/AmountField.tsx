import { spacing, Text, TextField } from '@xomnho/design';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { amountKeyboardProps, buildAmountValidator, formatAmountInput } from './amountInput';
import type { AmountLimits } from './parseAmount';

const LARGE_FONT_MAX_LENGTH = 11;
const MAX_FONT_SCALE = 1.2;
const PLACEHOLDER = '0';
const SYMBOL_WIDTH = 24;

/** Follows the centred input text, which an invisible copy of `text` measures. */
function CurrencySymbol({ text, variant }: { text: string; variant: 'amount' | 'title' }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.symbolRow]}>
      <Text
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.textCopy}
      >
        {text}
      </Text>
      <Text
        variant="title"
        color="textSubtle"
        align="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.symbol}
      >
        ₫
      </Text>
    </View>
  );
}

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
  const variant = text.length > LARGE_FONT_MAX_LENGTH ? 'title' : 'amount';
  // Separators are added on blur, because rewriting the text during typing moves the caret.
  const formattedText = formatAmountInput(text, limits);
  const fieldLabel = label ?? t('money.amount');
  const caption = text === '' ? fieldLabel : formattedText;

  return (
    <TextField
      {...amountKeyboardProps}
      ref={ref}
      label={fieldLabel}
      hideLabel
      placeholder={PLACEHOLDER}
      value={text}
      error={fieldState.error?.message}
      variant={variant}
      autoFocus={text === ''}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      frameStyle={styles.frame}
      style={styles.input}
      trailing={
        <>
          <CurrencySymbol text={text || PLACEHOLDER} variant={variant} />
          {caption !== text && (
            <Text
              aria-hidden={text === ''}
              variant="micro"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.caption}
            >
              {caption}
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
  frame: { minHeight: 84 },
  input: { paddingRight: SYMBOL_WIDTH, textAlign: 'center' },
  symbolRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing[4],
    pointerEvents: 'none',
  },
  textCopy: { flexShrink: 1, opacity: 0 },
  symbol: { width: SYMBOL_WIDTH },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing[1],
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
