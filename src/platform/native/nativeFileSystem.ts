import {
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {MAX_PHOTO_BYTES} from '@mintgauge/core';
import uuid from 'react-native-uuid';
import {
  type FileSystem,
  getFileName,
  getParentDirectory,
  StorageFullError,
  type StoragePath,
} from '../FileSystem';
import {convertPathToUri, convertUriToPath} from './fileUris';

export function getAbsolutePath(path: StoragePath): string {
  return `${DocumentDirectoryPath}/storage/${path}`;
}

function getFileUri(path: StoragePath): string {
  return convertPathToUri(getAbsolutePath(path));
}

/** Returns an unused absolute path in a directory that the system purges. */
export function createTemporaryPath(): string {
  return `${TemporaryDirectoryPath}/${uuid.v4()}`;
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export async function moveIntoStorage(
  absoluteSourcePath: string,
  path: StoragePath,
): Promise<void> {
  await mkdir(getAbsolutePath(getParentDirectory(path)), {
    NSURLIsExcludedFromBackupKey: true,
  });
  // On iOS, moveFile does not replace an existing file.
  await deleteIfPresent(getAbsolutePath(path));
  await moveFile(absoluteSourcePath, getAbsolutePath(path));
}

/** Writes to a temporary file first, so that a failure leaves no partial file at `path`. */
async function writeAtomically(
  path: StoragePath,
  writeContents: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = createTemporaryPath();
  try {
    await writeContents(temporaryPath);
    await moveIntoStorage(temporaryPath, path);
  } catch (error) {
    // The library has no portable error code for a full disk.
    const {freeSpace} = await getFSInfo();
    await deleteIfPresent(temporaryPath);
    throw freeSpace < MAX_PHOTO_BYTES ? new StorageFullError(path) : error;
  }
}

export const nativeFileSystem: FileSystem = {
  copyIntoStorage: (sourceUri, path) =>
    writeAtomically(path, temporaryPath =>
      copyFile(convertUriToPath(sourceUri), temporaryPath),
    ),
  downloadFile: (url, path) =>
    writeAtomically(path, async toFile => {
      const {statusCode} = await downloadFile({fromUrl: url, toFile}).promise;
      if (statusCode !== 200) {
        throw new Error(
          `Download of path=${path} failed with status=${statusCode}`,
        );
      }
    }),
  writeTextFile: (path, text) =>
    writeAtomically(path, temporaryPath =>
      writeFile(temporaryPath, text, 'utf8'),
    ),
  readBase64: path => readFile(getAbsolutePath(path), 'base64'),
  hasFile: path => exists(getAbsolutePath(path)),
  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({name, size}) => ({path: `${directory}/${name}`, sizeBytes: size}));
  },
  deletePath: path => deleteIfPresent(getAbsolutePath(path)),
  getDisplayUri: async path => getFileUri(path),
  async appendToFormData(formData, fieldName, {path, mimeType}) {
    formData.append(fieldName, {
      uri: getFileUri(path),
      name: getFileName(path),
      type: mimeType,
    });
  },
};
