import type { RouteContext } from '../types';

export type HomeRows = object;

export function createHomeRows(): HomeRows {
  return {};
}

export function registerHomeRoutes(_context: RouteContext): void {}
