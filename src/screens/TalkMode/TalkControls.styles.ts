import { createUseStyles, shadows, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  container: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  microphone: { boxShadow: shadows.accent },
  openMicrophone: { backgroundColor: colors.error },
}));
