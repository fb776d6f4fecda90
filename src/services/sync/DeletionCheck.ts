import type { User } from '../../types/api';
import { getMe } from '../api/generated';
import type { UserStorage } from '../storage/UserStorage';

const APPLIED_DELETION_KEY = 'dataDeletedAt';

interface DeletionCheckOptions {
  /** The user as returned at sign-in. */
  user: User;
  storage: UserStorage;
  /** Discards local data that was created before `deletedAt`, in milliseconds since the epoch. */
  onDeletion: (deletedAt: number) => Promise<void>;
}

/** Detects that "Delete all data" ran on another phone, before queued writes can undo it. */
export class DeletionCheck {
  private result: Promise<void> | null = null;

  constructor(private readonly options: DeletionCheckOptions) {}

  /** Asks the server once. Later calls share that answer, until it fails or is invalidated. */
  run(): Promise<void> {
    this.result ??= this.applyNewDeletion().catch((error: unknown) => {
      this.invalidate();
      throw error;
    });
    return this.result;
  }

  invalidate(): void {
    this.result = null;
  }

  // Each deletion is applied once, so a phone whose clock is behind does not keep losing writes.
  private async applyNewDeletion(): Promise<void> {
    const { user, storage, onDeletion } = this.options;
    const { dataDeletedAt } = (await getMe()).data;
    const appliedDeletion = (await storage.getItem(APPLIED_DELETION_KEY)) ?? user.dataDeletedAt;

    if (dataDeletedAt !== null && dataDeletedAt !== appliedDeletion) {
      await onDeletion(Date.parse(dataDeletedAt));
    }
    await storage.setItem(APPLIED_DELETION_KEY, dataDeletedAt ?? '');
  }
}
