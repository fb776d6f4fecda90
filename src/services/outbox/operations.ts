import { APP_DATA_OPERATIONS } from './appDataOperations';
import { MESSAGE_OPERATIONS } from './messageOperations';
import { SCHEDULE_OPERATIONS } from './scheduleOperations';
import type { OutboxOperation } from './types';

export const OUTBOX_OPERATIONS: OutboxOperation[] = [
  ...MESSAGE_OPERATIONS,
  ...SCHEDULE_OPERATIONS,
  ...APP_DATA_OPERATIONS,
];
