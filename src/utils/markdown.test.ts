import { markdownParser, splitMarkdownBlocks, stripMarkdown } from './markdown';

describe('markdownParser', () => {
  it('makes a link of an https address', () => {
    expect(markdownParser.render('[Guide](https://example.com/a)')).toContain(
      'href="https://example.com/a"',
    );
  });

  it.each([
    'http://example.com',
    'javascript:alert(1)',
    'tel:112',
    'sayso://talk',
    'https://bank.example@other.example',
  ])('makes no link of %s', (url) => {
    expect(markdownParser.render(`[Guide](${url})`)).not.toContain(`href="${url}`);
  });

  it('treats HTML as text', () => {
    expect(markdownParser.render('<b>Bold</b>')).toContain('&lt;b&gt;');
  });
});

describe('splitMarkdownBlocks', () => {
  it('separates top-level blocks', () => {
    expect(splitMarkdownBlocks('# Title\nText\n\n- One\n- Two')).toEqual([
      '# Title',
      'Text',
      '- One\n- Two',
    ]);
  });

  it('keeps an unfinished code block with blank lines in one piece', () => {
    expect(splitMarkdownBlocks('```\nfirst\n\nsecond')).toEqual(['```\nfirst\n\nsecond']);
  });

  it('accepts Windows line endings', () => {
    expect(splitMarkdownBlocks('First\r\n\r\nSecond')).toEqual(['First', 'Second']);
  });
});

describe('stripMarkdown', () => {
  it.each([
    ['**Bold** and `code`', 'Bold and code'],
    ['# Title\n\n1. One\n2. Two', 'Title One Two'],
    ['[Guide](https://example.com)', 'Guide'],
    ['![Cat](https://example.com/cat.png)', 'Cat'],
    ['First\nsecond', 'First second'],
    ['2 * 3 = 6', '2 * 3 = 6'],
  ])('turns %j into %j', (markdown, expectedText) => {
    expect(stripMarkdown(markdown)).toBe(expectedText);
  });
});
