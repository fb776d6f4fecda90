import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';
import Markdown, {
  type ASTNode,
  renderRules,
  type RenderRules,
} from 'react-native-markdown-display';

import { MarkdownLink } from './MarkdownLink';
import { MarkdownTableCell } from './MarkdownTableCell';
import { useElementStyles, useStyles } from './MarkdownText.styles';
import { markdownParser, splitMarkdownBlocks } from '../../utils/markdown';

function renderLink(node: ASTNode, children: ReactNode): ReactElement {
  return (
    <MarkdownLink key={node.key} url={String(node.attributes.href)}>
      {children}
    </MarkdownLink>
  );
}

function renderTableCell(node: ASTNode, children: ReactNode, ancestors: ASTNode[]): ReactElement {
  return (
    <MarkdownTableCell key={node.key} cell={node} ancestors={ancestors}>
      {children}
    </MarkdownTableCell>
  );
}

// An image would load without a tap, and its URL could carry chat text to another host.
function ImageLink({ url, description }: { url: string; description: string }): ReactElement {
  const { body, link } = useElementStyles();

  return (
    <MarkdownLink url={url}>
      <Text style={[body, link]}>{description || url}</Text>
    </MarkdownLink>
  );
}

const RENDER_RULES: RenderRules = {
  link: renderLink,
  // A link that holds an image or a line break. The default rule opens it without confirmation.
  blocklink: renderLink,
  image: ({ key, attributes }) => (
    <ImageLink key={key} url={String(attributes.src)} description={String(attributes.alt)} />
  ),
  table: (node, children, parents, styles) => (
    <ScrollView key={node.key} horizontal tabIndex={0}>
      {renderRules.table?.(node, children, parents, styles)}
    </ScrollView>
  ),
  th: renderTableCell,
  td: renderTableCell,
};

// The library recreates all of its views on each render. Rendering block by block limits that to
// the last block of a streaming reply.
const MarkdownBlock = memo(function MarkdownBlock({ source }: { source: string }): ReactElement {
  const elementStyles = useElementStyles();

  return (
    <Markdown
      markdownit={markdownParser}
      rules={RENDER_RULES}
      style={elementStyles}
      mergeStyle={false}
    >
      {source}
    </Markdown>
  );
});

export function MarkdownText({ text }: { text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.blocks}>
      {splitMarkdownBlocks(text).map((source, index) => (
        <MarkdownBlock key={index} source={source} />
      ))}
    </View>
  );
}
