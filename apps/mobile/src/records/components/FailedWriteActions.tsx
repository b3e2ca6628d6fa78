import { Button, DecisionRow } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../session';

/** The buttons that discard or retry a failed outbox item. */
export function FailedWriteActions({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return (
    <DecisionRow>
      <Button
        compact
        variant="secondary"
        label={t('common.discard')}
        onPress={() => void outbox.discard(itemId)}
      />
      <Button compact label={t('common.retry')} onPress={() => void outbox.retry(itemId)} />
    </DecisionRow>
  );
}
