import type { RouteContext } from '../types';

export type AppRows = object;

export function createAppRows(): AppRows {
  return {};
}

export function registerAppRoutes(_context: RouteContext): void {}
