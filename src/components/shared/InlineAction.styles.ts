import { createUseStyles, sizes, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
}));
