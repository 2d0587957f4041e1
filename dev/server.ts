import {runUntilShutdown} from '../server/src/runUntilShutdown';
import {startSeeding} from './server/seed/startSeeding';
import {startDevServer} from './server/startDevServer';

runUntilShutdown(async () => {
  const server = await startDevServer();
  console.log(`Mintgauge API: ${server.url}`);
  const stopSeeding = startSeeding(server.dependencies);
  return {
    async close(): Promise<void> {
      await stopSeeding();
      await server.close();
    },
  };
});
