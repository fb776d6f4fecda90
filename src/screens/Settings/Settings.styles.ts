import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  identityCard: { paddingVertical: spacing.xl },
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
  },
  rowError: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
