import {setImmediate} from 'node:timers/promises';
import type {ImportOptions, RejectedRow} from '@mintgauge/core';
import {chunk} from 'es-toolkit';
import {type FileProfile, inferFileProfile} from './rows/inferFileProfile';
import {type ImportRow, parseRow} from './rows/parseRow';
import {readTable} from './table/readTable';

/** Rows converted between two turns of the event loop. */
const PARSE_BATCH_SIZE = 500;

export interface ImportFile {
  profile: FileProfile;
  rows: ImportRow[];
  rejectedRows: RejectedRow[];
}

export async function parseImportFile(
  bytes: Buffer,
  options: ImportOptions = {},
): Promise<ImportFile> {
  const table = await readTable(bytes);
  const file: ImportFile = {
    profile: inferFileProfile(table, options),
    rows: [],
    rejectedRows: [],
  };
  for (const batch of chunk(table.rows, PARSE_BATCH_SIZE)) {
    await setImmediate();
    for (const tableRow of batch) {
      const outcome = parseRow(file.profile, tableRow);
      if (outcome.status === 'ok') {
        file.rows.push(outcome.row);
      } else {
        file.rejectedRows.push({line: tableRow.line, reason: outcome.reason});
      }
    }
  }
  return file;
}
