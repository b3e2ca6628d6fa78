import { Banner, Button, Card, SectionHeader } from '@xomnho/design';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../format';
import { useUserValue } from '../../session';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { FreshnessLabel } from '../components/FreshnessLabel';
import { topicsPreference } from '../preferences';
import { useDigest } from '../queries';
import { DigestItems } from './DigestItems';
import { formatDigestTitle } from './title';
import { TopicSheet } from './TopicSheet';

export function DigestSection() {
  const { t } = useTranslation();
  const today = useToday();
  const [topics] = useUserValue(topicsPreference);
  const [isChoosingTopics, setIsChoosingTopics] = useState(false);
  const query = useDigest(topics);
  const digest = query.data;

  return (
    <>
      <SectionHeader
        title={formatDigestTitle(digest, today, t)}
        trailing={
          digest && (
            <FreshnessLabel resource="digest" value={digest} hasRequestFailed={query.isError} />
          )
        }
      />
      <Card style={styles.card} testID="digest-card">
        {digest ? (
          <DigestItems hasSummaries items={digest.items} />
        ) : (
          <CardPlaceholder query={query} />
        )}
      </Card>
      {digest && digest.items.length > 0 && (
        <Banner
          tone="info"
          character={{ assistantKey: 'info', expression: 'happy' }}
          message={t(digest.date === today ? 'info.digest.end' : 'info.digest.nextEdition')}
        />
      )}
      <Button
        variant="link"
        tone="info"
        icon={SlidersHorizontal}
        label={t('info.digest.chooseTopics')}
        onPress={() => setIsChoosingTopics(true)}
      />
      <TopicSheet visible={isChoosingTopics} onClose={() => setIsChoosingTopics(false)} />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
