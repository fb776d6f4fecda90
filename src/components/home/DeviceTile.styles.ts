import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  tile: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  coverButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  coverButton: { flexGrow: 1 },
}));
