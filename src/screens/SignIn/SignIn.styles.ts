import { createUseStyles, spacing } from '../../theme';

/** Space kept between the focused input and the keyboard, for its error and the submit button. */
export const KEYBOARD_BOTTOM_OFFSET = 140;

export const useStyles = createUseStyles(() => ({
  content: {
    flexGrow: 1,
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  appName: { marginTop: spacing.md, fontSize: 36, lineHeight: 46, letterSpacing: -1 },
  form: { gap: spacing.md },
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
}));
