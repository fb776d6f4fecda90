import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  notice: { marginTop: spacing.md },
  expander: { marginTop: spacing.sm },
}));
