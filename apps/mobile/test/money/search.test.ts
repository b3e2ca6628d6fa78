import { moneyFeature } from '../../src/money';
import { exportTransactions } from '../../src/money/search/exportTransactions';
import { selectDirection } from '../../src/money/search/filters';
import { FakeFileSharer } from '../support/FakeFileSharer';
import { buildErrorResponse } from '../support/FakeServer';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

async function launchWithExportResponse(response: Response) {
  const { server, services } = createTestServices();
  const fileSharer = new FakeFileSharer();
  server.setHandler('GET /transactions/export', () => response);
  const { manager, session } = await launchSession({ ...services, fileSharer }, [moneyFeature]);
  return { fileSharer, manager, server, session };
}

test('a direction keeps a category that it offers', () => {
  expect(selectDirection({ category: 'gifts' }, 'in').category).toBe('gifts');
});

test('a direction drops a category that it does not offer', () => {
  expect(selectDirection({ category: 'food' }, 'in').category).toBeUndefined();
});

test('the export request has the filters', async () => {
  const { server, session } = await launchWithExportResponse(new Response('a'));

  await exportTransactions(session, { search: 'pho', direction: 'out' });

  const [request] = server.listRequests('GET /transactions/export');
  expect(request?.query.toString()).toBe('search=pho&direction=out');
});

test('a failed export shares no file', async () => {
  const { fileSharer, session } = await launchWithExportResponse(
    buildErrorResponse(500, 'server_error')
  );

  await expect(exportTransactions(session, {})).rejects.toMatchObject({ status: 500 });

  expect(fileSharer.sharedFiles).toEqual([]);
});

test('sign-out deletes the exported file', async () => {
  const { fileSharer, manager, session } = await launchWithExportResponse(new Response('a'));
  await exportTransactions(session, {});
  expect(fileSharer.sharedFiles).toHaveLength(1);

  await manager.signOut();

  expect(fileSharer.sharedFiles).toEqual([]);
});
