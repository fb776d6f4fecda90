import type { RouteContext } from '../types';

export type ScheduleRows = object;

export function createScheduleRows(): ScheduleRows {
  return {};
}

export function registerScheduleRoutes(_context: RouteContext): void {}
