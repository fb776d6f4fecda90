import { createUseStyles, radius } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: { backgroundColor: 'transparent' },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  filled: { backgroundColor: colors.accent },
}));
