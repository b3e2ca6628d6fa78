import { themes, type ColorRole } from '../src';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'selectedSegment'],
  ['textMuted', 'background'],
  ['textMuted', 'surfaceMuted'],
  ['textSubtle', 'background'],
  ['textSubtle', 'surface'],
  ['textSubtle', 'surfaceStrong'],
  ['accentText', 'background'],
  ['onAccent', 'accent'],
  ['onPremium', 'premium'],
  ['onUserBubble', 'userBubble'],
  ['onInverse', 'inverse'],
];

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('the contrast formula gives the WCAG value for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, tones }) => {
  test.each(TEXT_PAIRS)('%s is legible on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST
    );
  });

  test.each(Object.entries(tones))('%s strong is legible on its surface', (_name, tone) => {
    expect(getContrast(tone.strong, tone.surface)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(tones))('onFill is legible on the %s fill', (_name, tone) => {
    expect(getContrast(colors.onFill, tone.fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
