import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  content: { flexGrow: 1 },
  exitArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
