import { Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Entry } from '../lesson';

interface EntryHeadingProps {
  entry: Entry;
}

export function EntryHeading({ entry }: EntryHeadingProps) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="heading">
        {entry.word}
        <Text variant="caption" color="textMuted">
          {`  ${t(`vocabulary.partOfSpeech.${entry.partOfSpeech}`)}`}
        </Text>
      </Text>
      <Text variant="label" tone="english" accessibilityLanguage="vi">
        {entry.meaning}
      </Text>
    </View>
  );
}
