import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
}));
