import {resolve} from 'node:path';

/** npm runs scripts in the project root; INIT_CWD is the directory that the user typed the path in. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
