import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  rowText: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
