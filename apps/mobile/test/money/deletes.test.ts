import { deleteDebt, deleteRepayment } from '../../src/money/debts/queries';
import { deleteSplit } from '../../src/money/splits/queries';
import { deleteTransaction } from '../../src/money/transactions/writes';
import { buildErrorResponse } from '../support/FakeServer';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';

test.each([
  ['transactions', deleteTransaction],
  ['debts', deleteDebt],
  ['debt-repayments', deleteRepayment],
  ['splits', deleteSplit],
])('a delete in /%s succeeds when the row is already deleted', async (resource, deleteRow) => {
  const { server, services } = createTestServices();
  server.setHandler(`DELETE /${resource}/1`, () => buildErrorResponse(404, 'not_found'));
  const { session } = await launchSession(services);

  await deleteRow(session, '1');

  expect(server.listRequests(`DELETE /${resource}/1`)).toHaveLength(1);
});
