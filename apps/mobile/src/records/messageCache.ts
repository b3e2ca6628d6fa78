import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readResponse, type Schemas } from '../api';
import { useSession } from '../session';
import type { OutboxContext } from '../storage';
import { pruneRecordEdits } from './recordEdits';
import type { Message } from './types';

export const MESSAGES_QUERY_KEY = ['messages'];

type MessagePages = InfiniteData<Schemas['PaginatedMessageList'], string | undefined>;

/** The part of a response that changes the history. */
export interface MessageChanges {
  message?: Message;
  replies?: Message[];
  updatedMessages?: Message[];
}

const EMPTY_PAGES: MessagePages = { pages: [{ next: null, results: [] }], pageParams: [undefined] };

function flattenPages({ pages }: MessagePages): Message[] {
  return pages.flatMap(page => page.results);
}

/** The history, newest first. */
export function useMessagesQuery(): UseInfiniteQueryResult<Message[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: MESSAGES_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      readResponse(api.GET('/messages', { params: { query: { cursor: pageParam } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    select: flattenPages,
    // Sharing by index would copy every message when one is added, and render every row again.
    structuralSharing: false,
  });
}

/** The loaded history, newest first. */
export function getCachedMessages(queryClient: QueryClient): Message[] {
  return flattenPages(queryClient.getQueryData<MessagePages>(MESSAGES_QUERY_KEY) ?? EMPTY_PAGES);
}

function applyChanges(data: MessagePages, added: Message[], updated: Message[]): MessagePages {
  const messagesById = new Map([...added, ...updated].map(message => [message.id, message]));
  const cachedIds = new Set(flattenPages(data).map(message => message.id));
  const newMessages = added.filter(message => !cachedIds.has(message.id));
  const pages = data.pages.map((page, index) => ({
    ...page,
    results: [...(index === 0 ? newMessages : []), ...page.results]
      .map(message => messagesById.get(message.id) ?? message)
      .sort((first, second) => second.sequence - first.sequence),
  }));
  return { ...data, pages };
}

/** Writes a response into the history. Merging the same response again changes nothing. */
export async function mergeMessages(
  { queryClient, values }: Pick<OutboxContext, 'queryClient' | 'values'>,
  { message, replies = [], updatedMessages = [] }: MessageChanges
): Promise<void> {
  const filter = { queryKey: MESSAGES_QUERY_KEY };
  const state = queryClient.getQueryState(MESSAGES_QUERY_KEY);
  const needsRefetch = !state?.data || state.isInvalidated || state.fetchStatus === 'fetching';
  // A fetch that started before this write would overwrite it with older data.
  await queryClient.cancelQueries(filter);
  queryClient.setQueryData<MessagePages>(MESSAGES_QUERY_KEY, (data = EMPTY_PAGES) =>
    applyChanges(data, message ? [message, ...replies] : replies, updatedMessages)
  );
  if (needsRefetch) void queryClient.invalidateQueries(filter);
  await pruneRecordEdits(values, updatedMessages);
}
