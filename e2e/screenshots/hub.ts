import { captureScreen, expect, openApp, openTab, requireData, t, test } from '../support';
import { createAccountWithTransactions } from '../support/transactions';

test('assistants tab', async ({ page }) => {
  const account = await createAccountWithTransactions([['in', 'salary', 15_000_000, 'Lương']]);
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
