import { expect, goOffline, goOnline, sendMessage, signIn, t, test } from './support';
import { openAssistantScreen } from './support/assistants';

test('a lesson survives a reload and a lost connection', async ({ page }) => {
  await signIn(page, { assistantKeys: ['english'] });
  await openAssistantScreen(page, 'english');
  const card = page.getByTestId('word-card');
  const answerWord = async (word: string, label: string) => {
    await expect(card.getByRole('heading')).toHaveText(word);
    await card.getByRole('button', { name: label }).click();
  };

  await answerWord('borrow', t('vocabulary.markKnown'));
  await answerWord('breakfast', t('vocabulary.markReview'));
  await expect(page.getByText('Xong 2/5 từ')).toBeVisible();
  await page.reload();
  await openAssistantScreen(page, 'english');
  await answerWord('market', t('vocabulary.markKnown'));
  await goOffline(page);
  await answerWord('neighbour', t('vocabulary.markKnown'));
  await answerWord('umbrella', t('vocabulary.markKnown'));
  await expect(page.getByText(t('vocabulary.done.title'))).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Đã thuộc 4 từ')).toBeVisible();
  await expect(page.getByText('1 ngày liền')).toBeVisible();
  await expect(page.getByTestId('word-history').getByRole('button')).toHaveCount(5);
});

test("today's words in chat open the lesson, where the level can change", async ({ page }) => {
  await signIn(page, { assistantKeys: ['english'] });

  await sendMessage(page, 'hôm nay học từ gì');
  await expect(page.getByTestId('vocabulary-attachment')).toContainText('umbrella');
  await page.getByRole('button', { name: t('vocabulary.openLesson') }).click();
  await page.getByRole('button', { name: t('vocabulary.level.beginner.name') }).click();
  await page.getByText(t('vocabulary.level.intermediate.name')).click();

  await expect(page.getByTestId('word-card').getByRole('heading')).toHaveText('blossom');
});

test('an answer scrolls back to the next word when the card exceeds the screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 300 });
  await signIn(page, { assistantKeys: ['english'] });
  await openAssistantScreen(page, 'english');
  const card = page.getByTestId('word-card');

  await card.getByRole('button', { name: t('vocabulary.markKnown') }).click();

  await expect(card.getByRole('heading', { name: 'breakfast' })).toBeInViewport();
});
