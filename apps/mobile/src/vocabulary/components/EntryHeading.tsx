import { spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '../lesson';

interface EntryHeadingProps {
  entry: Entry;
}

/** The meaning follows the word, or wraps below it. */
export function EntryHeading({ entry }: EntryHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.text}>
        {entry.word}
        <Text variant="caption" color="textMuted">
          {`  ${t(`vocabulary.partOfSpeech.${entry.partOfSpeech}`)}`}
        </Text>
      </Text>
      <Text variant="label" tone="english" accessibilityLanguage="vi" style={styles.text}>
        {entry.meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing[3],
  },
  text: { flexShrink: 1 },
});
