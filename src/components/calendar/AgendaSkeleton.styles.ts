import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  day: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl },
  row: { flexDirection: 'row', gap: spacing.xxl, paddingVertical: spacing.sm },
  title: { flex: 1 },
}));
