import { Button, Sheet } from '@xomnho/design';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../format';
import type { AttachmentProps } from '../../records';
import { useUserValue } from '../../session';
import { CardHeader } from '../components/CardHeader';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { FreshnessLabel } from '../components/FreshnessLabel';
import { InfoCard } from '../components/InfoCard';
import { DigestItems } from '../digest/DigestItems';
import { formatDigestTitle } from '../digest/title';
import { topicsPreference } from '../preferences';
import { useDigest } from '../queries';

const PREVIEW_ITEM_COUNT = 3;

export function DigestAnswer({ attachment }: AttachmentProps<'digest'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [preferredTopics] = useUserValue(topicsPreference);
  const query = useDigest(attachment.topics.length > 0 ? attachment.topics : preferredTopics);
  const digest = query.data;
  const title = formatDigestTitle(digest, today, t);
  return (
    <InfoCard testID="digest-answer">
      <CardHeader icon={Newspaper} tone="info" title={title}>
        {digest && (
          <FreshnessLabel resource="digest" value={digest} hasRequestFailed={query.isError} />
        )}
      </CardHeader>
      {digest ? (
        <>
          <DigestItems items={digest.items.slice(0, PREVIEW_ITEM_COUNT)} hasSummaries={false} />
          {digest.items.length > 0 && (
            <Button
              variant="link"
              tone="info"
              label={t('info.digest.openAll')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
          <Sheet
            visible={isSheetVisible}
            title={title}
            closeLabel={t('common.close')}
            onClose={() => setIsSheetVisible(false)}
          >
            <View>
              <DigestItems hasSummaries items={digest.items} />
            </View>
          </Sheet>
        </>
      ) : (
        <CardPlaceholder query={query} />
      )}
    </InfoCard>
  );
}
