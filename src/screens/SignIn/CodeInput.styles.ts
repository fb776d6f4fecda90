import { StyleSheet } from 'react-native';

import { createUseStyles, radius, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.sm, marginBottom: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  activeCell: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  invalidCell: { borderColor: colors.error, backgroundColor: colors.errorTint },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
