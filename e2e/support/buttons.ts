import type { Page } from '@playwright/test';

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}
