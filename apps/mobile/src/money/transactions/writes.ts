import { ignoreNotFound, readResponse, type Schemas } from '../../api';
import type { Session } from '../../session';
import type { OutboxItem, OutboxOperation } from '../../storage';
import { invalidateTransactions } from './queries';

export type NewTransaction = Required<Schemas['TransactionRequest']>;
export type UnsentTransaction = OutboxItem<NewTransaction>;

export const createTransactionOperation: OutboxOperation<NewTransaction> = {
  type: 'transaction.create',
  async send(body, { api, queryClient }) {
    await readResponse(api.POST('/transactions', { body }));
    await invalidateTransactions(queryClient);
  },
};

export async function updateTransaction(
  { api, queryClient }: Session,
  id: string,
  body: Schemas['PatchedTransactionRequest']
): Promise<void> {
  await readResponse(api.PATCH('/transactions/{id}', { params: { path: { id } }, body }));
  await invalidateTransactions(queryClient);
}

export async function restoreTransaction({ api, queryClient }: Session, id: string): Promise<void> {
  await readResponse(api.POST('/transactions/{id}/restore', { params: { path: { id } } }));
  await invalidateTransactions(queryClient);
}

export async function deleteTransaction({ api, queryClient }: Session, id: string): Promise<void> {
  await ignoreNotFound(
    readResponse(api.DELETE('/transactions/{id}', { params: { path: { id } } }))
  );
  await invalidateTransactions(queryClient);
}
