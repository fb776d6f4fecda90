import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  container: { gap: spacing.md },
  // Holds a short exchange, so that the circle does not move as the text arrives.
  reservedSpace: { minHeight: 132 },
  transcript: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));
