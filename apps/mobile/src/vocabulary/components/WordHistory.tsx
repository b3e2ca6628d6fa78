import {
  Banner,
  Button,
  Card,
  ListRow,
  radius,
  SectionHeader,
  Skeleton,
  useIsLargeText,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api';
import { formatDate, getRelativeDayName, toLocalDate } from '../../format';
import type { Word } from '../lesson';
import { useWordHistory } from '../queries';
import { StatusBadge } from './StatusBadge';
import { WordSheet } from './WordSheet';

function formatSubtitle({ meaning, answeredAt }: Word): string {
  if (!answeredAt) return meaning;
  const date = toLocalDate(new Date(answeredAt));
  return `${meaning} · ${getRelativeDayName(date)?.toLowerCase() ?? formatDate(date)}`;
}

function WordRow({ word, onPress }: { word: Word; onPress: () => void }) {
  const isStacked = useIsLargeText();
  const badge = <StatusBadge status={word.status} />;
  return (
    <ListRow
      title={word.word}
      subtitle={formatSubtitle(word)}
      trailing={!isStacked && badge}
      onPress={onPress}
    >
      {isStacked && <View style={styles.stackedBadge}>{badge}</View>}
    </ListRow>
  );
}

export function WordHistory({ knownCount }: { knownCount: number }) {
  const { t } = useTranslation();
  const query = useWordHistory();
  const [selectedWord, setSelectedWord] = useState<Word>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const words = query.data;
  const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };

  function selectWord(word: Word) {
    setSelectedWord(word);
    setIsSheetVisible(true);
  }

  return (
    <>
      <SectionHeader
        title={t('vocabulary.history.title')}
        trailing={knownCount > 0 && t('vocabulary.history.knownCount', { count: knownCount })}
      />
      {query.isPending && <Skeleton height={120} radius={radius.lg} />}
      {words?.length === 0 && (
        <Banner
          tone="english"
          character={{ assistantKey: 'english' }}
          message={t('vocabulary.history.empty')}
        />
      )}
      {words && words.length > 0 && (
        <Card variant="list" testID="word-history">
          {words.map(word => (
            <WordRow key={word.id} word={word} onPress={() => selectWord(word)} />
          ))}
        </Card>
      )}
      {(query.isLoadingError || query.isFetchNextPageError) && (
        <Banner
          tone="warning"
          message={getErrorMessage(query.error, t)}
          action={query.isLoadingError ? retryAction : undefined}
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
      {selectedWord && (
        <WordSheet
          word={selectedWord}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stackedBadge: { alignItems: 'flex-start' } });
