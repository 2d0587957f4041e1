import {isUtf8} from 'node:buffer';
import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {MAX_IMPORT_ROWS} from '@mintgauge/core';
import Papa from 'papaparse';
import {ApiError} from '../../http/ApiError';
import {
  findHeader,
  type HeaderLocation,
  removeSpacesBeforeQuotes,
} from './findHeader';

/** Characters parsed between two turns of the event loop. It is several times the length of the longest valid row. */
const CHUNK_LENGTH = 65_536;

export interface TableRow {
  /** The 1-based lines of the file on which the row starts and ends. */
  line: number;
  lastLine: number;
  cells: string[];
  hasUnbalancedQuotes: boolean;
}

export interface Table {
  headers: string[];
  /** The rows below the header, without empty rows and repeats of the header. */
  rows: TableRow[];
}

function createFileError(message: string): ApiError {
  return new ApiError(400, 'unreadable_file', message);
}

function parseTable(
  text: string,
  {delimiter, newline, rowIndex: headerIndex}: HeaderLocation,
): Promise<Table> {
  const table: Table = {headers: [], rows: []};
  let rowIndex = 0;
  let line = 1;

  function addRow({data: cells, errors}: Papa.ParseStepResult<string[]>): void {
    const content = cells.join('');
    const lastLine = line + content.split(newline).length - 1;
    if (rowIndex === headerIndex) {
      table.headers = cells.map(cell => cell.trim());
    } else if (
      rowIndex > headerIndex &&
      content.trim() !== '' &&
      !table.headers.every((header, index) => header === cells[index]?.trim())
    ) {
      table.rows.push({
        line,
        lastLine,
        cells,
        hasUnbalancedQuotes: errors.length > 0,
      });
    }
    rowIndex += 1;
    line = lastLine + 1;
  }

  async function* generateChunks(): AsyncGenerator<string> {
    for (
      let offset = 0;
      offset < text.length && table.rows.length <= MAX_IMPORT_ROWS;
      offset += CHUNK_LENGTH
    ) {
      const startLine = line;
      yield text.slice(offset, offset + CHUNK_LENGTH);
      await setImmediate();
      // The parser rereads an unfinished row with each chunk, which would take quadratic time.
      if (line === startLine && offset + CHUNK_LENGTH < text.length) {
        throw createFileError(
          `The row on line ${line} is too long. Check it for a quotation mark that isn't closed.`,
        );
      }
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(generateChunks()), {
      delimiter,
      newline,
      step: addRow,
      complete: () => resolve(table),
      error: reject,
    });
  });
}

/** Splits a delimited text file into its header and rows. Throws an ApiError for a file that is unusable as a whole. */
export async function readTable(bytes: Buffer): Promise<Table> {
  if (!isUtf8(bytes)) {
    throw createFileError(
      "This isn't a UTF-8 CSV file. In Excel, choose Save As, then CSV UTF-8, and import that file.",
    );
  }
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') {
    throw createFileError('This file is empty.');
  }
  const header = findHeader(text);
  if (header === null) {
    throw createFileError(
      "We couldn't find the card names. The file needs a row of column headings, with one called Name, Card or Player.",
    );
  }
  const table = await parseTable(
    removeSpacesBeforeQuotes(text, header.delimiter),
    header,
  );
  if (table.rows.length === 0) {
    throw createFileError('This file has column headings but no cards.');
  }
  if (table.rows.length > MAX_IMPORT_ROWS) {
    throw new ApiError(
      413,
      'too_many_rows',
      `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it and import each part.`,
    );
  }
  return table;
}
