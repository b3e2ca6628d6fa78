import type { Locator, Page } from '@playwright/test';

import { sendMessage, t } from '.';
import { getButton } from './assistants';

type Flower = 'daisy' | 'rose' | 'tulip';

export async function openFlowerShop(page: Page): Promise<void> {
  await sendMessage(page, t('flowerShop.suggestedSentence'));
  await getButton(page, t('flowerShop.open')).click();
}

export function getFlowerButton(page: Page, flower: Flower): Locator {
  return page.getByRole('button', { name: `${t(`flowerShop.flowers.${flower}`)}, ` });
}

export async function addStems(page: Page, stems: Flower[]): Promise<void> {
  for (const flower of stems) await getFlowerButton(page, flower).click();
}

export async function sellStems(page: Page, stems: Flower[]): Promise<void> {
  await addStems(page, stems);
  await page.getByRole('button', { name: /^(Bán lấy|Sell for)/ }).click();
}
