import { createUseStyles, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
}));
