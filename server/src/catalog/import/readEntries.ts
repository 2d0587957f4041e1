import {createReadStream} from 'node:fs';
import {type Duplex, PassThrough, pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import Papa from 'papaparse';
import Pick from 'stream-json/filters/Pick.js';
import Parser from 'stream-json/Parser.js';
import StreamArray from 'stream-json/streamers/StreamArray.js';
import StreamValues from 'stream-json/streamers/StreamValues.js';

export const CATALOG_FILE_PATTERN = /\.(csv|json)(\.gz)?$/i;

/** Connects `source` to `stages`. An error in any of them destroys the last, so its reader receives the error. */
function connectStreams(
  source: AsyncIterable<unknown>,
  stages: Duplex[],
): Readable {
  pipeline([source as Readable, ...stages], () => {});
  return stages[stages.length - 1];
}

/** Yields the file's text without a byte order mark. */
async function* readText(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of connectStreams(createReadStream(filePath), [
    /\.gz$/i.test(filePath) ? createGunzip() : new PassThrough(),
  ])) {
    yield decoder.decode(chunk, {stream: true});
  }
}

async function* readCsvEntries(filePath: string): AsyncGenerator<unknown> {
  let header: string[] | undefined;
  const rows: AsyncIterable<string[]> = connectStreams(readText(filePath), [
    Papa.parse(Papa.NODE_STREAM_INPUT, {delimiter: ',', skipEmptyLines: true}),
    // Papa Parse parses the rest of its chunk again after each pause, so the buffer must hold a whole chunk's rows.
    new PassThrough({objectMode: true, highWaterMark: 20_000}),
  ]);
  for await (const cells of rows) {
    if (header === undefined) {
      header = cells;
    } else if (cells.length !== header.length) {
      throw new Error(
        `expected ${header.length} columns, found ${cells.length}`,
      );
    } else {
      yield Object.fromEntries(
        header.map((column, index) => [column, cells[index]]),
      );
    }
  }
}

/** Bulk files are an array, or an object that starts with a `data` array. Any other document is one set or release. */
async function selectJsonStages(filePath: string): Promise<Duplex[]> {
  for await (const head of readText(filePath)) {
    if (/^\s*\[/.test(head)) {
      return [StreamArray.streamArray()];
    }
    if (/^[^[]*"data"\s*:\s*\[/.test(head)) {
      return [Pick.pick({filter: 'data'}), StreamArray.streamArray()];
    }
    break;
  }
  return [StreamValues.streamValues()];
}

async function* readJsonEntries(filePath: string): AsyncGenerator<unknown> {
  const stages = [
    Parser.parser({streamValues: false}),
    ...(await selectJsonStages(filePath)),
  ];
  for await (const {value} of connectStreams(readText(filePath), stages)) {
    yield value;
  }
}

/** Streams the rows of a CSV file or the objects of a JSON file, either of which may be gzipped. */
export function readEntries(filePath: string): AsyncGenerator<unknown> {
  const isCsv =
    CATALOG_FILE_PATTERN.exec(filePath)?.[1].toLowerCase() === 'csv';
  return isCsv ? readCsvEntries(filePath) : readJsonEntries(filePath);
}
