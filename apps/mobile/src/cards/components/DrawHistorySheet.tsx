import { Banner, Button, EmptyState, radius, Sheet, Skeleton } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { LoadErrorState } from '../../feedback';
import { useDrawHistory } from '../queries';
import { DrawList } from './DrawList';

interface DrawHistorySheetProps {
  visible: boolean;
  onClose: () => void;
}

export function DrawHistorySheet({ visible, onClose }: DrawHistorySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={t('cards.history.open')}
    >
      <DrawHistory />
    </Sheet>
  );
}

function DrawHistory() {
  const { t } = useTranslation();
  const query = useDrawHistory();

  if (!query.data) {
    if (query.isError) return <LoadErrorState assistantKey="cards" query={query} />;
    return <Skeleton height={180} radius={radius.lg} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        assistantKey="cards"
        title={t('cards.history.emptyTitle')}
        message={t('cards.history.emptyMessage')}
      />
    );
  }
  return (
    <>
      <DrawList draws={query.data} />
      {query.isFetchNextPageError && (
        <Banner tone="danger" message={getErrorMessage(query.error, t)} />
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('cards.history.loadMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
