import { createThemedStyles, Text } from '@xomnho/design';
import { View } from 'react-native';

import type { Entry } from '../lesson';

interface WordExampleProps {
  entry: Entry;
}

export function WordExample({ entry: { example, exampleForm, translation } }: WordExampleProps) {
  const styles = useStyles();
  const formIndex = example.search(new RegExp(`\\b${exampleForm}\\b`));
  return (
    <View style={styles.panel}>
      <Text accessibilityLanguage="en">
        {example.slice(0, formIndex)}
        <Text variant="bodyStrong">{exampleForm}</Text>
        {example.slice(formIndex + exampleForm.length)}
      </Text>
      <Text variant="footnote" color="textMuted" accessibilityLanguage="vi">
        {translation}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  panel: {
    gap: theme.spacing[1],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
    borderRadius: theme.radius.md,
    backgroundColor: theme.tones.english.surface,
  },
}));
