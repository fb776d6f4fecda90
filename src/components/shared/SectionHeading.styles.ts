import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.sm },
}));
