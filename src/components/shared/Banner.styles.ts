import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
