import { truncateText } from './truncateText';

describe('truncateText', () => {
  it.each([
    ['abc', 5, 'abc'],
    ['abcdef', 3, 'abc'],
    ['ab😀', 3, 'ab'],
    ['ab😀c', 4, 'ab😀'],
  ])('cuts %j at length %i to %j', (text, maxLength, expectedText) => {
    expect(truncateText(text, maxLength)).toBe(expectedText);
  });
});
