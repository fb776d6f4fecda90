import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { useTheme } from '../theme';

/** Returns the colours that React Navigation draws behind screens during a transition. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
