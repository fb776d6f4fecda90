import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  content: { alignItems: 'center', gap: spacing.sm, width: '100%', maxWidth: 320 },
  title: { marginTop: spacing.md },
  action: { minWidth: 160, marginTop: spacing.lg },
}));
