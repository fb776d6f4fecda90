import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

/** Fills its parent with the violet gradient, behind the parent's other children. */
export function AccentGradient({ borderRadius }: { borderRadius: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.accent, colors.accentGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
