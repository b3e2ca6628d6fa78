import type { Page } from '@playwright/test';

import { openTab } from './app';
import { t } from './translation';

export async function openCalendarSegment(
  page: Page,
  segment: 'journal' | 'reminders'
): Promise<void> {
  await openTab(page, 'calendar');
  await page.getByRole('tab', { name: t(`calendar.segments.${segment}`) }).click();
}
