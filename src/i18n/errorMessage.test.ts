import { getErrorMessage } from './errorMessage';
import { createResponseError } from '../services/api/ApiError';

describe('getErrorMessage', () => {
  it('translates a known code', () => {
    expect(getErrorMessage({ code: 'not_found' })).toBe('That no longer exists.');
  });

  it.each([{ code: 'new_code' }, { code: 'constructor' }, new Error('Details'), null])(
    'gives a general sentence for %p',
    (error) => {
      expect(getErrorMessage(error)).toBe("That didn't work. Please try again.");
    },
  );

  it("explains a proxy's error page as an unavailable server", () => {
    const error = createResponseError(502, '<h1>Bad Gateway</h1>');

    expect(getErrorMessage(error)).toBe('Sayso is not answering right now. Please try again.');
  });

  it.each([
    [61_000, 'Try again in 2 minutes.'],
    [5_000, 'Try again in 1 minute.'],
    [0, 'You can try again now.'],
  ])('describes a rate limit that resets in %i ms', (retryAt, expectedSentence) => {
    expect(getErrorMessage({ code: 'quota_exceeded', retryAt }, new Date(0))).toContain(
      expectedSentence,
    );
  });
});
