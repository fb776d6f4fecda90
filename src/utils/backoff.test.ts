import { getBackoffDelayMs } from './backoff';

describe('getBackoffDelayMs', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3].map(getBackoffDelayMs)).toEqual([1_000, 2_000, 4_000]);
  });

  it('does not exceed 30 seconds', () => {
    expect(getBackoffDelayMs(5_000)).toBe(30_000);
  });
});
