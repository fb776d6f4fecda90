import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accentText },
}));
