import { Button, Card, Sheet, spacing, Text } from '@xomnho/design';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '../../info';
import type { Work } from '../queries';
import { Poster } from './Poster';
import { WorkFacts } from './WorkFacts';

interface WorkSheetProps {
  work: Work;
  posterIndex: number;
  isSuggestion: boolean;
  visible: boolean;
  onClose: () => void;
}

export function WorkSheet({ work, posterIndex, isSuggestion, visible, onClose }: WorkSheetProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Sheet
      visible={visible}
      closeLabel={t('common.close')}
      title={work.title}
      footer={
        work.url !== '' && (
          <Button
            icon={ExternalLink}
            label={t('leisure.openSource')}
            variant="secondary"
            onPress={() => openLink(work.url)}
          />
        )
      }
      onClose={onClose}
    >
      <Card tone="leisure" style={styles.summary}>
        <Poster index={posterIndex} size="regular" />
        <View style={styles.facts}>
          <WorkFacts isSuggestion={isSuggestion} work={work} />
          <Text variant="caption" color="textMuted">
            {t('leisure.source', { names: work.sourceName })}
          </Text>
        </View>
      </Card>
      <Text selectable>{work.synopsis || t('leisure.noSynopsis')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing[3], padding: spacing[3] },
  facts: { flex: 1, gap: spacing[1] },
});
