import { captureScreen, expect, sendMessage, signIn, t, test } from '../support';

test('vocabulary', async ({ page }) => {
  await signIn(page, { assistantKeys: ['english'] });
  await sendMessage(page, 'hóa đơn tiếng Anh là gì');
  await expect(page.getByTestId('vocabulary-attachment')).toHaveCount(1);
  await captureScreen(page, 'vocabulary-lookup');
  await sendMessage(page, 'hôm nay học từ gì');
  await page.getByRole('button', { name: t('vocabulary.openLesson') }).click();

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
});
