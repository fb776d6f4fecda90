import { createUseStyles } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
}));
