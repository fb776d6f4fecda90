import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  container: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
}));
