import type { BrowserContext } from '@playwright/test';

interface Fiber {
  memoizedProps: { adjustsFontSizeToFit?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * react-native-web has no system text size, so this multiplies the font size and line height of
 * each Text and TextInput, as a phone does.
 */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(systemScale => {
    // react-native-web drops the two props that limit scaling, so they are read from React's tree.
    function getScale(element: HTMLElement): number {
      const root = element.closest('[dir="auto"]') ?? element;
      const entry = Object.entries(root).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const { adjustsFontSizeToFit, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (adjustsFontSizeToFit) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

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
        const scale = getScale(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
