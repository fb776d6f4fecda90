import { createUseStyles, radius, spacing } from '../../theme';

export const STAGE_MARKER_SIZE = 32;

export const useStyles = createUseStyles(({ colors }) => ({
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STAGE_MARKER_SIZE,
    height: STAGE_MARKER_SIZE,
  },
  upcomingMarker: { borderRadius: radius.pill, borderWidth: 2, borderColor: colors.border },
  labels: { flex: 1 },
}));
