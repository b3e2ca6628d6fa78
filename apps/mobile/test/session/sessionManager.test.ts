import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

const draft = { key: 'draft', defaultValue: '' };

test('cached data is available after a relaunch', async () => {
  const { services } = createTestServices();
  const first = await launchSession(services);
  first.session.queryClient.setQueryData(['notes'], ['phở']);

  const { session } = await launchSession(services);

  expect(session.queryClient.getQueryData(['notes'])).toEqual(['phở']);
});

test('a paged list reopens with its first page only', async () => {
  const { services } = createTestServices();
  const first = await launchSession(services);
  first.session.queryClient.setQueryData(['notes'], { pages: [1, 2], pageParams: [null, 'a'] });

  const { session } = await launchSession(services);

  expect(session.queryClient.getQueryData(['notes'])).toEqual({ pages: [1], pageParams: [null] });
});

test('a stored value survives a relaunch', async () => {
  const { services } = createTestServices();
  await (await launchSession(services)).session.values.set(draft, 'cà phê');

  const { session } = await launchSession(services);

  expect(session.values.get(draft)).toBe('cà phê');
});

test('sign-out leaves no row of the user in any table', async () => {
  const { services } = createTestServices();
  const { manager, session } = await launchSession(services);
  session.queryClient.setQueryData(['notes'], ['phở']);
  await session.values.set(draft, 'cà phê');
  await session.outbox.enqueue({ type: 'note', send: () => Promise.resolve() }, null);

  await manager.signOut();

  const tables = await services.database.execute<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'"
  );
  const rows = await Promise.all(
    tables.map(({ name }) => services.database.execute(`SELECT * FROM ${name}`))
  );
  expect(rows).toEqual([[], [], []]);
});

test('sign-out clears the token store', async () => {
  const { services } = createTestServices();
  const { manager } = await launchSession(services);

  await manager.signOut();

  expect(services.tokenStore.tokens).toBeNull();
});

test('sign-out completes when the database fails', async () => {
  const { services } = createTestServices();
  const { manager } = await launchSession(services);
  jest.spyOn(services.database, 'executeTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

  await manager.signOut();

  expect([manager.getSession(), services.tokenStore.tokens]).toEqual([null, null]);
});

test("sign-out erases one feature's files when another feature fails", async () => {
  const { services } = createTestServices();
  const eraseUserFiles = jest.fn().mockResolvedValue(undefined);
  const { manager } = await launchSession(services, [
    { eraseDeviceData: () => Promise.reject(new Error('Cancellation failed')) },
    { eraseUserFiles },
  ]);

  await manager.signOut();

  expect(eraseUserFiles).toHaveBeenCalledWith(services, 'user-1');
});

test('an unreadable query cache does not prevent the launch', async () => {
  const { services } = createTestServices();
  const first = await launchSession(services);
  await first.session.values.set(draft, 'cà phê');
  await services.database.execute("INSERT INTO cached_queries VALUES ('user-1', 'hash', '{', 1)");

  const { session } = await launchSession(services);

  expect(session.values.get(draft)).toBe('cà phê');
});
