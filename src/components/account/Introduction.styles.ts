import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  container: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm, letterSpacing: -0.3 },
  message: { alignSelf: 'stretch' },
}));
