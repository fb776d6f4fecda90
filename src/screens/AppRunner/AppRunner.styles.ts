import { StyleSheet } from 'react-native';

import { createUseStyles, spacing } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  titles: { flex: 1, paddingRight: spacing.sm },
  toolbarButtons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  skeleton: { gap: spacing.md, padding: spacing.lg },
  version: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedVersion: { alignItems: 'flex-start', gap: spacing.sm },
  versionLabels: { flex: 1 },
}));
