import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
}));
