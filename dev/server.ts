import {runUntilShutdown} from '../server/src/runUntilShutdown';
import {startDevServer} from './server/startDevServer';

runUntilShutdown(async () => {
  const server = await startDevServer();
  console.log(`Mintgauge API: ${server.url}`);
  return server;
});
