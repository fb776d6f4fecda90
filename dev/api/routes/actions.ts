import type { RouteContext } from '../types';

export function registerActionRoutes(_context: RouteContext): void {}
