import type { OutboxOperation } from './types';
import type { ActionResultRequest } from '../../types/api';
import { hasErrorCode } from '../api/ApiError';
import { reportActionResult } from '../api/generated';
import { storeMessage } from '../chat/messages';

export interface CallResult extends ActionResultRequest {
  messageId: string;
}

/** Queued, because starting a call can suspend the app or interrupt its mobile data. */
export const CALL_RESULT_OPERATION: OutboxOperation<CallResult> = {
  type: 'callResult',
  getOrderingKey: ({ messageId }) => `action:${messageId}`,

  async send({ messageId, ...body }, { cache }) {
    try {
      const { data: message } = await reportActionResult({ path: { messageId }, body });
      await storeMessage(cache, message);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  },
};
