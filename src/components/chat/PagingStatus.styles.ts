import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  status: { margin: spacing.lg },
}));
