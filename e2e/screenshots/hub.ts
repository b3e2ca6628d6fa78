import { captureScreen, openTab, signIn, test } from '../support';

test('assistants tab', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await openTab(page, 'assistants');
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'assistants');
});
