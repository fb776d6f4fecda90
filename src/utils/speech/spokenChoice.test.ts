import { findSpokenChoice } from './spokenChoice';

const CONTACT_LABELS = ['Sam Test, mobile', 'Sam Test, work', 'Sam Müller, home'];

it.each([
  ['the second one', 1],
  ['First.', 0],
  ['number three please', 2],
  ['one', 0],
  ['the 2nd', 1],
  ['the last one', 2],
])('selects by position for "%s"', (transcript, expectedIndex) => {
  expect(findSpokenChoice(transcript, CONTACT_LABELS)).toBe(expectedIndex);
});

it.each([
  ['mobile', 0],
  ['his cell phone', 0],
  ['the work one', 1],
  ['call Sam Muller', 2],
])('selects by label for "%s"', (transcript, expectedIndex) => {
  expect(findSpokenChoice(transcript, CONTACT_LABELS)).toBe(expectedIndex);
});

it.each(['Sam Test', 'the fourth one', 'not the first one', 'remind me about work', 'the', ''])(
  'selects nothing for "%s"',
  (transcript) => {
    expect(findSpokenChoice(transcript, CONTACT_LABELS)).toBeNull();
  },
);

it('prefers a complete label to a longer one that contains it', () => {
  expect(findSpokenChoice('desk lamp', ['Old desk lamp', 'Desk lamp'])).toBe(1);
});

it('reads a number as part of a label before reading it as a position', () => {
  expect(findSpokenChoice('lamp one', ['Lamp 2', 'Lamp 1'])).toBe(1);
});
