import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  ring: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  prompts: { gap: spacing.sm },
}));
