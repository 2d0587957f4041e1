import {existsSync, readFileSync} from 'node:fs';
import {userInfo} from 'node:os';
import {fileURLToPath} from 'node:url';
import {parseEnv} from 'node:util';
import {
  type Environment,
  omitEmptyVariables,
} from '../../server/src/settings/settings';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));
/** Linux packages authenticate the OS user on this socket, but ask for a password over TCP. */
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

function getLocalDatabaseUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/mintgauge_dev`;
  return existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? `${url}?host=${LINUX_SOCKET_DIRECTORY}`
    : url;
}

/** Returns the process's variables over those of `.env`, with a local PostgreSQL as the default `DATABASE_URL`. */
export function readDevEnvironment(): Environment & {DATABASE_URL: string} {
  const fileVariables = existsSync(ENV_FILE_PATH)
    ? (parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')) as Environment)
    : {};
  return {
    DATABASE_URL: getLocalDatabaseUrl(),
    ...omitEmptyVariables(fileVariables),
    ...omitEmptyVariables(process.env),
  };
}
