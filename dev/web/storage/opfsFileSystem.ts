import {
  type FileEntry,
  type FileSystem,
  getFileName,
  getParentDirectory,
  StorageFullError,
  type StoragePath,
} from '../../../src/platform';

const ROOT_DIRECTORY = 'files';

const displayUrisByPath = new Map<StoragePath, string>();

async function openDirectory(
  directory: StoragePath,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...directory.split('/')].filter(
    Boolean,
  )) {
    handle = await handle.getDirectoryHandle(name, options);
  }
  return handle;
}

async function openFile(
  path: StoragePath,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const directory = await openDirectory(getParentDirectory(path), options);
  return directory.getFileHandle(getFileName(path), options);
}

async function readFile(path: StoragePath): Promise<File> {
  return (await openFile(path)).getFile();
}

function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') {
    throw error;
  }
  return null;
}

function revokeDisplayUris(path: StoragePath): void {
  for (const [filePath, uri] of displayUrisByPath) {
    if (filePath === path || filePath.startsWith(`${path}/`)) {
      URL.revokeObjectURL(uri);
      displayUrisByPath.delete(filePath);
    }
  }
}

async function deletePath(path: StoragePath): Promise<void> {
  revokeDisplayUris(path);
  await openDirectory(getParentDirectory(path))
    .then(parent => parent.removeEntry(getFileName(path), {recursive: true}))
    .catch(ignoreNotFound);
}

export async function writeFile(
  path: StoragePath,
  contents: FileSystemWriteChunkType,
): Promise<void> {
  try {
    const stream = await (
      await openFile(path, {create: true})
    ).createWritable();
    await stream.write(contents);
    await stream.close();
    revokeDisplayUris(path);
  } catch (error) {
    throw (error as Error).name === 'QuotaExceededError'
      ? new StorageFullError(path)
      : error;
  }
}

async function downloadFile(url: string, path: StoragePath): Promise<void> {
  const response = await fetch(url);
  if (response.status !== 200) {
    throw new Error(
      `Download of path=${path} failed with status=${response.status}`,
    );
  }
  await writeFile(path, await response.arrayBuffer());
}

/** Files in the origin private file system, which survives a reload. */
export const opfsFileSystem: FileSystem = {
  // Source URIs are object URLs.
  copyIntoStorage: downloadFile,
  downloadFile,
  writeTextFile: writeFile,
  deletePath,
  async readBase64(path) {
    const file = await readFile(path);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split(',')[1]);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(file);
    });
  },
  async hasFile(path) {
    // A write that is interrupted or still in progress leaves an empty file.
    const file = await readFile(path).catch(ignoreNotFound);
    return file !== null && file.size > 0;
  },
  async listFiles(directory) {
    const handle = await openDirectory(directory).catch(ignoreNotFound);
    const entries: FileEntry[] = [];
    for await (const child of handle?.values() ?? []) {
      const file =
        child.kind === 'file' && (await child.getFile().catch(ignoreNotFound));
      if (file) {
        entries.push({path: `${directory}/${file.name}`, sizeBytes: file.size});
      }
    }
    return entries;
  },
  async getDisplayUri(path) {
    const uri =
      displayUrisByPath.get(path) ?? URL.createObjectURL(await readFile(path));
    displayUrisByPath.set(path, uri);
    return uri;
  },
  async appendToFormData(formData, fieldName, {path, mimeType}) {
    const file = await readFile(path);
    formData.append(fieldName, file.slice(0, file.size, mimeType), file.name);
  },
};
