import { createUseStyles, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.sm },
  footerError: { marginBottom: spacing.sm },
}));
