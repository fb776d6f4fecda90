import MarkdownIt, { type Token } from 'markdown-it';

import { splitSentences } from './sentences';

// With `html`, tags become tokens of their own and are skipped. Nothing is rendered here.
const markdownParser = new MarkdownIt({ html: true });

const URL = /\(?\b(?:https?:\/\/|www\.)\S*[^\s.,!?;:]/gi;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u{FE0F}|\u{200D}/gu;
const MULTIPLICATION_SIGN = /(\d) ?\* ?(?=\d)/g;
// Markup that is unbalanced, or not closed yet, reaches the text tokens. "C#" is not markup.
const MARKUP_SYMBOL = /[*~`[\]]|\B#/g;
const WORD_SEPARATOR = /[_|]/g;
const TRAILING_LIST_MARKER = /\n *\d+\.$/;
const OPEN_CODE_SPAN = /\B`[^`\s][^`\n]*$/;
const SINGLE_WORD = /^[\p{L}\p{N}]+$/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function getTokenText(token: Token): string {
  switch (token.type) {
    case 'inline':
      return (token.children ?? []).map(getTokenText).join('');
    case 'text':
      return token.content;
    case 'code_inline':
      // Replies also use backticks to highlight a name, without which the sentence has a gap.
      return SINGLE_WORD.test(token.content) ? token.content : '';
    case 'softbreak':
    case 'hardbreak':
      return ' ';
    case 'th_close':
    case 'td_close':
      return ', ';
    case 'paragraph_open':
    case 'heading_open':
    case 'tr_open':
    case 'fence':
      return '\n';
    default:
      return '';
  }
}

/** Returns one line of plain text per paragraph, heading, list item and table row. */
function extractSpokenLines(markdown: string): string[] {
  return markdownParser
    .parse(markdown, {})
    .map(getTokenText)
    .join('')
    .replace(URL, '')
    .replace(EMOJI, '')
    .replace(MULTIPLICATION_SIGN, '$1 × ')
    .replace(MARKUP_SYMBOL, '')
    .replace(WORD_SEPARATOR, ' ')
    .replace(/ +([.,!?;:])(?!\S)/g, '$1')
    .replace(/, $/gm, '')
    .split('\n');
}

/** Removes the tail whose meaning the next chunk can change: a partial word, marker or code span. */
function removeUnstableTail(markdown: string): string {
  const endIndex = Math.max(markdown.lastIndexOf(' '), markdown.lastIndexOf('\n'), 0);
  return markdown.slice(0, endIndex).replace(TRAILING_LIST_MARKER, '').replace(OPEN_CODE_SPAN, '');
}

/**
 * Returns the sentences to speak for a Markdown reply, without symbols, code or URLs. While the
 * reply streams, only its complete sentences are returned, so each result extends the previous one.
 */
export function getSpokenSentences(
  markdown: string,
  { isComplete }: { isComplete: boolean },
): string[] {
  const lines = extractSpokenLines(isComplete ? markdown : removeUnstableTail(markdown));

  return lines
    .flatMap((line, index) => {
      const { sentences, remainder } = splitSentences(line);
      const isLineComplete = isComplete || index < lines.length - 1;
      return isLineComplete ? [...sentences, remainder] : sentences;
    })
    .filter((sentence) => LETTER_OR_DIGIT.test(sentence));
}
