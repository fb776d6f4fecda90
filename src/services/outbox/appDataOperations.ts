import type { OutboxOperation } from './types';

export const APP_DATA_OPERATIONS: OutboxOperation[] = [];
