import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  card: { alignSelf: 'stretch' },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  footer: { paddingHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
