/** react-native-fs on a real temporary directory, with the stricter platform's behavior for each call. */
import {existsSync, mkdirSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {jest} from '@jest/globals';

/** The name needs percent-encoding in a URI. */
export const rootDirectory = mkdtempSync(`${tmpdir()}/mintgauge é#-`);

export const [
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  CachesDirectoryPath,
  TemporaryDirectoryPath,
] = ['Documents', 'Library', 'Library/Caches', 'tmp'].map(name =>
  mkdirSync(`${rootDirectory}/${name}`, {recursive: true})!,
);

/** The library strips the scheme and decodes nothing. */
function stripScheme(path: string) {
  return path.replace(/^file:\/\//, '');
}

export const getFSInfo = jest.fn(async () => ({freeSpace: 1e10}));
export const mkdir = jest.fn((path: string, _options?: object) =>
  fs.mkdir(path, {recursive: true}),
);
export const {readFile, writeFile} = fs;

export async function exists(path: string) {
  return existsSync(path);
}

export function unlink(path: string) {
  return fs.rm(path, {recursive: true});
}

export function copyFile(sourcePath: string, targetPath: string) {
  return fs.copyFile(
    stripScheme(sourcePath),
    targetPath,
    fs.constants.COPYFILE_EXCL,
  );
}

export async function moveFile(sourcePath: string, targetPath: string) {
  await copyFile(sourcePath, targetPath);
  await unlink(stripScheme(sourcePath));
}

export async function readDir(path: string) {
  return Promise.all(
    (await fs.readdir(path)).map(async name =>
      Object.assign(await fs.stat(`${path}/${name}`), {name}),
    ),
  );
}

/** Resolves for every status. */
export function downloadFile({
  fromUrl,
  toFile,
}: {
  fromUrl: string;
  toFile: string;
}) {
  return {
    promise: fetch(fromUrl).then(async response => {
      await fs.writeFile(toFile, Buffer.from(await response.arrayBuffer()));
      return {statusCode: response.status};
    }),
  };
}
