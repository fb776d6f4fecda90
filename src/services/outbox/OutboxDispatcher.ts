import type { Outbox } from './Outbox';
import type { OutboxContext, OutboxEntry, OutboxOperation } from './types';
import { getBackoffDelayMs } from '../../utils/backoff';
import { ApiError, isRefusal, serializeError } from '../api/ApiError';

interface DispatcherOptions {
  operations: OutboxOperation[];
  context: OutboxContext;
  /** Runs before each attempt and may remove entries. A rejection counts as a failed attempt. */
  prepareAttempt: () => Promise<void>;
  onAttemptFailed: () => void;
}

/** Sends the oldest waiting entry of each ordering key, and retries with backoff. */
export class OutboxDispatcher {
  private readonly outbox: Outbox;
  private readonly inFlightKeys = new Set<string>();
  private readonly retryTimersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failureCountsByEntryId = new Map<string, number>();
  private isPaused = true;

  constructor(private readonly options: DispatcherOptions) {
    this.outbox = options.context.outbox;
    this.outbox.subscribe(() => this.dispatchEntries());
  }

  resume(): void {
    this.isPaused = false;
    this.dispatchEntries();
  }

  /** Also resets the failure counts: requests start to fail before the phone reports offline. */
  pause(): void {
    this.isPaused = true;
    this.retryTimersByKey.forEach((timer) => clearTimeout(timer));
    this.retryTimersByKey.clear();
    this.failureCountsByEntryId.clear();
  }

  private dispatchEntries(): void {
    for (const entry of this.outbox.getAllEntries()) {
      const isKeyBusy =
        this.inFlightKeys.has(entry.orderingKey) || this.retryTimersByKey.has(entry.orderingKey);
      if (!this.isPaused && !isKeyBusy && entry.error === null) {
        void this.dispatchEntry(entry);
      }
    }
  }

  private async dispatchEntry(entry: OutboxEntry): Promise<void> {
    this.inFlightKeys.add(entry.orderingKey);
    try {
      await this.sendEntry(entry.id);
      this.failureCountsByEntryId.delete(entry.id);
    } catch (error) {
      this.options.onAttemptFailed();
      await this.handleFailure(entry, error);
    } finally {
      this.inFlightKeys.delete(entry.orderingKey);
      this.dispatchEntries();
    }
  }

  private async sendEntry(entryId: string): Promise<void> {
    await this.options.prepareAttempt();
    const entry = await this.outbox.beginAttempt(entryId);
    if (!entry || this.isPaused) {
      return;
    }

    const operation = this.findOperation(entry);
    if (!operation) {
      throw new Error(`No outbox operation is registered for type "${entry.type}"`);
    }
    await operation.send(entry.payload, this.options.context);
    await this.outbox.remove(entryId);
  }

  private async handleFailure(entry: OutboxEntry, error: unknown): Promise<void> {
    // Going offline or a 401 has paused the dispatcher, and the entry waits as it is.
    if (this.isPaused) {
      return;
    }
    if (!(error instanceof ApiError)) {
      console.error(`Outbox operation "${entry.type}" threw an unexpected error`, error);
    }

    const failureCount = (this.failureCountsByEntryId.get(entry.id) ?? 0) + 1;
    const maxAttemptCount = this.findOperation(entry)?.maxAttemptCount ?? Infinity;
    if (isRefusal(error) || failureCount >= maxAttemptCount) {
      this.failureCountsByEntryId.delete(entry.id);
      await this.outbox.markFailed(entry.id, serializeError(error));
    } else {
      this.failureCountsByEntryId.set(entry.id, failureCount);
      this.scheduleRetry(entry.orderingKey, getBackoffDelayMs(failureCount));
    }
  }

  private scheduleRetry(orderingKey: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.retryTimersByKey.delete(orderingKey);
      this.dispatchEntries();
    }, delayMs);
    this.retryTimersByKey.set(orderingKey, timer);
  }

  private findOperation(entry: OutboxEntry): OutboxOperation | undefined {
    return this.options.operations.find((operation) => operation.type === entry.type);
  }
}
