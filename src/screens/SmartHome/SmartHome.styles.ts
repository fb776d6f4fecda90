import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  list: { paddingHorizontal: spacing.lg },
  listHeader: { gap: spacing.sm, paddingTop: spacing.sm },
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  skeletonLine: { marginVertical: spacing.md },
}));
