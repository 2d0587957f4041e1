import {randomUUID} from 'node:crypto';
import {setMaxListeners} from 'node:events';
import type {AnalysisKind} from '@mintgauge/core';
import {onTestFinished, vi} from 'vitest';
import {signInAnonymously} from '../../src/services/api/authApi';
import {
  type AppServices,
  openAppServices,
} from '../../src/services/appServices';
import type {JobRequest, JobState} from '../../src/services/jobs/PendingJob';
import {DEFAULT_SORT} from '../../src/services/replica/collectionQuery';
import {createJpeg} from '../support/factories';
import {TestClient} from '../support/TestClient';
import {FaultProxy} from './FaultProxy';
import {MemoryFileSystem} from './MemoryFileSystem';
import {MemorySqlite} from './MemorySqlite';
import type {TestTimerClock} from './TestTimerClock';

// Each request in flight listens to its user's abort signal, and Node warns above ten listeners.
setMaxListeners(100);

export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, {timeout: 100_000, interval: 10});
}

/** The app's real services on storage that survives `restartApp`. */
export class TestDevice {
  readonly sqlite = new MemorySqlite();
  readonly fileSystem = new MemoryFileSystem();
  readonly storedItems = new Map<string, string>();
  app!: AppServices;
  private isConnected = true;
  private networkListener?: (isConnected: boolean) => void;

  constructor(
    readonly proxy: FaultProxy,
    private readonly apiUrl: string,
    private readonly serverUrl: string,
    private readonly clock: TestTimerClock,
  ) {}

  get sessionState() {
    return this.app.sessionService.stateStore.getState();
  }

  get services() {
    return this.sessionState.userServices!;
  }

  get jobs() {
    return this.services.jobStore.jobs;
  }

  get jobPhotoCount() {
    return [...this.fileSystem.files.keys()].filter(path =>
      path.startsWith('jobs/'),
    ).length;
  }

  /** A client with this device's token that bypasses the proxy. */
  get directClient() {
    const {token, user} = this.sessionState.session!;
    return new TestClient(this.serverUrl, token, user.id);
  }

  async restartApp() {
    await this.app?.close();
    this.app = await openAppServices({
      clock: this.clock,
      createId: randomUUID,
      platform: {
        apiUrl: this.apiUrl,
        sqlite: this.sqlite,
        fileSystem: this.fileSystem,
        keyValueStorage: {
          getItem: async key => this.storedItems.get(key) ?? null,
          setItem: async (key, value) => {
            this.storedItems.set(key, value);
          },
          removeItem: async key => {
            this.storedItems.delete(key);
          },
        },
        networkStatus: {
          subscribe: listener => {
            this.networkListener = listener;
            listener(this.isConnected);
            return () => (this.networkListener = undefined);
          },
        },
      },
    });
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.proxy.isServerReachable = isConnected;
    this.networkListener?.(isConnected);
  }

  async signIn(requestSession = signInAnonymously) {
    await this.app.sessionService.startSession(() =>
      requestSession(this.app.api),
    );
    await this.runSync();
  }

  runSync() {
    return this.services.syncService.requestSync();
  }

  listSavedCards() {
    return this.services.repository.listCards({}, DEFAULT_SORT);
  }

  async captureCard(kind: AnalysisKind, fields: Partial<JobRequest> = {}) {
    const photo = {
      uri: `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`,
      mimeType: 'image/jpeg',
    };
    const photos = kind === 'grade' ? [photo, photo] : [photo];
    const job = await this.services.jobQueue.enqueueJob({
      kind,
      photos,
      ...fields,
    });
    return job.id;
  }

  waitForJob(jobId: string, state: JobState) {
    return waitUntil(() =>
      this.jobs.find(job => job.id === jobId && job.state === state),
    );
  }
}

/** Starts a device with a new anonymous user, and stops it when the current test ends. */
export async function startDevice(
  server: {url: string},
  clock: TestTimerClock,
) {
  const proxy = new FaultProxy(server.url);
  const device = new TestDevice(proxy, await proxy.listen(), server.url, clock);
  onTestFinished(async () => {
    await device.app.close();
    proxy.close();
  });
  await device.restartApp();
  await device.signIn();
  return device;
}
