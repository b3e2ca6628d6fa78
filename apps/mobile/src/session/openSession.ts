import { focusManager, onlineManager } from '@tanstack/react-query';

import { createApiClient, Credentials, readResponse, type ApiClient, type ApiError } from '../api';
import { getLocale } from '../i18n';
import type { Services, StoredTokens } from '../native';
import {
  Outbox,
  OutboxTable,
  persistQueries,
  restoreQueries,
  ValueStore,
  type OutboxContext,
} from '../storage';
import type { Feature } from './feature';
import { createQueryClient } from './queryClient';

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
export interface Session extends OutboxContext {
  userId: string;
  outbox: Outbox;
  close: () => void;
}

interface SessionOptions {
  anonymousApi: ApiClient;
  features: Feature[];
  services: Services;
  tokens: StoredTokens;
  onExpired: (error: ApiError) => void;
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const { anonymousApi, features, onExpired, services, tokens } = options;
  const { database, tokenStore } = services;
  const { userId } = tokens;

  const credentials = new Credentials({
    onExpired,
    requestTokens: refreshToken =>
      readResponse(anonymousApi.POST('/auth/refresh', { body: { refreshToken } })),
    tokens,
    tokenStore,
  });
  const api = createApiClient({ ...services, credentials, getLocale });
  const queryClient = createQueryClient();
  // The server holds the same data, so a full disk or an unreadable row must not stop the launch.
  await restoreQueries(database, userId, queryClient).catch(() => undefined);
  const values = await ValueStore.open(database, userId);
  const context = { api, credentials, queryClient, services, values };
  const outbox = await Outbox.open({
    context,
    operations: features.flatMap(feature => feature.outboxOperations ?? []),
    table: new OutboxTable(database, userId),
  });

  function drainOutboxIf(condition: boolean): void {
    if (condition) void outbox.drain();
  }
  const subscriptions = [
    persistQueries(database, userId, queryClient),
    onlineManager.subscribe(drainOutboxIf),
    focusManager.subscribe(drainOutboxIf),
  ];
  void outbox.drain();

  function close(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    credentials.close();
    outbox.close();
    values.close();
  }
  return { ...context, close, outbox, userId };
}
