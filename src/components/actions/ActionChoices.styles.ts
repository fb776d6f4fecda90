import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  choices: { gap: spacing.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  selectedChoice: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  labels: { flex: 1 },
}));
