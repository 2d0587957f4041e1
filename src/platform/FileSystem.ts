/**
 * A "/"-separated path relative to the app's private storage, such as "jobs/ID/front.jpg".
 * It is relative because the absolute location changes with each iOS app update.
 */
export type StoragePath = string;

export interface StoredFile {
  path: StoragePath;
  mimeType: string;
}

export interface FileEntry {
  path: StoragePath;
  sizeBytes: number;
}

/** Thrown by a write when the device has no space left. */
export class StorageFullError extends Error {
  constructor(path: StoragePath) {
    super(`No space left to write path=${path}`);
  }
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileSystem {
  /** Copies the `uri` of a `Photo` or a `PickedDocument`. */
  copyIntoStorage(sourceUri: string, path: StoragePath): Promise<void>;
  /** Rejects and leaves no file unless the response status is 200. */
  downloadFile(url: string, path: StoragePath): Promise<void>;
  /** Writes `text` as UTF-8. */
  writeTextFile(path: StoragePath, text: string): Promise<void>;
  readBase64(path: StoragePath): Promise<string>;
  hasFile(path: StoragePath): Promise<boolean>;
  /** Returns the files directly inside `directory`; none if it does not exist. */
  listFiles(directory: StoragePath): Promise<FileEntry[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Returns a URI for `Image`. It is valid until the app restarts, so never store it. */
  getDisplayUri(path: StoragePath): Promise<string>;
  /** Adds the file to a multipart body for `fetch`, named by the last segment of its path. */
  appendToFormData(
    formData: FormData,
    fieldName: string,
    file: StoredFile,
  ): Promise<void>;
}

export function getFileName(path: StoragePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the empty string for a path at the storage root. */
export function getParentDirectory(path: StoragePath): StoragePath {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}
