import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
}));
