import {type Session, sessionSchema} from '@mintgauge/core';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {KeyValueStorage} from '../platform';
import {ReceiptStore} from './purchases/ReceiptStore';
import type {UserServices} from './userServices';

const SESSION_KEY = 'session';

export interface SessionState {
  session: Session | null;
  /** Null exactly when `session` is null. */
  userServices: UserServices | null;
  /** True when the server refused the last session's token. */
  hasExpired: boolean;
}

interface SessionDependencies {
  storage: KeyValueStorage;
  openUserServices(userId: string): Promise<UserServices>;
  transferJobs(sourceUserId: string, targetUserId: string): Promise<void>;
}

const SIGNED_OUT = {session: null, userServices: null, hasExpired: false};

/** Stores the session and opens and closes the signed-in user's services with it. */
export class SessionService {
  readonly stateStore = createStore<SessionState>(() => SIGNED_OUT);
  readonly receiptStore: ReceiptStore;
  private token: string | null = null;
  private latestTransition: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: SessionDependencies) {
    this.receiptStore = new ReceiptStore(dependencies.storage);
  }

  getToken(): string | null {
    return this.token;
  }

  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      const storedSession =
        await this.dependencies.storage.getItem(SESSION_KEY);
      if (storedSession !== null) {
        await this.openSession(sessionSchema.parse(JSON.parse(storedSession)));
      }
    });
  }

  /** Adopts the session that `requestSession` obtains. An anonymous user's jobs and receipt move to the new account. */
  startSession(requestSession: () => Promise<Session>): Promise<void> {
    return this.runTransition(async previous => {
      const session = await requestSession();
      const {storage, transferJobs} = this.dependencies;
      const previousUser = previous.session?.user;
      const sourceUserIds = (session.mergedUserIds ?? []).concat(
        previousUser?.isAnonymous ? previousUser.id : [],
      );
      for (const sourceUserId of sourceUserIds) {
        await transferJobs(sourceUserId, session.user.id);
        await this.receiptStore.transferReceipt(sourceUserId, session.user.id);
      }
      await storage.setItem(SESSION_KEY, JSON.stringify(session));
      if (previousUser?.id === session.user.id) {
        this.token = session.token;
        this.stateStore.setState({session});
        return;
      }
      await previous.userServices?.close();
      await this.openSession(session);
      await previous.userServices?.deleteReplica();
    });
  }

  /** Once `revokeOnServer` succeeds, signs out and removes the user's jobs, receipt, replica and images. */
  endSession(revokeOnServer: () => Promise<void>): Promise<void> {
    return this.runTransition(async ({session, userServices}) => {
      await revokeOnServer();
      await this.closeSession(false);
      if (session && userServices) {
        await this.receiptStore.deleteUserReceipt(session.user.id);
        const {jobStore} = userServices;
        await jobStore.deleteJobs(jobStore.jobs.map(job => job.id));
        await userServices.deleteReplica();
      }
    });
  }

  /** Handles a 401. The local data stays for the user's next sign-in. */
  expireSession(rejectedToken: string): Promise<void> {
    return this.runTransition(async () => {
      if (rejectedToken === this.token) {
        await this.closeSession(true);
      }
    });
  }

  /** Stops the user's services and keeps the stored session. */
  close(): Promise<void> {
    return this.runTransition(async ({userServices}) => {
      this.token = null;
      await userServices?.close();
    });
  }

  /** Transitions run one at a time, each with its request: that request makes the old token cause 401s elsewhere. */
  private runTransition(
    transition: (state: SessionState) => Promise<void>,
  ): Promise<void> {
    this.latestTransition = this.latestTransition
      .catch(noop)
      .then(() => transition(this.stateStore.getState()));
    return this.latestTransition;
  }

  private async openSession(session: Session): Promise<void> {
    this.token = session.token;
    const userServices = await this.dependencies.openUserServices(
      session.user.id,
    );
    this.stateStore.setState({session, userServices, hasExpired: false});
  }

  private async closeSession(hasExpired: boolean): Promise<void> {
    const {userServices} = this.stateStore.getState();
    await this.dependencies.storage.removeItem(SESSION_KEY);
    this.token = null;
    this.stateStore.setState({...SIGNED_OUT, hasExpired});
    await userServices?.close();
  }
}
