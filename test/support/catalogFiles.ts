import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {
  importCatalog,
  type ImportSummary,
} from '../../server/src/catalog/import/importCatalog';
import type {Pool} from '../../server/src/database/pool';

type FileContents = Record<string, string | Uint8Array>;

export function createCardTable(...rows: string[]): string {
  return [
    'category,subjectName,year,setName,setCode,manufacturer,cardNumber,setSize',
    ...rows,
  ].join('\n');
}

/** Writes `files` (contents by relative path) to a temporary directory for the duration of `operation`. */
export async function runWithFiles<Result>(
  files: FileContents,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'mintgauge-catalog-'));
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      await mkdir(dirname(join(directory, relativePath)), {recursive: true});
      await writeFile(join(directory, relativePath), content);
    }
    return await operation(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}

export function importFiles(
  pool: Pool,
  files: FileContents,
): Promise<ImportSummary> {
  return runWithFiles(files, directory => importCatalog(pool, [directory]));
}
