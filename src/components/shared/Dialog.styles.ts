import { createUseStyles, radius, shadows, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.section,
  },
  dialog: {
    gap: spacing.md,
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
}));
