import { Button } from '@xomnho/design';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import { useOpenAssistantScreen } from '../../assistants';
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

const ITEM_COUNT = 3;

export function DigestAnswer({ attachment }: AttachmentProps<'digest'>) {
  const { t } = useTranslation();
  const today = useToday();
  const openScreen = useOpenAssistantScreen();
  const [ownTopics] = useUserValue(topicsPreference);
  const query = useDigest(attachment.topics.length > 0 ? attachment.topics : ownTopics);
  const digest = query.data;
  return (
    <InfoCard testID="digest-answer">
      <CardHeader icon={Newspaper} tone="info" title={formatDigestTitle(digest, today, t)}>
        {digest && (
          <FreshnessLabel resource="digest" value={digest} hasRequestFailed={query.isError} />
        )}
      </CardHeader>
      {digest ? (
        <>
          <DigestItems items={digest.items.slice(0, ITEM_COUNT)} hasSummaries={false} />
          <Button
            variant="link"
            label={t('info.digest.openAll')}
            onPress={() => openScreen({ screen: 'info' })}
          />
        </>
      ) : (
        <CardPlaceholder query={query} />
      )}
    </InfoCard>
  );
}
