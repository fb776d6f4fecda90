import { StyleSheet } from 'react-native';

import { createUseStyles, sizes, spacing, typography } from '../../theme';

const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_VERTICAL_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

export const useStyles = createUseStyles(({ colors }) => ({
  composer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: sizes.touchTarget / 2 + spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_VERTICAL_PADDING,
    // A multiline input on iOS ignores `paddingVertical`.
    paddingTop: INPUT_VERTICAL_PADDING,
    paddingBottom: INPUT_VERTICAL_PADDING,
    paddingHorizontal: spacing.md,
    color: colors.text,
  },
}));
