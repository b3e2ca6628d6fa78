import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../text/Icon';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, type TextVariant } from '../theme/tokens';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  /** The visible label and the accessible name. */
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  variant?: TextVariant;
  containerStyle?: StyleProp<ViewStyle>;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/**
 * Passes text through unchanged. Rewriting `value` while the user types interrupts Telex and VNI
 * composition, so trim and normalise on submit.
 */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  variant = 'body',
  containerStyle,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = theme.typography[variant];

  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          frameStyle,
        ]}
      >
        {icon && <Icon icon={icon} color="textSubtle" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          cursorColor={theme.colors.focus}
          keyboardAppearance={theme.colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSubtle}
          selectionColor={theme.colors.accentEdge}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            inputProps.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSubtle">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  container: { gap: spacing[1] },
  frame: {
    minHeight: size.input,
    paddingHorizontal: spacing[4],
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
  },
  focused: { borderWidth: 2, borderColor: colors.focus },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  // The frame is the focus indicator, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing[2],
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, paddingTop: spacing[3], textAlignVertical: 'top' },
}));
