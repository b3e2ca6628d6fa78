import { randomUUID } from 'node:crypto';

import type { User } from '../../src/api';
import type { Services } from '../../src/native';
import { createTestBilling } from './billing';
import { createMemoryDatabase, FakeNetworkMonitor, FakeTokenStore } from './fakeDevice';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotoDevice } from './FakePhotoDevice';
import { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';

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
  const sockets: FakeSocket[] = [];
  const services = {
    apiUrl: 'http://api.example.test',
    billing: createTestBilling(),
    database: createMemoryDatabase(),
    fetch: server.fetch,
    fileSharer: new FakeFileSharer(),
    generateId: () => randomUUID(),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    openSocket: url => {
      const socket = new FakeSocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    photoDevice: new FakePhotoDevice(),
    speechRecognizer: new FakeSpeechRecognizer(),
    tokenStore: new FakeTokenStore({
      userId: user.id,
      accessToken: 'access-1',
      refreshToken: 'refresh-1',
    }),
    DateTimePicker: () => null,
    Gradient: () => null,
  } satisfies Services;
  return { server, services, sockets };
}
