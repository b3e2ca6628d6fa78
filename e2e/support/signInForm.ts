import type { Page } from '@playwright/test';

import { t } from './translation';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel(t('auth.emailLabel')).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByLabel(t('auth.codeLabel')).fill(code);
}
