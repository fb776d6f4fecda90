import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  titleAboveRows: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
