import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  container: { alignItems: 'center', gap: spacing.xs },
}));
