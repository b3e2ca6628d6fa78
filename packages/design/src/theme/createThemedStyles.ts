import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook whose style sheet is built once per colour scheme, on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (cache[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
