import MarkdownIt, { type Token } from 'markdown-it';

// An address with credentials, such as https://bank.com@other.com, would disguise its host.
const HTTPS_URL = /^https:\/\/[^/@]+(\/|$)/i;

// Link references cannot work, because each block is rendered on its own.
export const markdownParser = new MarkdownIt({ linkify: true }).disable('reference');

markdownParser.validateLink = (url) => HTTPS_URL.test(url);

/** Returns the source of each top-level block: a paragraph, list, table, code block and so on. */
export function splitMarkdownBlocks(markdown: string): string[] {
  const lines = markdown.split(/\r\n?|\n/);

  return markdownParser
    .parse(markdown, {})
    .flatMap(({ level, map: lineRange }) =>
      level === 0 && lineRange ? [lines.slice(...lineRange).join('\n')] : [],
    );
}

/** Returns the text of `markdown` on one line, without markup. */
export function stripMarkdown(markdown: string): string {
  return markdownParser.parse(markdown, {}).map(getTokenText).join(' ').replace(/\s+/g, ' ').trim();
}

function getTokenText({ type, children, content }: Token): string {
  if (children) {
    return children.map(getTokenText).join('');
  }
  return type === 'softbreak' || type === 'hardbreak' ? ' ' : content;
}
