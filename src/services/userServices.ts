import type {Platform, SqliteDatabase} from '../platform';
import type {ApiClient} from './api/ApiClient';
import type {ConnectionMonitor} from './ConnectionMonitor';
import {openMigratedDatabase} from './database/openMigratedDatabase';
import {ImageCache} from './ImageCache';
import {JobQueue} from './jobs/JobQueue';
import {JobStore} from './jobs/JobStore';
import {CollectionRepository} from './replica/CollectionRepository';
import {REPLICA_MIGRATIONS} from './replica/replicaMigrations';
import {startBackgroundWork} from './startBackgroundWork';
import {SyncService} from './SyncService';
import type {TimerClock} from './TimerClock';

/** What the services need from the device. */
export interface ServiceEnvironment {
  platform: Pick<
    Platform,
    'apiUrl' | 'fileSystem' | 'keyValueStorage' | 'networkStatus' | 'sqlite'
  >;
  clock: TimerClock;
  createId(): string;
}

/** The services that hold one user's data. */
export interface UserServices {
  /** Sends nothing after `close`, so that no request of this user carries the next user's token. */
  api: ApiClient;
  repository: CollectionRepository;
  syncService: SyncService;
  jobStore: JobStore;
  jobQueue: JobQueue;
  imageCache: ImageCache;
  /** Stops all work and keeps the data. */
  close(): Promise<void>;
  /** Deletes the replica and the cached images, after `close`. */
  deleteReplica(): Promise<void>;
}

interface UserServiceOptions extends ServiceEnvironment {
  api: ApiClient;
  connection: ConnectionMonitor;
  jobDatabase: SqliteDatabase;
  userId: string;
}

/** Opens the user's replica, resumes their jobs and starts a sync. It waits for no request. */
export async function openUserServices(
  options: UserServiceOptions,
): Promise<UserServices> {
  const {connection, jobDatabase, userId} = options;
  const {fileSystem, sqlite} = options.platform;
  const databaseName = `collection-${userId}.db`;
  const controller = new AbortController();
  const api = options.api.bindSignal(controller.signal);
  const database = await openMigratedDatabase(
    sqlite,
    databaseName,
    REPLICA_MIGRATIONS,
  );
  const repository = new CollectionRepository(database);
  const syncService = new SyncService(api, repository);
  const jobStore = new JobStore(jobDatabase, fileSystem, userId);
  const services = {api, repository, syncService, jobStore};
  const jobQueue = new JobQueue({...options, ...services, fileSystem});
  const imageCache = new ImageCache(api, fileSystem, `images/${userId}`);

  await Promise.all([syncService.loadState(), jobQueue.start()]);
  const stopBackgroundWork = startBackgroundWork(
    {...services, imageCache, connection},
    controller.signal,
  );

  return {
    ...services,
    jobQueue,
    imageCache,
    close() {
      stopBackgroundWork();
      jobQueue.stop();
      controller.abort();
      return database.close();
    },
    async deleteReplica() {
      await sqlite.deleteDatabase(databaseName);
      await imageCache.deleteAllImages();
    },
  };
}
