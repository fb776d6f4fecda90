import { createUseStyles, radius, shadows, sizes } from '../../theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;

export const THUMB_TRAVEL_DISTANCE = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export const useStyles = createUseStyles(({ colors }) => ({
  target: { width: TRACK_WIDTH, minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radius.pill, backgroundColor: colors.track },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.control,
  },
}));
