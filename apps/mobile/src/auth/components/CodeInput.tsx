import { createThemedStyles, Text } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { constraints } from '../../api';

export const CODE_LENGTH = constraints.VerifyCodeRequest.code.maxLength;

interface CodeInputProps {
  isInvalid: boolean;
  value: string;
  onChange: (code: string) => void;
}

/** One transparent input over the digit boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ isInvalid, value, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const hasCaret = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[styles.box, hasCaret && styles.focused, isInvalid && styles.invalid]}
            >
              {hasCaret ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.5}>
                  {value[index]}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.codeLabel')}
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
        onBlur={() => setIsFocused(false)}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        onFocus={() => setIsFocused(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
  },
  caret: { backgroundColor: colors.focus, borderRadius: 1, height: 24, width: 2 },
  focused: { borderColor: colors.focus, borderWidth: 2 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  row: { flexDirection: 'row', gap: spacing[2], marginTop: spacing[2] },
}));
