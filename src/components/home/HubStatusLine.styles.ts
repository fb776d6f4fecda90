import { createUseStyles, radius, spacing } from '../../theme';

const DOT_SIZE = 10;

export const useStyles = createUseStyles(() => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  text: { flex: 1 },
}));
