import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  inline: { flexDirection: 'row' },
}));
