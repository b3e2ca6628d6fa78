import { createContext, useContext, useMemo, type ComponentType, type ReactNode } from 'react';

import { themes, type ColorScheme, type Theme } from './theme';

export interface GradientProps {
  /** Evenly spaced colour stops. */
  colors: string[];
  /** Fractions of the parent's size; the default direction is top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
}

interface ThemeContextValue {
  theme: Theme;
  Gradient: ComponentType<GradientProps>;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  /** A childless component that fills its parent. */
  Gradient: ComponentType<GradientProps>;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, Gradient, children }: ThemeProviderProps) {
  const value = useMemo(() => ({ theme: themes[colorScheme], Gradient }), [colorScheme, Gradient]);
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

function useThemeContext(): ThemeContextValue {
  const value = useContext(ThemeContext);
  if (!value) {
    throw new Error('ThemeContext is null: render this component inside ThemeProvider');
  }
  return value;
}

export function useTheme(): Theme {
  return useThemeContext().theme;
}

/** Fills its parent with a linear gradient. Render it as the parent's first child. */
export function GradientFill({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
}: GradientProps) {
  const { Gradient } = useThemeContext();
  return <Gradient colors={colors} start={start} end={end} />;
}
