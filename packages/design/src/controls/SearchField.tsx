import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
}

export function SearchField({ clearLabel, ...fieldProps }: SearchFieldProps) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={fieldProps.label}
      returnKeyType="search"
      autoCapitalize="none"
      frameStyle={styles.frame}
      trailing={
        fieldProps.value !== '' && (
          <IconButton
            icon={X}
            label={clearLabel}
            variant="plain"
            onPress={() => fieldProps.onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, borderRadius: 24, paddingRight: 2 },
});
