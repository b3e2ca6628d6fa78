import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient, Credentials, ErrorBody } from '../api';
import type { Services } from '../native';
import type { ValueStore } from './valueStore';

export interface OutboxContext {
  api: ApiClient;
  credentials: Credentials;
  queryClient: QueryClient;
  services: Services;
  values: ValueStore;
}

/** A kind of write that survives a relaunch. `type` and `Payload` are a stored format. */
export interface OutboxOperation<Payload> {
  type: string;
  /** Sends the request and updates the query cache. It can run more than once for one item. */
  send(payload: Payload, context: OutboxContext): Promise<void>;
}

export interface OutboxItem<Payload = unknown> {
  id: string;
  type: string;
  payload: Payload;
  createdAt: string;
  status: 'queued' | 'failed';
  /** The server's refusal, when status is 'failed'. Null if the failure was in the app. */
  error: (ErrorBody & { status: number }) | null;
  internalErrorCount: number;
}
