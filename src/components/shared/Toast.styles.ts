import { createUseStyles, radius, shadows, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
