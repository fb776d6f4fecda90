import { createUseStyles, radius, sizes } from '../../theme';

const CIRCLE_SIZE = 26;

export const useStyles = createUseStyles(({ colors }) => ({
  target: {
    width: sizes.bar,
    minHeight: sizes.bar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  disabled: { borderStyle: 'dashed', borderColor: colors.textPlaceholder },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
