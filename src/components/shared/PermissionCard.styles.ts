import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  card: { alignSelf: 'stretch', borderWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
