import type { BrowserContext } from '@playwright/test';

/**
 * react-native-web has no system text size, so this multiplies the font size and line height of
 * each Text and TextInput, as a phone does. It ignores `maxFontSizeMultiplier`.
 */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(scale => {
    const scaledElements = new WeakSet<HTMLElement>();
    new MutationObserver(() => {
      const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
      // All sizes are read before any is written, or nested text would be scaled twice.
      const measurements = [...elements]
        .filter(element => !scaledElements.has(element))
        .map(element => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });
      for (const { element, fontSize, lineHeight } of measurements) {
        scaledElements.add(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
