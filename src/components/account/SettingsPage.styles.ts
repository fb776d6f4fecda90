import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
