import type { Page } from '@playwright/test';

import { captureScreen, expect, signIn, t, test } from '../support';

/** Replaces the browser's recognizer with one that reports `error`, or else `transcript`. */
async function stubRecognition(page: Page, outcome: { error?: string; transcript?: string }) {
  await page.evaluate(({ error, transcript }) => {
    class StubRecognition {
      declare onerror: (event: unknown) => void;
      declare onresult: (event: unknown) => void;

      start() {
        if (error) this.onerror({ error });
        else this.onresult({ results: [[{ transcript }]] });
      }

      abort() {
        // The stub holds no microphone.
      }
    }
    Object.assign(globalThis, { webkitSpeechRecognition: StubRecognition });
  }, outcome);
}

test('voice', async ({ page }) => {
  await signIn(page, { assistantKeys: ['money', 'nutrition', 'info'] });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  for (const [name, outcome, buttonLabel] of [
    ['voice-denied', { error: 'not-allowed' }, t('common.cancel')],
    ['voice-no-speech', { error: 'no-speech' }, t('common.cancel')],
    ['voice-unavailable', { error: 'service-not-allowed' }, t('voice.typeInstead')],
  ] as const) {
    await stubRecognition(page, outcome);
    await page.getByTestId('composer-voice').click();
    await captureScreen(page, name);
    await page.getByRole('button', { name: buttonLabel }).click();
  }

  await stubRecognition(page, { transcript: 'trưa ăn bún chả năm mươi' });
  await page.getByTestId('composer-voice').click();
  await captureScreen(page, 'voice');
});
