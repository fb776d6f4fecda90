import { createUseStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xxl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.border },
  destructive: { backgroundColor: colors.errorTint },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
