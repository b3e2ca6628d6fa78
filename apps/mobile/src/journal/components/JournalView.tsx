import { useFocusEffect } from '@react-navigation/native';
import { Button, EmptyState, radius, SectionHeader, size, Skeleton, spacing } from '@xomnho/design';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { LoadErrorState, OfflineBanner } from '../../feedback';
import { formatMonth, getLocalMonth, useToday, type LocalDate } from '../../format';
import { useIsDeliveryDelayed } from '../../records';
import { useIsOnline, useOutboxItems, useSession, useUser } from '../../session';
import { getTargetKey, type EditorTarget } from '../drafts';
import { applyAppend, type JournalEntry } from '../entries';
import { invalidateJournal, useJournalQuery } from '../queries';
import { appendOperation, queueAppend } from '../writes';
import { EntryCard } from './EntryCard';
import { JournalEditor } from './JournalEditor';
import { TodayCard } from './TodayCard';
import { UnsavedText } from './UnsavedText';

interface JournalViewProps {
  /** Opens the editor on today's entry. */
  isEditorOpen: boolean;
  onEditorClose: () => void;
}

/** The server's entries with the queued appends applied, and the dates of those appends. */
function useEntriesWithAppends(storedEntries: JournalEntry[] | undefined) {
  const items = useOutboxItems(appendOperation);
  return useMemo(() => {
    const appends = items.filter(item => item.status === 'queued').map(item => item.payload);
    return {
      entries: appends.reduce(applyAppend, storedEntries ?? []),
      queuedDates: new Set(appends.map(append => append.date)),
    };
  }, [items, storedEntries]);
}

export function JournalView({ isEditorOpen, onEditorClose }: JournalViewProps) {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const isDelayed = useIsDeliveryDelayed();
  const assistantKey = useUser().assistantKeys[0] ?? 'money';
  const query = useJournalQuery();
  const { entries, queuedDates } = useEntriesWithAppends(query.data);
  const [target, setTarget] = useState<EditorTarget | null>(null);
  // Kept in state, so that an open editor stays on its date at midnight.
  if (isEditorOpen && !target) setTarget({ date: today });

  // The chat may have appended through the server, which does not notify the sending device.
  useFocusEffect(useCallback(() => void invalidateJournal(session.queryClient), [session]));

  const otherEntries = entries.filter(entry => entry.date !== today);
  const findEntry = (date: LocalDate) => entries.find(entry => entry.date === date);

  function closeEditor(): void {
    onEditorClose();
    setTarget(null);
  }

  function renderMonthHeader(month: string) {
    const isComplete = !query.hasNextPage || !entries.at(-1)?.date.startsWith(month);
    const count = entries.filter(entry => entry.date.startsWith(month)).length;
    return (
      <SectionHeader
        title={formatMonth(month)}
        trailing={isComplete ? t('journal.entryCount', { count }) : undefined}
      />
    );
  }

  function renderEntry({ index, item }: ListRenderItemInfo<JournalEntry>) {
    const month = getLocalMonth(item.date);
    return (
      <View style={styles.stack}>
        {!otherEntries[index - 1]?.date.startsWith(month) && renderMonthHeader(month)}
        <EntryCard
          entry={item}
          isWaiting={isDelayed && queuedDates.has(item.date)}
          onPress={() => setTarget({ date: item.date })}
        />
      </View>
    );
  }

  function renderEmptyContent() {
    if (query.isLoadingError) return <LoadErrorState assistantKey={assistantKey} query={query} />;
    if (query.isPending) return <Skeleton height={96} radius={radius.lg} />;
    return (
      <EmptyState
        assistantKey={assistantKey}
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
      />
    );
  }

  return (
    <>
      <FlatList
        testID="journal-list"
        data={otherEntries}
        keyExtractor={entry => entry.date}
        renderItem={renderEntry}
        contentContainerStyle={[styles.content, styles.stack]}
        ListHeaderComponent={
          <View style={styles.stack}>
            {!isOnline && <OfflineBanner message={t('journal.offlineMessage')} />}
            {!target && <UnsavedText onOpen={setTarget} />}
            <TodayCard
              entry={findEntry(today)}
              isWaiting={isDelayed && queuedDates.has(today)}
              onMoodChange={mood => void queueAppend(session, today, { mood, text: '' })}
              onWrite={() => setTarget({ date: today })}
            />
          </View>
        }
        ListEmptyComponent={renderEmptyContent()}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="link"
              label={t('journal.loadMore')}
              loading={query.isFetching}
              onPress={() => void query.fetchNextPage()}
            />
          ) : null
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isError) {
            void query.fetchNextPage({ cancelRefetch: false });
          }
        }}
      />
      {target && (
        <JournalEditor
          key={getTargetKey(target)}
          target={target}
          entry={findEntry(target.date)}
          hasQueuedAppends={queuedDates.has(target.date)}
          onTargetChange={setTarget}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: spacing[5],
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
  },
  stack: { gap: spacing[3] },
});
