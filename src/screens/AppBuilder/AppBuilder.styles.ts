import { StyleSheet } from 'react-native';

import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  ideas: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  previewFooter: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  previewButtons: { flexDirection: 'row', gap: spacing.md },
  previewButton: { flex: 1 },
}));
