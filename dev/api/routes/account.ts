import type { RouteContext } from '../types';

export type AccountRows = object;

export function createAccountRows(): AccountRows {
  return {};
}

export function registerAccountRoutes(_context: RouteContext): void {}
