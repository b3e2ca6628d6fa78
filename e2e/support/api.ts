import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '../../apps/mobile/src/api/schema';
import { API_URL } from './addresses';

export const TEST_CODE = '000000';

export type ApiClient = Client<paths>;
export type AssistantKey = components['schemas']['AssistantKey'];

export interface Account {
  email: string;
  tokens: { userId: string; accessToken: string; refreshToken: string };
  /** Sends requests as this account. */
  api: ApiClient;
}

export interface AccountOptions {
  /** Defaults to a unique address. */
  email?: string;
  /** Defaults to the money assistant. An empty list leaves a new account on the picker. */
  assistantKeys?: AssistantKey[];
}

export function buildUniqueEmail(): string {
  return `lan.${randomUUID().slice(0, 8)}@example.test`;
}

/** Returns the body of a successful response, and throws on any other. */
export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Signs in through the API alone, which creates the account on first use. */
export async function createAccount({
  email = buildUniqueEmail(),
  assistantKeys = ['money'],
}: AccountOptions = {}): Promise<Account> {
  const anonymousApi = createClient<paths>({ baseUrl: API_URL });
  await requireData(anonymousApi.POST('/auth/code', { body: { email } }));
  const { accessToken, refreshToken, user } = await requireData(
    anonymousApi.POST('/auth/verify', { body: { email, code: TEST_CODE } })
  );
  const api = createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  if (assistantKeys.length > 0) {
    await requireData(api.PUT('/me/assistants', { body: { assistantKeys } }));
  }
  return { email, tokens: { userId: user.id, accessToken, refreshToken }, api };
}
