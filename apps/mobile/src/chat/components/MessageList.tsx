import { Button, createThemedStyles, IconButton, useTheme } from '@xomnho/design';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  ScrollView,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { LoadErrorState } from '../../feedback';
import { usePendingPhotos } from '../../photos';
import { useIsDeliveryDelayed, useMessagesQuery } from '../../records';
import { useSession, useUser } from '../../session';
import { rerouteOperation, sendMessageOperation } from '../operations';
import { listExtensionValues } from '../registry';
import { buildTimeline, findLastReply, type TimelineEntry } from '../timeline';
import { useReplyArrival } from '../useReplyArrival';
import { ChatSkeleton } from './ChatSkeleton';
import { EmptyChat } from './EmptyChat';
import { TimelineRow } from './TimelineRow';
import { TypingIndicator } from './TypingIndicator';

const JUMP_BUTTON_OFFSET = 400;
const OPERATION_TYPES_WITH_REPLY = [rerouteOperation.type, sendMessageOperation.type];

const pendingMessageViews = listExtensionValues('PendingMessages');

export interface MessageListHandle {
  scrollToLatest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  onCardArrival: () => void;
  onEdit: (text: string) => void;
  onSend: (text: string) => Promise<void>;
}

export function MessageList({ onCardArrival, onEdit, onSend, ref }: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { outbox } = useSession();
  const { assistantKeys } = useUser();
  const query = useMessagesQuery();
  const outboxItems = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  const isDelayed = useIsDeliveryDelayed();
  const newestPhotoId = usePendingPhotos().at(-1)?.id;
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const [isScrolledAway, setIsScrolledAway] = useState(false);

  const timeline = useMemo(
    () => buildTimeline(query.data ?? [], outboxItems),
    [outboxItems, query.data]
  );
  const lastReply = findLastReply(timeline);
  const speakerKey =
    assistantKeys.find(key => key === lastReply?.assistantKey) ?? assistantKeys[0] ?? 'money';
  const isAwaitingReply =
    !isDelayed &&
    outboxItems.some(
      item => item.status === 'queued' && OPERATION_TYPES_WITH_REPLY.includes(item.type)
    );
  useReplyArrival({ isHistoryLoaded: !query.isPending, lastReply, onCardArrival });

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }
  useImperativeHandle(ref, () => ({ scrollToLatest }));
  useEffect(() => {
    if (newestPhotoId) scrollToLatest();
  }, [newestPhotoId]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineEntry>) => <TimelineRow {...item} onEdit={onEdit} />,
    [onEdit]
  );

  const pendingMessages = pendingMessageViews.map((PendingMessages, index) => (
    <PendingMessages key={index} />
  ));

  if (timeline.length === 0 && !newestPhotoId) {
    return (
      <View style={styles.fill}>
        {query.data && <EmptyChat onSend={onSend} />}
        {query.isPending && <ChatSkeleton assistantKey={speakerKey} />}
        {query.isLoadingError && (
          <ScrollView contentContainerStyle={styles.errorContent}>
            <LoadErrorState assistantKey={speakerKey} title={t('chat.loadFailed')} query={query} />
          </ScrollView>
        )}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        contentContainerStyle={styles.content}
        data={timeline}
        keyboardShouldPersistTaps="handled"
        keyExtractor={entry => entry.id}
        renderItem={renderItem}
        scrollEventThrottle={100}
        testID="message-list"
        windowSize={9}
        ListHeaderComponent={
          <View>
            {pendingMessages}
            {isAwaitingReply && <TypingIndicator assistantKey={speakerKey} />}
          </View>
        }
        ListFooterComponent={
          <View>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.textSubtle} />
            )}
            {query.isFetchNextPageError && !query.isFetching && (
              <Button
                variant="link"
                label={t('chat.loadOlder')}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </View>
        }
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetchNextPageError) {
            void query.fetchNextPage({ cancelRefetch: false });
          }
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledAway(nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
      />
      {isScrolledAway && (
        <View style={styles.jumpButton}>
          <IconButton icon={ArrowDown} label={t('chat.jumpToLatest')} onPress={scrollToLatest} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, size, spacing }) => ({
  content: { paddingHorizontal: size.screenPadding, paddingVertical: spacing[3] },
  errorContent: { flexGrow: 1, paddingHorizontal: size.screenPadding },
  fill: { flex: 1 },
  jumpButton: {
    alignSelf: 'center',
    borderColor: colors.border,
    borderRadius: radius.full,
    borderWidth: 1,
    boxShadow: shadows.md.boxShadow,
    bottom: spacing[2],
    position: 'absolute',
  },
}));
