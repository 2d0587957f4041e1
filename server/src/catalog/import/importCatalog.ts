import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {ZodError} from 'zod';
import type {Pool, Queryable} from '../../database/pool';
import {runInTransaction} from '../../database/transaction';
import {
  insertFileHash,
  insertRecords,
  listPokemonSets,
  lockCatalog,
  refreshCatalogIndexes,
} from './catalogImport.repository';
import type {CatalogFormat, CatalogRecord} from './CatalogRecord';
import {JSON_FORMATS, POKEMON_SETS_FORMAT} from './jsonFormats';
import {CATALOG_FILE_PATTERN, readEntries} from './readEntries';
import {TABLE_FORMATS} from './tableFormats';

export interface ImportSummary {
  fileCount: number;
  /** Rows that the catalog did not have. */
  addedCount: number;
}

interface CatalogFile {
  filePath: string;
  format: CatalogFormat;
}

type ProgressListener = (message: string) => void;

const FORMATS = [...TABLE_FORMATS, ...JSON_FORMATS];
const BATCH_SIZE = 5000;
const PROGRESS_ENTRY_COUNT = 50_000;

function createFileError(location: string, error: unknown): Error {
  const reason =
    error instanceof ZodError
      ? `${error.issues[0].path.join('.')}: ${error.issues[0].message}`
      : (error as Error).message;
  return new Error(
    `${location}: ${reason.replace(/\.$/, '')}. The catalog was not changed.`,
    {cause: error},
  );
}

async function listFilePaths(path: string): Promise<string[]> {
  const paths = (await stat(path)).isDirectory()
    ? (await readdir(path, {recursive: true})).map(name => join(path, name))
    : [path];
  const filePaths = paths
    .filter(filePath => CATALOG_FILE_PATTERN.test(filePath))
    .sort();
  if (filePaths.length === 0) {
    throw new Error('expected .csv or .json files, which may be gzipped');
  }
  return filePaths;
}

async function detectFormat(filePath: string): Promise<CatalogFormat> {
  for await (const entry of readEntries(filePath)) {
    const entryKeys = Object.keys(entry ?? {});
    const format = FORMATS.find(({keys}) =>
      keys.every(key => entryKeys.includes(key)),
    );
    if (format === undefined) {
      throw new Error(
        `unknown format; expected one of ${FORMATS.map(({name}) => name).join(', ')}`,
      );
    }
    return format;
  }
  throw new Error('the file has no entries');
}

async function listCatalogFiles(paths: string[]): Promise<CatalogFile[]> {
  const files: CatalogFile[] = [];
  for (const path of paths) {
    let location = path;
    try {
      for (const filePath of await listFilePaths(path)) {
        location = filePath;
        files.push({filePath, format: await detectFormat(filePath)});
      }
    } catch (error) {
      throw createFileError(location, error);
    }
  }
  // Pokémon card files refer to the sets file.
  return files.sort(
    (first, second) =>
      Number(second.format === POKEMON_SETS_FORMAT) -
      Number(first.format === POKEMON_SETS_FORMAT),
  );
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

async function importFile(
  database: Queryable,
  {filePath, format}: CatalogFile,
  reportProgress: ProgressListener,
): Promise<number> {
  if (!(await insertFileHash(database, await hashFile(filePath)))) {
    reportProgress(`${filePath}: already imported`);
    return 0;
  }
  const context = {filePath, pokemonSets: await listPokemonSets(database)};
  let batch: CatalogRecord[] = [];
  let entryCount = 0;
  let addedCount = 0;
  try {
    for await (const entry of readEntries(filePath)) {
      format.convertEntry(entry, context).forEach(record => batch.push(record));
      entryCount += 1;
      if (batch.length >= BATCH_SIZE) {
        addedCount += await insertRecords(database, batch);
        batch = [];
      }
      if (entryCount % PROGRESS_ENTRY_COUNT === 0) {
        reportProgress(`${filePath}: ${entryCount} entries so far`);
      }
    }
    addedCount += await insertRecords(database, batch);
  } catch (error) {
    throw createFileError(`${filePath}, entry ${entryCount + 1}`, error);
  }
  reportProgress(
    `${filePath} (${format.name}): ${entryCount} read, ${addedCount} rows added`,
  );
  return addedCount;
}

/** Adds the files and directories at `paths` to the catalog in one transaction, so a bad file changes nothing. */
export async function importCatalog(
  pool: Pool,
  paths: string[],
  reportProgress: ProgressListener = () => {},
): Promise<ImportSummary> {
  const files = await listCatalogFiles(paths);
  return runInTransaction(pool, async transaction => {
    await lockCatalog(transaction);
    let addedCount = 0;
    for (const file of files) {
      addedCount += await importFile(transaction, file, reportProgress);
    }
    if (addedCount > 0) {
      reportProgress('Updating the search indexes');
      await refreshCatalogIndexes(transaction);
    }
    return {fileCount: files.length, addedCount};
  });
}
