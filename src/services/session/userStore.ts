import type { Adapters } from '../../adapters';
import type { User } from '../../types/api';
import type { ApiConnection } from '../api/connection';
import { Cache } from '../Cache';
import { ReplyStreams } from '../chat/ReplyStreams';
import { Outbox } from '../outbox/Outbox';
import { clearDeviceSchedule } from '../schedule/clearDeviceSchedule';
import { type StorageArea, UserStorage } from '../storage/UserStorage';
import { DeletionCheck } from '../sync/DeletionCheck';
import { startSync } from '../sync/startSync';

const LOCAL_ONLY_AREAS: StorageArea[] = ['drafts', 'outbox', 'preferences', 'sync'];

/** Everything that this phone holds for the signed-in user. */
export interface UserStore {
  /** The user as returned at sign-in. `useCurrentUser` has the current values. */
  initialUser: User;
  connection: ApiConnection;
  cache: Cache;
  outbox: Outbox;
  replyStreams: ReplyStreams;
  drafts: UserStorage;
  /** Choices that apply to this phone only. */
  preferences: UserStorage;
  /** Discards the user's data on this phone. The user stays signed in. */
  clearLocalData: () => Promise<void>;
  /** Stops all requests and writes. What is stored stays. */
  close: () => void;
  /** After `close`: removes the copies of server data, and keeps unsent writes and drafts. */
  removeSyncedData: () => Promise<void>;
  /** After `close`: removes unsent writes, drafts and preferences. */
  removeLocalOnlyData: () => Promise<void>;
}

/** Loads the user's outbox and starts synchronizing. No request is awaited. */
export async function openUserStore(
  user: User,
  connection: ApiConnection,
  adapters: Adapters,
): Promise<UserStore> {
  const storage: Record<StorageArea, UserStorage> = {
    cache: new UserStorage(user.id, 'cache'),
    drafts: new UserStorage(user.id, 'drafts'),
    outbox: new UserStorage(user.id, 'outbox'),
    preferences: new UserStorage(user.id, 'preferences'),
    sync: new UserStorage(user.id, 'sync'),
  };
  const cache = new Cache(storage.cache);
  const outbox = await Outbox.load(storage.outbox);
  const replyStreams = new ReplyStreams(connection, cache);

  async function discardData(deletedAt: number): Promise<void> {
    await outbox.removeWhere((entry) => entry.createdAt < deletedAt);
    replyStreams.abortAll();
    await Promise.all([cache.reset(), storage.drafts.clear(), removeDeviceCopies(adapters)]);
  }

  const deletionCheck = new DeletionCheck({ user, storage: storage.sync, onDeletion: discardData });
  const stopSync = startSync(connection, { cache, outbox, replyStreams }, deletionCheck);

  return {
    initialUser: user,
    connection,
    cache,
    outbox,
    replyStreams,
    drafts: storage.drafts,
    preferences: storage.preferences,
    clearLocalData: () => discardData(Infinity),
    close() {
      stopSync();
      replyStreams.abortAll();
      Object.values(storage).forEach((areaStorage) => areaStorage.close());
    },
    async removeSyncedData() {
      await Promise.all([storage.cache.clear(), removeDeviceCopies(adapters)]);
    },
    async removeLocalOnlyData() {
      await Promise.all(LOCAL_ONLY_AREAS.map((area) => storage[area].clear()));
    },
  };
}

/** Removes the data that lies outside AsyncStorage: exports, alerts and device calendar events. */
async function removeDeviceCopies(adapters: Adapters): Promise<void> {
  adapters.fileSharing.deleteDownloads();
  await clearDeviceSchedule(adapters);
}
