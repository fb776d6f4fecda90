import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { useStyles } from './MarkdownText.styles';

// The rows are separate views, so a column's width is estimated from its text and not measured.
const CHARACTER_WIDTH = 9;
const MIN_LINE_LENGTH = 4;
const MAX_LINE_LENGTH = 18;

interface MarkdownTableCellProps {
  cell: ASTNode;
  ancestors: ASTNode[];
  children: ReactNode;
}

export function MarkdownTableCell({
  cell,
  ancestors,
  children,
}: MarkdownTableCellProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const sections = ancestors.find(({ type }) => type === 'table')?.children ?? [];
  const textLengths = sections
    .flatMap((section) => section.children)
    .map((row) => getNodeText(row.children[cell.index]).length);
  const lineLength = Math.min(Math.max(MIN_LINE_LENGTH, ...textLengths), MAX_LINE_LENGTH);

  return (
    <View style={[styles.tableCell, cell.type === 'th' && styles.tableHeaderCell]}>
      <View style={{ width: lineLength * CHARACTER_WIDTH * fontScale }}>{children}</View>
    </View>
  );
}

function getNodeText(node: ASTNode | undefined): string {
  return node ? node.content + node.children.map(getNodeText).join('') : '';
}
