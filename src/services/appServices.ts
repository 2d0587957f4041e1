import {ApiClient} from './api/ApiClient';
import {checkHealth} from './api/syncApi';
import {ConnectionMonitor} from './ConnectionMonitor';
import {openMigratedDatabase} from './database/openMigratedDatabase';
import {JOB_DATABASE_NAME, JOB_MIGRATIONS, transferJobs} from './jobs/JobStore';
import {SessionService} from './SessionService';
import {openUserServices, type ServiceEnvironment} from './userServices';

/** The services that exist with or without a signed-in user. */
export interface AppServices {
  api: ApiClient;
  connection: ConnectionMonitor;
  sessionService: SessionService;
  close(): Promise<void>;
}

/** Builds the services and restores the stored session. It waits for no request, so the app opens offline. */
export async function openAppServices(
  environment: ServiceEnvironment,
): Promise<AppServices> {
  const {platform, clock} = environment;
  const jobDatabase = await openMigratedDatabase(
    platform.sqlite,
    JOB_DATABASE_NAME,
    JOB_MIGRATIONS,
  );
  const api: ApiClient = new ApiClient({
    baseUrl: platform.apiUrl,
    getToken: () => sessionService.getToken(),
    onTokenRejected: token => sessionService.expireSession(token),
    onReachabilityChange: isReachable =>
      connection.reportReachability(isReachable),
  });
  const connection = new ConnectionMonitor(platform.networkStatus, clock, () =>
    checkHealth(api),
  );
  const sessionService = new SessionService({
    storage: platform.keyValueStorage,
    openUserServices: userId =>
      openUserServices({...environment, api, connection, jobDatabase, userId}),
    transferJobs: (sourceUserId, targetUserId) =>
      transferJobs(jobDatabase, sourceUserId, targetUserId),
  });
  connection.start();
  await sessionService.restoreSession();
  return {
    api,
    connection,
    sessionService,
    async close() {
      connection.stop();
      await sessionService.close();
      await jobDatabase.close();
    },
  };
}
