import { getDialableNumber } from './phoneNumber';

it.each([
  ['+1 (202) 555-0143', '+12025550143'],
  ['030/2312 50.00', '03023125000'],
  ['(+44) 20 7946 0018', '+442079460018'],
  ['\u202a+44\u00a020\u20117946\u20110018\u202c', '+442079460018'],
])('removes the formatting of %s', (number, expected) => {
  expect(getDialableNumber(number)).toBe(expected);
});

it.each([
  '555-0160 ext. 12',
  '555-0160x12',
  '555-0160 Extension 12',
  '555-0160,,12#',
  '555-0160;12',
])('drops the extension of %s', (number) => {
  expect(getDialableNumber(number)).toBe('5550160');
});

it('drops the trunk prefix after a country code', () => {
  expect(getDialableNumber('+49 (0)30 23125000')).toBe('+493023125000');
});

it.each(['', 'unknown', '*100#', '+'])('returns null for "%s"', (number) => {
  expect(getDialableNumber(number)).toBeNull();
});
