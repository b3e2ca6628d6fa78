import type { BrowserContext } from '@playwright/test';

interface ScalingProps {
  adjustsFontSizeToFit?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/**
 * react-native-web has no system text size, so this multiplies the font size and line height of
 * each Text and TextInput, and then shrinks `adjustsFontSizeToFit` text to its width, as a phone does.
 */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(systemScale => {
    // react-native-web drops these props, so they are read from React's tree.
    function getScalingProps(element: HTMLElement): ScalingProps {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
      }
      return {};
    }

    function scaleText(root: HTMLElement, scale: number, property: 'fontSize' | 'lineHeight') {
      const elements = [root, ...root.querySelectorAll('span')];
      // All sizes are read before any is written, or nested text would be scaled twice.
      const sizes = elements.map(element => getComputedStyle(element)[property]);
      elements.forEach((element, index) => {
        element.style[property] = `calc(${sizes[index]} * ${scale})`;
      });
    }

    const scaledRoots = new WeakSet<HTMLElement>();
    new MutationObserver(() => {
      const roots = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')];
      for (const root of roots.filter(element => !scaledRoots.has(element))) {
        scaledRoots.add(root);
        const scale = Math.min(
          systemScale,
          getScalingProps(root).maxFontSizeMultiplier ?? Infinity
        );
        scaleText(root, scale, 'fontSize');
        scaleText(root, scale, 'lineHeight');
      }
      for (const root of roots.filter(element => getScalingProps(element).adjustsFontSizeToFit)) {
        if (root.clientWidth > 0 && root.scrollWidth > root.clientWidth) {
          // clientWidth and scrollWidth are rounded to whole pixels.
          scaleText(root, (root.clientWidth - 1) / root.scrollWidth, 'fontSize');
        }
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
