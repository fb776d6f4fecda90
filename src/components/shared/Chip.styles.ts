import { createUseStyles, radius, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accent },
}));
