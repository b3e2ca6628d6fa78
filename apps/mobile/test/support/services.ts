import { randomUUID } from 'node:crypto';

import type { User } from '../../src/api';
import type { Services } from '../../src/native';
import { createMemoryDatabase, FakeNetworkMonitor, FakeTokenStore } from './fakeDevice';
import { FakeServer } from './FakeServer';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'lan@example.test',
    displayName: '',
    locale: 'vi',
    timeZone: 'Asia/Saigon',
    tier: 'free',
    premiumUntil: null,
    billingAccountId: '7a0c5c1e-51a4-4a0e-9a54-0c2f6f1d2b10',
    createdAt: '2027-01-01T00:00:00Z',
    assistantKeys: ['money'],
    ...overrides,
  };
}

/** Services of a device on which `user` is signed in, and the fake server that they call. */
export function createTestServices(user = buildUser()) {
  const server = new FakeServer();
  server.setResponse('GET /me', user);
  const services = {
    apiUrl: 'http://api.example.test',
    database: createMemoryDatabase(),
    fetch: server.fetch,
    generateId: () => randomUUID(),
    networkMonitor: new FakeNetworkMonitor(),
    tokenStore: new FakeTokenStore({
      userId: user.id,
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
    }),
    DateTimePicker: () => null,
    Gradient: () => null,
  } satisfies Services;
  return { server, services };
}
