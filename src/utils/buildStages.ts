import type { Build } from '../types/api';

/** The statuses of a running build, in the order in which it passes them. */
export const BUILD_STAGES: readonly Build['status'][] = ['queued', 'generating', 'validating'];

export function isBuildRunning({ status }: Build): boolean {
  return BUILD_STAGES.includes(status);
}

export function isBuildSaved({ status, appId }: Build): boolean {
  return status === 'done' && appId !== null;
}
