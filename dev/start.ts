import {runUntilShutdown} from '../server/src/runUntilShutdown';
import {portSchema, StartupError} from '../server/src/settings/settings';
import {readDevEnvironment} from './server/environment';
import {startSeeding} from './server/seed/startSeeding';
import {startDevServer} from './server/startDevServer';
import {type RunningPreview, startPreview} from './web/previewServer';

const DEFAULT_PREVIEW_PORT = 5173;

function readPreviewPort(): number {
  const result = portSchema
    .min(1)
    .default(DEFAULT_PREVIEW_PORT)
    .safeParse(readDevEnvironment().PREVIEW_PORT);
  if (!result.success) {
    throw new StartupError(
      'Invalid settings: PREVIEW_PORT must be a port from 1 to 65535.',
    );
  }
  return result.data;
}

async function openPreview(
  port: number,
  apiUrl: string,
): Promise<RunningPreview> {
  try {
    return await startPreview({port, apiUrl});
  } catch (cause) {
    // Vite replaces EADDRINUSE with an error that has no code.
    throw (cause as Error).message.includes('already in use')
      ? new StartupError(
          `Port ${port} is in use. Stop the program that uses it, or set PREVIEW_PORT to a free port.`,
          {cause},
        )
      : cause;
  }
}

runUntilShutdown(async () => {
  const previewPort = readPreviewPort();
  const server = await startDevServer();
  const preview = await openPreview(previewPort, server.url).catch(
    async (error: unknown) => {
      await server.close();
      throw error;
    },
  );
  console.log(`Mintgauge API:     ${server.url}`);
  console.log(`Mintgauge preview: ${preview.url}`);
  const stopSeeding = startSeeding(server.dependencies);
  return {
    async close(): Promise<void> {
      await stopSeeding();
      await preview.close();
      await server.close();
    },
  };
});
