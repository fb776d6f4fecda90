import { StyleSheet } from 'react-native';

import { createUseStyles, fontFamilies, radius, spacing, typography } from '../../theme';

export const useStyles = createUseStyles(({ colors }) => ({
  blocks: { gap: spacing.sm },
  tableCell: { padding: spacing.sm },
  tableHeaderCell: { backgroundColor: colors.inset },
}));

/** The keys are react-native-markdown-display's element names. */
export const useElementStyles = createUseStyles(({ colors }) => {
  const minorHeading = { fontFamily: fontFamilies.semiBold };
  const listMarker = { minWidth: spacing.lg, marginEnd: spacing.sm, color: colors.textSecondary };
  const code = {
    fontFamily: fontFamilies.monospace,
    fontSize: typography.bodySmall.fontSize,
    backgroundColor: colors.inset,
  };
  const codeBlock = { ...code, padding: spacing.md, borderRadius: radius.sm };

  return {
    body: { ...typography.body, color: colors.text },
    paragraph: {},
    heading1: typography.title,
    heading2: typography.subtitle,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontFamilies.semiBold },
    em: { fontFamily: fontFamilies.italic },
    link: { color: colors.accentText, textDecorationLine: 'underline' },
    hardbreak: {},
    hr: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
    blockquote: {
      gap: spacing.sm,
      paddingStart: spacing.md,
      borderStartWidth: 3,
      borderColor: colors.accent,
      color: colors.textSecondary,
    },
    bullet_list: { gap: spacing.xs },
    bullet_list_icon: { ...listMarker, fontFamily: fontFamilies.semiBold, textAlign: 'center' },
    bullet_list_content: { flexShrink: 1 },
    ordered_list: { gap: spacing.xs },
    ordered_list_icon: listMarker,
    ordered_list_content: { flexShrink: 1 },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: typography.bodySmall,
    tr: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    th: { fontFamily: fontFamilies.semiBold },
  };
});
