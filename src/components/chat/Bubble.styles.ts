import { createUseStyles, radius, spacing } from '../../theme';

const SENDER_CORNER_RADIUS = 2;

export const useStyles = createUseStyles(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  user: {
    alignSelf: 'flex-end',
    borderTopEndRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.accent,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderTopStartRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
}));
