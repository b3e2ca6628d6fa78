import type { Page } from '@playwright/test';

import {
  API_URL,
  captureScreen,
  expect,
  goOffline,
  goOnline,
  openTab,
  sendMessage,
  signIn,
  t,
  test,
} from '../support';
import { getButton, suspendRequests } from '../support/assistants';

test('vocabulary', async ({ page }) => {
  await signIn(page, { assistantKeys: ['english'] });
  await sendMessage(page, 'hóa đơn tiếng Anh là gì');
  await expect(page.getByTestId('vocabulary-attachment')).toHaveCount(1);
  await captureScreen(page, 'vocabulary-lookup');
  await sendMessage(page, 'hôm nay học từ gì');
  const openLessonButton = getButton(page, t('vocabulary.openLesson'));
  await expect(openLessonButton).toBeVisible();
  await captureScreen(page, 'vocabulary-chat');
  const resumeRequests = await suspendRequests(page, '/vocabulary/lesson');
  await openLessonButton.click();
  await captureScreen(page, 'vocabulary-loading');
  resumeRequests();

  await page.getByRole('button', { name: t('vocabulary.level.beginner.name') }).click();
  await captureScreen(page, 'vocabulary-level');
  await page.getByText(t('vocabulary.level.intermediate.name')).click();
  const card = page.getByTestId('word-card');
  for (const [index, word] of ['blossom', 'commute', 'errand', 'reunion', 'thrifty'].entries()) {
    await expect(card.getByRole('heading')).toHaveText(word);
    if (word === 'reunion') await captureScreen(page, 'vocabulary');
    const name = t(index === 1 ? 'vocabulary.markReview' : 'vocabulary.markKnown');
    await card.getByRole('button', { name }).click();
    await expect(page.getByTestId('word-history')).toContainText(word);
  }
  await captureScreen(page, 'vocabulary-done');

  await page.getByTestId('word-history').getByRole('button').first().click();
  await captureScreen(page, 'vocabulary-word');
});

// These states take days of study to reach, so the test rewrites the server's lesson.
async function replaceLessonWithLastReview(page: Page): Promise<void> {
  await page.route(`${API_URL}/vocabulary/lesson`, async route => {
    const response = await route.fetch();
    const { summary, words } = (await response.json()) as {
      summary: object;
      words: { status: string }[];
    };
    const reviews = words
      .slice(0, 1)
      .filter(word => word.status === 'new')
      .map(word => ({ ...word, status: 'review' }));
    const json = {
      summary: { ...summary, isLevelFinished: true, dueCount: reviews.length },
      words: [],
      reviews,
    };
    await route.fulfill({ response, json });
  });
}

test('vocabulary load error, review and finished level', async ({ page }) => {
  await signIn(page, { assistantKeys: ['english'] });
  await openTab(page, 'assistants');
  await goOffline(page);
  await page.getByTestId('assistant-tile-english').click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'vocabulary-error');

  await replaceLessonWithLastReview(page);
  await goOnline(page);
  const revealButton = page.getByRole('button', { name: t('vocabulary.reveal') });
  await expect(revealButton).toBeVisible();
  await captureScreen(page, 'vocabulary-review');

  await revealButton.click();
  await page.getByRole('button', { name: t('vocabulary.markKnown') }).click();
  await expect(page.getByText(t('vocabulary.finished.title'))).toBeVisible();
  await captureScreen(page, 'vocabulary-finished');
});
