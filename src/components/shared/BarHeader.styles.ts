import { createUseStyles, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.bar,
    paddingHorizontal: spacing.sm,
  },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touchTarget },
}));
