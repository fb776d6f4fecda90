import { extractSignInCode, isValidEmail } from './signInInput';

it.each(['sam@example.com', "o'neil+home@mail.example.co.uk"])(
  'accepts the address %s',
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  },
);

it.each(['', 'sam', 'sam@example', 'sam@example.c', 'sam smith@example.com'])(
  'rejects the address "%s"',
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);

it.each([
  '012 345',
  '012-345',
  '０１２３４５',
  'Your Sayso sign-in code is 012345. It works within 10 minutes.',
])('extracts the code from "%s"', (text) => {
  expect(extractSignInCode(text)).toBe('012345');
});
