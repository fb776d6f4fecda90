import { StyleSheet } from 'react-native';

import { createUseStyles, radius, shadows, sizes, spacing } from '../theme';

export const TALK_BUTTON_SIZE = 48;

export const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.tabBar,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  compactBar: { left: spacing.xs, right: spacing.xs },
  tabs: { ...StyleSheet.absoluteFill, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 16, letterSpacing: -0.2 },
  compactLabel: { fontSize: 10, letterSpacing: -0.3 },
  talkButtonSpacer: { width: TALK_BUTTON_SIZE },
  talkButton: { boxShadow: shadows.accent },
}));
