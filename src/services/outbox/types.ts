import type { ApiFailure } from '../api/ApiError';
import type { Cache } from '../Cache';
import type { Outbox } from './Outbox';
import type { ReplyStreams } from '../chat/ReplyStreams';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  type: string;
  orderingKey: string;
  /** Position in the queue. `createdAt` cannot serve, because the user can change the clock. */
  sequenceNumber: number;
  /** Milliseconds since the epoch. */
  createdAt: number;
  payload: Payload;
  /** Set once the server refused the entry or its attempts ran out. It then blocks no other. */
  error: ApiFailure | null;
}

export interface OutboxContext {
  cache: Cache;
  outbox: Outbox;
  replyStreams: ReplyStreams;
}

/** One kind of write that survives going offline and restarting the app. */
export interface OutboxOperation<Payload = unknown> {
  /** Stored with each entry, so renaming it is a format change. */
  type: string;
  /** Without it, network errors and 5xx responses are retried indefinitely. */
  maxAttemptCount?: number;
  /** Entries with the same key are sent one at a time, oldest first. */
  getOrderingKey(payload: Payload): string;
  /** Sends the write and stores its result in the cache. A lost response repeats the call. */
  send(payload: Payload, context: OutboxContext): Promise<void>;
  /** Merges `next` into a queued entry that was never attempted. Null keeps the two separate. */
  coalesce?(queued: Payload, next: Payload): Payload | null;
}
