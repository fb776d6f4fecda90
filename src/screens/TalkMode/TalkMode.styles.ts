import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  // Shares the free space with the scroll view below it, but never shrinks or scrolls away.
  statusArea: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flexGrow: 1 },
  captionArea: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  exitHint: { paddingHorizontal: spacing.lg },
}));
