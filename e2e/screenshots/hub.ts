import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createAccount,
  expect,
  openApp,
  openTab,
  requireData,
  t,
  test,
} from '../support';

test('assistants tab', async ({ page }) => {
  const account = await createAccount({ assistantKeys: ['money', 'nutrition', 'info'] });
  const body = { id: randomUUID(), text: 'lương 15 triệu', sentAt: new Date().toISOString() };
  await requireData(account.api.POST('/messages', { body }));
  await requireData(account.api.POST('/card-draws', { body: { spread: 'tarot_one' } }));
  await openApp(page, account);
  await openTab(page, 'assistants');
  await expect(page.getByTestId('assistant-tile-money')).toContainText('15');
  await expect(page.getByTestId('assistant-tile-info')).toContainText('°');
  await captureScreen(page, 'assistants');

  await page.getByTestId('assistant-tile-leisure').click();
  await expect(page.getByText(t('leisure.suggestions'))).toBeVisible();
  await captureScreen(page, 'assistants-leisure');
});
