import { act, render } from '@testing-library/react-native';

import { flowerShopFeature } from '../../src/flowerShop';
import { GameUploadEffects } from '../../src/flowerShop/GameUploadEffects';
import { NEW_GAME } from '../../src/flowerShop/rules/state';
import { gameValue, mergeServerSave } from '../../src/flowerShop/saves';
import { SessionContext } from '../../src/session';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

async function openSession() {
  const { session } = await launchSession(createTestServices().services, [flowerShopFeature]);
  return session;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['fewer', 9, 120],
  ['more', 11, 500],
])('a server save with %s moves (%i) leaves %i coins', async (_name, moveCount, expectedCoins) => {
  const { values } = await openSession();
  await values.set(gameValue, { ...NEW_GAME, moveCount: 10 });

  await mergeServerSave(values, {
    coins: 500,
    inventory: NEW_GAME.inventory,
    level: 1,
    moveCount,
    progress: '{}',
    updatedAt: '2027-01-10T12:00:00Z',
  });

  expect(values.get(gameValue).coins).toBe(expectedCoins);
});

test('a minute of offline moves queues one upload', async () => {
  const session = await openSession();
  jest.useFakeTimers();
  render(
    <SessionContext value={session}>
      <GameUploadEffects />
    </SessionContext>
  );

  for (let moveCount = 1; moveCount <= 30; moveCount += 1) {
    await act(() => session.values.set(gameValue, { ...NEW_GAME, moveCount }));
    await act(() => jest.advanceTimersByTimeAsync(2_000));
  }

  expect(session.outbox.getItems()).toHaveLength(1);
});
