import { createUseStyles, radius, spacing } from '../../theme';

export const TILE_SIZE = 56;

export const useStyles = createUseStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.lg,
  },
}));
