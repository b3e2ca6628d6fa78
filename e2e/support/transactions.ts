import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '../../apps/mobile/src/api/types';
import { getToday } from '../../apps/mobile/src/format/localDate';
import { createAccount, requireData, type Account } from './api';
import { openTab } from './app';

export type TransactionRow = [
  direction: Schemas['TransactionDirection'],
  category: Schemas['Category'],
  amount: number,
  note: string,
  occurredOn?: string,
];

export async function createAccountWithTransactions(rows: TransactionRow[]): Promise<Account> {
  const account = await createAccount();
  for (const [direction, category, amount, note, occurredOn = getToday()] of rows) {
    const body = { id: randomUUID(), direction, category, amount, note, occurredOn };
    await requireData(account.api.POST('/transactions', { body }));
  }
  return account;
}

export async function openSearch(page: Page): Promise<void> {
  await openTab(page, 'money');
  await page.getByTestId('open-transaction-search').click();
}
