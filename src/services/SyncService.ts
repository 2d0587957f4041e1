import {isEqual} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {ApiClient} from './api/ApiClient';
import {fetchEntitlement} from './api/entitlementApi';
import {ApiError} from './api/errors';
import {fetchSyncPage} from './api/syncApi';
import {coalesceRuns} from './coalesceRuns';
import {type ChangeSet, listChangedIds} from './replica/changeStatements';
import type {CollectionRepository} from './replica/CollectionRepository';

export interface SyncState {
  /** True while the replica lacks the first page, or more pages are known to follow. */
  isIncomplete: boolean;
  /** The failure of the latest run, or null. */
  error: unknown;
}

/** The only writer of server records to the replica. */
export class SyncService {
  readonly stateStore = createStore<SyncState>(() => ({
    isIncomplete: false,
    error: null,
  }));
  /** Pulls every change made before the call. Never rejects: a failure is published in `stateStore`. */
  readonly requestSync = coalesceRuns(() => this.runSync());
  /** For each mutation in flight, the ids that sync pages have delivered since it was sent. */
  private readonly syncedIdSets = new Set<Set<string>>();

  constructor(
    private readonly api: ApiClient,
    private readonly repository: CollectionRepository,
  ) {}

  async loadState(): Promise<void> {
    const cursor = await this.repository.getCursor();
    this.stateStore.setState({isIncomplete: cursor === null});
  }

  /**
   * Sends a request that changes server records and resolves once the replica shows the change. `getChanges` writes
   * the reply through, which saves a round trip; the sync that follows delivers any side effect.
   */
  async runMutation<Reply>(
    sendRequest: () => Promise<Reply>,
    getChanges?: (reply: Reply) => ChangeSet,
  ): Promise<Reply> {
    const syncedIds = new Set<string>();
    this.syncedIdSets.add(syncedIds);
    try {
      const reply = await sendRequest();
      const changes = getChanges?.(reply);
      // A page that overtook the reply may hold a newer version, which no later page would deliver again.
      if (changes && !listChangedIds(changes).some(id => syncedIds.has(id))) {
        await this.repository.applyChanges(changes);
        void this.requestSync();
      } else {
        await this.requestSync();
      }
      return reply;
    } catch (error) {
      // A refusal such as 402 or 404 can mean that the replica is out of date.
      if (error instanceof ApiError) {
        void this.requestSync();
      }
      throw error;
    } finally {
      this.syncedIdSets.delete(syncedIds);
    }
  }

  private async runSync(): Promise<void> {
    const results = await Promise.allSettled([
      this.pullRecords(),
      this.pullEntitlement(),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    this.stateStore.setState({error: failure?.reason ?? null});
  }

  private async pullRecords(): Promise<void> {
    let cursor = await this.repository.getCursor();
    let hasMore = true;
    while (hasMore) {
      const page = await fetchSyncPage(this.api, cursor);
      for (const syncedIds of this.syncedIdSets) {
        listChangedIds(page).forEach(id => syncedIds.add(id));
      }
      await this.repository.applyChanges(page);
      ({cursor, hasMore} = page);
      this.stateStore.setState({isIncomplete: hasMore});
    }
  }

  private async pullEntitlement(): Promise<void> {
    const storedEntitlement = await this.repository.getEntitlement();
    const entitlement = await fetchEntitlement(this.api);
    if (!isEqual(entitlement, storedEntitlement)) {
      await this.repository.applyChanges({entitlement});
    }
  }
}
