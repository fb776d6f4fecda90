import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, letterSpacing: -0.4 },
}));
