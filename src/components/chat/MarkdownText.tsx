import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Markdown, { renderRules, type RenderRules } from 'react-native-markdown-display';

import { MarkdownLink } from './MarkdownLink';
import { useElementStyles, useStyles } from './MarkdownText.styles';
import { markdownParser, splitMarkdownBlocks } from '../../utils/markdown';

const RENDER_RULES: RenderRules = {
  link: (node, children) => (
    <MarkdownLink key={node.key} url={String(node.attributes.href)}>
      {children}
    </MarkdownLink>
  ),
  table: (node, children, parents, styles) => (
    <ScrollView key={node.key} horizontal tabIndex={0}>
      {renderRules.table?.(node, children, parents, styles)}
    </ScrollView>
  ),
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
