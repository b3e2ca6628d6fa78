import {
  FieldError,
  Icon,
  size,
  spacing,
  Text,
  TextField,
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

export function TextFieldRow<Values extends FieldValues>({
  control,
  name,
  icon,
  maxLength,
  requiredMessage,
  ...inputProps
}: TextFieldRowProps<Values>) {
  const { t } = useTranslation();
  const validateText = buildTextValidator({ maxLength, requiredMessage }, t);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <View>
      <View style={styles.row}>
        <Icon icon={icon} color="textSubtle" />
        <Text aria-hidden variant="footnote" color="textMuted" style={styles.label}>
          {inputProps.label}
        </Text>
        <TextField
          {...inputProps}
          ref={ref}
          hideLabel
          variant="bodyStrong"
          returnKeyType="done"
          value={value}
          containerStyle={styles.container}
          frameStyle={styles.frame}
          style={styles.input}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  label: { maxWidth: '35%' },
  container: { flex: 1 },
  frame: { minHeight: size.denseRow, paddingHorizontal: 0, borderWidth: 0 },
  input: { textAlign: 'right' },
});
