import { createUseStyles, spacing } from '../../theme';

const CELL_PADDING = spacing.md / 2;

export const useStyles = createUseStyles(() => ({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  halfRow: { width: '50%', padding: CELL_PADDING },
  fullRow: { padding: CELL_PADDING },
  hint: { padding: spacing.md },
}));
