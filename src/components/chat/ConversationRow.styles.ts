import { createUseStyles, spacing } from '../../theme';

export const AVATAR_SIZE = 52;
export const TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

export const useStyles = createUseStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
