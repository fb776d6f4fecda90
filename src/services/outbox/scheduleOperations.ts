import type { OutboxOperation } from './types';

export const SCHEDULE_OPERATIONS: OutboxOperation[] = [];
