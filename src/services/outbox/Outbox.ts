import { randomUUID } from 'expo-crypto';

import type { OutboxEntry, OutboxOperation } from './types';
import { Subscribable } from '../../utils/Subscribable';
import type { ApiFailure } from '../api/ApiError';
import type { UserStorage } from '../storage/UserStorage';

/** The stored queue of unsent writes, one row per entry. OutboxDispatcher sends them. */
export class Outbox extends Subscribable {
  // An entry restored from storage may have reached the server before the restart.
  private readonly unattemptedEntryIds = new Set<string>();
  private readonly pendingSaves = new Set<Promise<void>>();
  private readonly snapshotsByType = new Map<string, OutboxEntry[]>();

  private constructor(
    private readonly storage: UserStorage,
    private entries: OutboxEntry[],
  ) {
    super();
  }

  static async load(storage: UserStorage): Promise<Outbox> {
    const entryIds = await storage.getKeys();
    const rows = await Promise.all(entryIds.map((entryId) => storage.getItem(entryId)));
    const entries = rows
      .filter((row) => row !== null)
      .map((row) => JSON.parse(row) as OutboxEntry)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    return new Outbox(storage, entries);
  }

  /** Returns every entry, oldest first. */
  getAllEntries(): OutboxEntry[] {
    return this.entries;
  }

  /** Returns the same array until one of the operation's entries changes. */
  getEntries<Payload>({ type }: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
    const entries = this.entries.filter((entry) => entry.type === type);
    const snapshot = this.snapshotsByType.get(type);
    if (
      snapshot?.length !== entries.length ||
      snapshot.some((entry, index) => entry !== entries[index])
    ) {
      this.snapshotsByType.set(type, entries);
    }
    return this.snapshotsByType.get(type) as OutboxEntry<Payload>[];
  }

  /** The entry is visible at once. The promise resolves when it is stored. */
  async enqueue<Payload>(operation: OutboxOperation<Payload>, payload: Payload): Promise<void> {
    const orderingKey = operation.getOrderingKey(payload);

    for (const queued of [...this.getEntries(operation)].reverse()) {
      const canMerge =
        queued.orderingKey === orderingKey && this.unattemptedEntryIds.has(queued.id);
      const mergedPayload = canMerge ? operation.coalesce?.(queued.payload, payload) : null;
      if (mergedPayload) {
        return this.replacePayload(queued, mergedPayload);
      }
    }

    return this.append({
      id: randomUUID(),
      type: operation.type,
      orderingKey,
      sequenceNumber: (this.entries.at(-1)?.sequenceNumber ?? 0) + 1,
      createdAt: Date.now(),
      payload,
      error: null,
    });
  }

  replacePayload<Payload>(entry: OutboxEntry<Payload>, payload: Payload): Promise<void> {
    return this.update(entry.id, { payload });
  }

  retry(entryId: string): Promise<void> {
    return this.update(entryId, { error: null });
  }

  markFailed(entryId: string, error: ApiFailure): Promise<void> {
    return this.update(entryId, { error });
  }

  remove(entryId: string): Promise<void> {
    return this.removeWhere((entry) => entry.id === entryId);
  }

  async removeWhere(predicate: (entry: OutboxEntry) => boolean): Promise<void> {
    const entryIds = this.entries.filter(predicate).map((entry) => entry.id);
    entryIds.forEach((entryId) => this.unattemptedEntryIds.delete(entryId));
    this.setEntries(this.entries.filter((entry) => !predicate(entry)));
    await Promise.all(entryIds.map((entryId) => this.storage.removeItem(entryId)));
  }

  /** Returns the entry once it is stored, unless it was removed, and ends coalescing into it. */
  async beginAttempt(entryId: string): Promise<OutboxEntry | undefined> {
    await Promise.allSettled(this.pendingSaves);
    this.unattemptedEntryIds.delete(entryId);
    return this.entries.find((entry) => entry.id === entryId);
  }

  private async append(entry: OutboxEntry): Promise<void> {
    this.unattemptedEntryIds.add(entry.id);
    const save = this.saveEntry(entry);
    this.setEntries([...this.entries, entry]);

    try {
      await save;
    } catch (error) {
      this.setEntries(this.entries.filter(({ id }) => id !== entry.id));
      throw error;
    }
  }

  private async update(entryId: string, changes: Partial<OutboxEntry>): Promise<void> {
    const entry = this.entries.find(({ id }) => id === entryId);
    if (!entry) {
      return;
    }

    const updatedEntry = { ...entry, ...changes };
    const save = this.saveEntry(updatedEntry);
    this.setEntries(this.entries.map((other) => (other === entry ? updatedEntry : other)));
    await save;
  }

  private saveEntry(entry: OutboxEntry): Promise<void> {
    const save = this.storage
      .setItem(entry.id, JSON.stringify(entry))
      .finally(() => this.pendingSaves.delete(save));
    this.pendingSaves.add(save);
    return save;
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    this.notifyListeners();
  }
}
