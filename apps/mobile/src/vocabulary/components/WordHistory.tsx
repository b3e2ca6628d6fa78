import {
  Banner,
  Button,
  Card,
  ListRow,
  SectionHeader,
  Sheet,
  Skeleton,
  Text,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { formatDate, getRelativeDayName, toLocalDate } from '../../format';
import { useAnswerWord } from '../answers';
import type { Word } from '../lesson';
import { useWordHistory } from '../queries';
import { EntryHeading } from './EntryHeading';
import { StatusBadge } from './StatusBadge';
import { WordExample } from './WordExample';

interface WordHistoryProps {
  knownCount: number;
}

function formatSubtitle({ meaning, answeredAt }: Word): string {
  if (!answeredAt) return meaning;
  const date = toLocalDate(new Date(answeredAt));
  return `${meaning} · ${getRelativeDayName(date)?.toLowerCase() ?? formatDate(date)}`;
}

export function WordHistory({ knownCount }: WordHistoryProps) {
  const { t } = useTranslation();
  const query = useWordHistory();
  const answerWord = useAnswerWord();
  const [openWord, setOpenWord] = useState<Word | null>(null);
  const words = query.data?.pages.flatMap(page => page.results);
  const closeSheet = () => setOpenWord(null);

  return (
    <>
      <SectionHeader
        title={t('vocabulary.history.title')}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('vocabulary.history.knownCount', { count: knownCount })}
          </Text>
        }
      />
      {query.isPending && <Skeleton height={120} />}
      {words?.length === 0 && <Banner tone="neutral" message={t('vocabulary.history.empty')} />}
      {words && words.length > 0 && (
        <Card variant="list" testID="word-history">
          {words.map(word => (
            <ListRow
              key={word.id}
              title={word.word}
              subtitle={formatSubtitle(word)}
              trailing={<StatusBadge status={word.status} />}
              onPress={() => setOpenWord(word)}
            />
          ))}
        </Card>
      )}
      {(query.isLoadingError || query.isFetchNextPageError) && (
        <Banner
          tone="warning"
          message={getErrorMessage(query.error, t)}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('vocabulary.history.loadMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {openWord && (
        <Sheet
          visible
          title={t('vocabulary.title')}
          closeLabel={t('common.close')}
          onClose={closeSheet}
        >
          <EntryHeading entry={openWord} />
          <WordExample entry={openWord} />
          <Text variant="footnote" color="textMuted">
            {t('vocabulary.history.nextReview', { date: formatDate(openWord.dueOn) })}
          </Text>
          {openWord.status === 'known' && (
            <Button
              variant="secondary"
              label={t('vocabulary.markReview')}
              onPress={() => answerWord(openWord, false).then(closeSheet)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
