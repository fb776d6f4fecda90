import { createUseStyles, spacing } from '../../theme';

export const LIST_ROW_ICON_SIZE = 40;

/** Distance from a row's edge to its text, where a `Separator` between rows with icons starts. */
export const LIST_ROW_TEXT_INSET = spacing.lg + LIST_ROW_ICON_SIZE + spacing.md;

export const useStyles = createUseStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
}));
