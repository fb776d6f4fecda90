import { createUseStyles, shadows, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: spacing.lg,
  },
  microphone: { boxShadow: shadows.accent },
  openMicrophone: { backgroundColor: colors.error },
}));
