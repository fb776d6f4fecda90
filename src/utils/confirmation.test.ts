import { parseConfirmation } from './confirmation';

it.each([
  'yes',
  'YES!',
  'Um, yeah, go for it',
  'okay do it thanks',
  'That’s great by me.',
  'oh yep, this looks just right',
  'lovely, that should work for us',
  'yep it is, that’s alright by me',
])('confirms on the wholly affirmative answer "%s"', (transcript) => {
  expect(parseConfirmation(transcript)).toBe('yes');
});

it.each([
  'no',
  'Nope, cancel it.',
  'oh never mind',
  'please don’t',
  'well, of course not',
  'sorry, that isn’t quite what I meant',
  'nah, I’d rather not',
  'um, scratch that',
])('declines on the wholly negative answer "%s"', (transcript) => {
  expect(parseConfirmation(transcript)).toBe('no');
});

it.each(['yes, but make it four', 'yes at 4', 'no, on Friday', 'okay and buy bread too'])(
  'leaves the amended answer "%s" to the assistant',
  (transcript) => {
    expect(parseConfirmation(transcript)).toBe('other');
  },
);

it.each([
  'not sure',
  'yeah no',
  'I guess',
  'that’s okay',
  'that’s all right',
  'I’m good',
  'Right?',
  'is that right',
  'are you sure',
])('does not confirm on the ambiguous answer "%s"', (transcript) => {
  expect(parseConfirmation(transcript)).toBe('other');
});

it.each(['no problem', 'why not', 'don’t cancel it', 'don’t forget', 'no, don’t skip it'])(
  'does not decline on the negated refusal "%s"',
  (transcript) => {
    expect(parseConfirmation(transcript)).toBe('other');
  },
);

it.each(['yesterday', 'nobody', 'ensure'])('does not match inside the word "%s"', (transcript) => {
  expect(parseConfirmation(transcript)).toBe('other');
});

it.each(['', '…', 'um', 'thank you'])('finds no answer in "%s"', (transcript) => {
  expect(parseConfirmation(transcript)).toBe('other');
});

it('does not ignore words in another script', () => {
  expect(parseConfirmation('ok нет')).toBe('other');
});
