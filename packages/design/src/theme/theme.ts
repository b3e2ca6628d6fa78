import { darkColors, lightColors, sceneColors, type ColorRole, type Colors } from './colors';
import { darkShadows, lightShadows, type Shadows } from './shadows';
import { motion, radius, size, spacing, typography } from './tokens';
import { darkTones, lightTones, type ToneName, type Tones } from './tones';

export type ColorScheme = 'light' | 'dark';

const sharedTokens = { motion, radius, scene: sceneColors, size, spacing, typography };

const sharedGradients = {
  premiumCard: ['#FFE9B5', '#FFD273'],
  weatherCard: ['#A9D7FA', '#D4EBFE'],
  cardTable: ['#3A2C68', '#6B4FA8'],
};

export type Theme = typeof sharedTokens & {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Tones;
  shadows: Shadows;
  gradients: typeof sharedGradients & { sky: string[]; premium: string[] };
};

export const themes: Record<ColorScheme, Theme> = {
  light: {
    ...sharedTokens,
    colorScheme: 'light',
    colors: lightColors,
    tones: lightTones,
    shadows: lightShadows,
    gradients: {
      ...sharedGradients,
      sky: ['#CDEFF2', lightColors.background],
      premium: ['#FFE3A8', lightColors.background],
    },
  },
  dark: {
    ...sharedTokens,
    colorScheme: 'dark',
    colors: darkColors,
    tones: darkTones,
    shadows: darkShadows,
    gradients: {
      ...sharedGradients,
      sky: [darkColors.infoSurface, darkColors.background],
      premium: [darkColors.premiumSurface, darkColors.background],
    },
  },
};

export interface ForegroundProps {
  color?: ColorRole;
  /** Selects the tone's `strong` colour, and takes precedence over `color`. */
  tone?: ToneName;
}

export function getForegroundColor(
  theme: Theme,
  { color = 'text', tone }: ForegroundProps
): string {
  return tone ? theme.tones[tone].strong : theme.colors[color];
}
