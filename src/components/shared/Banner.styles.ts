import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { alignItems: 'flex-end', width: '100%', maxWidth: '100%' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
