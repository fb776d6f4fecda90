import { APP_DATA_OPERATIONS } from './appDataOperations';
import { CALL_RESULT_OPERATION } from './callResultOperation';
import { MESSAGE_OPERATIONS } from './messageOperations';
import { SCHEDULE_OPERATIONS } from './scheduleOperations';
import type { OutboxOperation } from './types';

export const OUTBOX_OPERATIONS: OutboxOperation[] = [
  ...MESSAGE_OPERATIONS,
  CALL_RESULT_OPERATION,
  ...SCHEDULE_OPERATIONS,
  ...APP_DATA_OPERATIONS,
];
