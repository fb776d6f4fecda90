import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  notice: { paddingVertical: spacing.md },
}));
