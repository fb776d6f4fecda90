import { getErrorMessage } from './errorMessage';
import type { Build } from '../types/api';

/** Explains why a new build did not start or, without such an error, why `lastBuild` failed. */
export function getBuildFailureMessage(
  startError: Error | null,
  lastBuild: Build | undefined,
): string | null {
  if (startError) {
    return getErrorMessage(startError);
  }
  if (lastBuild?.status !== 'failed') {
    return null;
  }
  return lastBuild.refusal || getErrorMessage({ code: lastBuild.errorCode });
}
