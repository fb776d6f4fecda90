import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sendingStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    marginTop: -spacing.xs,
  },
}));
