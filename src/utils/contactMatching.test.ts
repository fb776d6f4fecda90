import { findContactNumbers } from './contactMatching';

function findNames(names, query) {
  const contacts = names.map((name, index) => ({
    name,
    phones: [{ number: `555-010${index}`, label: null }],
  }));
  return findContactNumbers(contacts, query).map((match) => match.name);
}

it('matches any part of a name in any letter case', () => {
  expect(findNames(['Sam Test', 'Alex Rivera'], 'RIVERA')).toEqual(['Alex Rivera']);
});

it.each([
  ['zoe muller', 'Zoë Müller'],
  ['José', 'Jose Diaz'],
  ['lukasz', 'Łukasz Nowak'],
  ['soren', 'Søren Holm'],
  ['strauss', 'Eva Strauß'],
])('ignores accents when matching %s to %s', (query, name) => {
  expect(findNames([name], query)).toEqual([name]);
});

it.each([
  ["O'Brien", 'Pat O’Brien'],
  ['obrien', "Pat O'Brien"],
  ['anne marie', 'Anne-Marie Roux'],
  ['Dr. Weber', 'Dr Weber'],
  ['mum', 'Mum❤️'],
])('ignores punctuation when matching %s to %s', (query, name) => {
  expect(findNames([name], query)).toEqual([name]);
});

it('matches names in other scripts', () => {
  expect(findNames(['Иван Петров', 'Sam Test'], 'иван')).toEqual(['Иван Петров']);
});

it('prefers whole name parts to prefixes', () => {
  expect(findNames(['Samantha Lee', 'Sam Test'], 'Sam')).toEqual(['Sam Test']);
});

it('falls back to prefixes, sorted by name', () => {
  expect(findNames(['Samuel Roy', 'Samantha Lee'], 'Sam')).toEqual(['Samantha Lee', 'Samuel Roy']);
});

it('does not match inside a name part', () => {
  expect(findNames(['Rosamund Pike'], 'Sam')).toEqual([]);
});

it('requires every part of the query', () => {
  expect(findNames(['Sam Test', 'Sam Jones'], 'Sam Jones')).toEqual(['Sam Jones']);
});

it('matches nobody for a query without letters or digits', () => {
  expect(findNames(['Sam Test'], '?!')).toEqual([]);
});

it('lists a number once when two accounts hold the same contact', () => {
  const contacts = [
    { name: 'Sam Test', phones: [{ number: '+1 202 555 0143', label: 'mobile' }] },
    { name: 'Sam Test', phones: [{ number: '+12025550143', label: 'other' }] },
  ];

  expect(findContactNumbers(contacts, 'Sam')).toEqual([
    {
      name: 'Sam Test',
      number: '+1 202 555 0143',
      label: 'mobile',
      dialableNumber: '+12025550143',
    },
  ]);
});

it('does not offer a prefix match in place of a whole match that has no number', () => {
  const contacts = [
    { name: 'Sam Test', phones: [] },
    { name: 'Samantha Lee', phones: [{ number: '555-0101', label: null }] },
  ];

  expect(findContactNumbers(contacts, 'Sam')).toEqual([]);
});
