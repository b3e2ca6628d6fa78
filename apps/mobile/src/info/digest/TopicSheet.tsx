import {
  Button,
  CheckIndicator,
  IconTile,
  ListRow,
  Sheet,
  Text,
  type IconComponent,
} from '@xomnho/design';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api';
import { useUserValue } from '../../session';
import { NEWS_TOPICS, topicsPreference } from '../preferences';

const TOPIC_ICONS: Record<Schemas['NewsTopic'], IconComponent> = {
  society: Landmark,
  world: Globe,
  business: TrendingUp,
  health: HeartPulse,
  education: GraduationCap,
  sports: Trophy,
};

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
          const isSelected = topics.includes(topic);
          return (
            <ListRow
              key={topic}
              dense
              role="checkbox"
              aria-checked={isSelected}
              disabled={isSelected && topics.length === 1}
              leading={<IconTile icon={TOPIC_ICONS[topic]} tone="info" />}
              title={t(`info.digest.topics.${topic}`)}
              trailing={<CheckIndicator tone="info" checked={isSelected} />}
              onPress={() => setTopicSelected(topic, !isSelected)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
