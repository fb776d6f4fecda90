import { StyleSheet } from 'react-native';

import { themes, useTheme, type Theme } from './useTheme';

/** Builds a style sheet once per scheme, and returns a hook that selects the current one. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
