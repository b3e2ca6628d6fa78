import { Button, Checkbox, ListRow, Sheet, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api';
import { useUserValue } from '../../session';
import { NEWS_TOPICS, topicsPreference } from '../preferences';

interface TopicSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function TopicSheet({ visible, onClose }: TopicSheetProps) {
  const { t } = useTranslation();
  const [topics, setTopics] = useUserValue(topicsPreference);

  function setTopicSelected(topic: Schemas['NewsTopic'], isSelected: boolean) {
    setTopics(NEWS_TOPICS.filter(other => (other === topic ? isSelected : topics.includes(other))));
  }

  return (
    <Sheet
      visible={visible}
      title={t('info.digest.chooseTopics')}
      closeLabel={t('common.close')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text variant="footnote" color="textMuted">
        {t('info.digest.topicsHint')}
      </Text>
      <View>
        {NEWS_TOPICS.map(topic => {
          const label = t(`info.digest.topics.${topic}`);
          const isSelected = topics.includes(topic);
          const isLocked = isSelected && topics.length === 1;
          return (
            <ListRow
              key={topic}
              dense
              title={label}
              onPress={isLocked ? undefined : () => setTopicSelected(topic, !isSelected)}
              trailingControl={
                <Checkbox
                  tone="info"
                  label={label}
                  checked={isSelected}
                  disabled={isLocked}
                  onChange={checked => setTopicSelected(topic, checked)}
                />
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
