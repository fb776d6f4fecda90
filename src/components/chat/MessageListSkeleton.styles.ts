import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  bubbles: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  userBubble: { alignSelf: 'flex-end' },
}));
