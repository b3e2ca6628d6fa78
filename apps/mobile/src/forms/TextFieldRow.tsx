import {
  FieldError,
  Icon,
  size,
  spacing,
  Text,
  TextField,
  useIsLargeText,
  type IconComponent,
  type TextFieldProps,
} from '@xomnho/design';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildTextValidator, type TextRules } from './textValidator';

interface TextFieldRowProps<Values extends FieldValues>
  extends
    TextRules,
    Pick<TextFieldProps, 'autoCapitalize' | 'autoFocus' | 'label' | 'placeholder'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  icon: IconComponent;
}

/** Laid out like `FieldRow`: the input is beside the label, or below it at large text sizes. */
export function TextFieldRow<Values extends FieldValues>({
  control,
  name,
  icon,
  maxLength,
  requiredMessage,
  ...inputProps
}: TextFieldRowProps<Values>) {
  const { t } = useTranslation();
  const isInline = !useIsLargeText();
  const validateText = buildTextValidator({ maxLength, requiredMessage }, t);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <View>
      <View style={styles.row}>
        <Icon icon={icon} color="textSubtle" />
        <View style={[styles.body, isInline ? styles.row : styles.stackedBody]}>
          <Text
            aria-hidden
            variant="footnote"
            color="textMuted"
            style={isInline && styles.inlineLabel}
          >
            {inputProps.label}
          </Text>
          <TextField
            {...inputProps}
            ref={ref}
            hideLabel
            variant="bodyStrong"
            returnKeyType="done"
            value={value}
            containerStyle={isInline && styles.body}
            frameStyle={styles.frame}
            style={isInline && styles.inlineInput}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  body: { flex: 1 },
  stackedBody: { paddingTop: 6 },
  inlineLabel: { maxWidth: '42%' },
  frame: { minHeight: size.denseRow, paddingHorizontal: 0, borderWidth: 0 },
  inlineInput: { textAlign: 'right' },
});
