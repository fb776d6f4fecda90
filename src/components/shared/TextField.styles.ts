import { createUseStyles, radius, sizes, spacing, typography } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  filled: {
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  // A `lineHeight` shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  filledInput: { minHeight: 48, paddingHorizontal: spacing.md },
  multilineInput: {
    minHeight: 112,
    maxHeight: 240,
    paddingVertical: spacing.sm,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
