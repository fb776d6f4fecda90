import { StyleSheet } from 'react-native';

import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  // The negative margins offset the buttons' padding, which aligns their icons with the text.
  toolbar: {
    flexDirection: 'row',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  regenerateButton: { marginStart: 'auto' },
}));
