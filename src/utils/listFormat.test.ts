import { formatList } from './listFormat';

it.each([
  [[], 'and', ''],
  [['Ann'], 'and', 'Ann'],
  [['Ann', 'Bo'], 'or', 'Ann or Bo'],
  [['Ann', 'Bo', 'Cy'], 'and', 'Ann, Bo and Cy'],
])('joins %j with "%s"', (items, conjunction, expected) => {
  expect(formatList(items, conjunction)).toBe(expected);
});
