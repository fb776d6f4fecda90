import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  panel: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The buttons share a row, and stack when large text no longer fits in it.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
