import { getSpokenSentences } from './speechText';

describe('a complete reply', () => {
  const getSentences = (markdown) => getSpokenSentences(markdown, { isComplete: true });

  it('splits at sentence punctuation', () => {
    expect(getSentences('Ready? She said "go!" Off we went')).toEqual([
      'Ready?',
      'She said "go!"',
      'Off we went',
    ]);
  });

  it.each([
    'The train leaves at 8.30 today.',
    'You see Dr. Weber on Monday.',
    'It starts at 9 a.m. on Friday.',
    'J. R. R. Tolkien wrote it.',
    'Bring fruit (e.g. apples).',
  ])('keeps "%s" in one sentence', (sentence) => {
    expect(getSentences(sentence)).toEqual([sentence]);
  });

  it.each([
    ['emphasis', 'A **bold**, _fine_ ~~old~~ cat.', ['A bold, fine old cat.']],
    ['headings and quotes', '## Plan\n> Rest', ['Plan', 'Rest']],
    ['list markers', 'Names:\n1. Miso\n2. Pepper\n   - Pep', ['Names:', 'Miso', 'Pepper', 'Pep']],
    ['table borders', '| Day | Task |\n|---|---|\n| Monday | Run |', ['Day, Task', 'Monday, Run']],
    ['code blocks', 'Try this:\n```js\nrun(). now();\n```\nDone.', ['Try this:', 'Done.']],
    ['inline code', 'Call `items.map((x) => x)`.', ['Call.']],
    ['link targets', 'Read [the guide](https://example.com/a).', ['Read the guide.']],
    ['bare URLs', 'It is online (https://example.com/a?b=1). Enjoy!', ['It is online.', 'Enjoy!']],
    ['images', 'Look ![cat](https://example.com/cat.png) here.', ['Look here.']],
    ['HTML tags', 'A <b>big</b> dog.', ['A big dog.']],
    ['emoji', 'Well done 🎉👍🏽', ['Well done']],
  ])('omits %s', (_element, markdown, expectedSentences) => {
    expect(getSentences(markdown)).toEqual(expectedSentences);
  });

  it('keeps a single word in backticks', () => {
    expect(getSentences('Try `Miso` first.')).toEqual(['Try Miso first.']);
  });

  it('keeps symbols that carry meaning', () => {
    expect(getSentences('In C#, 6 * 7 is 42.')).toEqual(['In C#, 6 × 7 is 42.']);
  });

  it('keeps every utterance of unpunctuated text under the Android limit', () => {
    const sentences = getSentences('a'.repeat(8000));

    expect(sentences.join('')).toHaveLength(8000);
    expect(sentences.every((sentence) => sentence.length < 4000)).toBe(true);
  });
});

describe('a streaming reply', () => {
  const getSentences = (markdown) => getSpokenSentences(markdown, { isComplete: false });

  it.each(['Cats purr. ', 'Cats purr. Dogs', 'Cats purr.\n', '**Cats purr. Dogs b'])(
    'returns the first sentence of %j',
    (markdown) => {
      expect(getSentences(markdown)).toEqual(['Cats purr.']);
    },
  );

  it.each(['It leaves at 8.', 'You see Dr. ', '```\nrun(). now(); '])(
    'waits for more text after %j',
    (markdown) => {
      expect(getSentences(markdown)).toEqual([]);
    },
  );

  it('never revises a sentence that it has returned', () => {
    const markdown =
      '# Trip\nSee **Dr. Weber. Go** at 8.30! Steps:\n1. Read [the map](https://example.com/a.b).\n' +
      '2. Run `go now. fast` twice.\n\n```sh\nls. cd\n```\n| A | B |\n|---|---|\n| 1 | 2 |\n\nBye.';
    const finalSentences = getSpokenSentences(markdown, { isComplete: true });

    for (let length = 0; length <= markdown.length; length += 1) {
      const sentences = getSentences(markdown.slice(0, length));

      expect(sentences).toEqual(finalSentences.slice(0, sentences.length));
    }
  });
});
