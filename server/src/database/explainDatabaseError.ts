import pg from 'pg';
import {StartupError} from '../settings/settings';
import {getErrorCode} from './errorCodes';

export const UNKNOWN_DATABASE = '3D000';
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

function describeRemedy(error: unknown, databaseUrl: string): string {
  const {host, port, user, database} = new pg.Client(databaseUrl);
  const code = getErrorCode(error);
  const reason = (error as Error).message || String(code);
  // The driver reports a missing password itself, during the SASL exchange, with no SQLSTATE.
  if (code === INVALID_PASSWORD || reason.startsWith('SASL')) {
    return `PostgreSQL needs the correct password for role "${user}". Set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:${port}/DATABASE.`;
  }
  switch (code) {
    case INVALID_AUTHORIZATION:
      return `PostgreSQL refused the login (${reason}). Run "sudo -u postgres createuser --createdb ${user}", or name another role in DATABASE_URL.`;
    case INSUFFICIENT_PRIVILEGE:
      return `PostgreSQL role "${user}" lacks a right (${reason}). As a superuser run 'ALTER ROLE "${user}" CREATEDB', or set DATABASE_URL to a database that the role owns.`;
    case UNKNOWN_DATABASE:
      return `PostgreSQL has no database "${database}". Run "createdb ${database}", or correct DATABASE_URL.`;
    default:
      return `PostgreSQL is unreachable at ${host}:${port} (${reason}). Start it, or set DATABASE_URL to a running server.`;
  }
}

/** Converts a failure to connect to or create a database into one line with its remedy, and no password. */
export function explainDatabaseError(
  error: unknown,
  databaseUrl: string,
): StartupError {
  return new StartupError(describeRemedy(error, databaseUrl), {cause: error});
}
