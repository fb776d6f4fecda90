import { createUseStyles, radius, sizes, spacing, typography } from '../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: colors.inset,
  },
  pressedButton: { backgroundColor: colors.accentTint },
  text: { ...typography.body, color: colors.text },
}));
