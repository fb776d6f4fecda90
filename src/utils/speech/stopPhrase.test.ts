import { isStopPhrase } from './stopPhrase';

it.each(['stop', 'Stop.', 'Please stop', 'OK, stop listening'])('matches "%s"', (transcript) => {
  expect(isStopPhrase(transcript)).toBe(true);
});

it.each(['remind me to stop at the pharmacy', 'stop the fan', 'don’t stop', 'stopwatch', ''])(
  'does not match "%s"',
  (transcript) => {
    expect(isStopPhrase(transcript)).toBe(false);
  },
);
