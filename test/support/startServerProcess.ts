import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import type {Environment} from '../../server/src/settings/settings';

const ENTRY_PATHS = {
  production: '../../server/src/main.ts',
  fakeAnalyzer: './fakeAnalyzerEntry.ts',
};
const ADDRESS_PATTERN = /Server listening at ([^"]+)/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts a server in its own process on a free loopback port, and resolves once it is healthy. */
export async function startServerProcess(
  entryName: keyof typeof ENTRY_PATHS,
  environment: Environment,
) {
  const entryPath = fileURLToPath(
    new URL(ENTRY_PATHS[entryName], import.meta.url),
  );
  // The caller's own S3, SMTP and eBay settings must not reach the server.
  const inheritedVariables = Object.entries(process.env).filter(
    ([name]) => !/^(S3|SMTP|EBAY|PUBLIC)_/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: {
      ...Object.fromEntries(inheritedVariables),
      ...environment,
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(
    ([exitCode]) => exitCode as number | null,
  );
  const url = await new Promise<string>((resolve, reject) => {
    const lines = createInterface({input: child.stdout});
    lines.on('line', line => {
      const address = line.match(ADDRESS_PATTERN)?.[1];
      if (address) {
        resolve(address);
      }
    });
    exit.then(exitCode =>
      reject(new Error(`${entryPath} exited with code ${exitCode}`)),
    );
  });
  await fetch(`${url}/health`);

  return {
    url,
    pid: child.pid!,
    /** Sends `signal`, and resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
