import {
  type FileSystem,
  getFileName,
  getParentDirectory,
  StorageFullError,
  type StoredFile,
} from '../../src/platform';

/** App storage in memory. A source URI is anything that `fetch` reads, such as a data URI. */
export class MemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Buffer>();
  /** A write beyond this count fails as on a full disk. */
  maxFileCount = Infinity;

  copyIntoStorage(sourceUri: string, path: string) {
    return this.downloadFile(sourceUri, path);
  }

  async downloadFile(url: string, path: string) {
    const response = await fetch(url);
    if (response.status !== 200) {
      throw new Error(`GET ${url} answered ${response.status}`);
    }
    this.writeFile(path, Buffer.from(await response.arrayBuffer()));
  }

  async writeTextFile(path: string, text: string) {
    this.writeFile(path, Buffer.from(text));
  }

  async readBase64(path: string) {
    return this.readFile(path).toString('base64');
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async listFiles(directory: string) {
    return [...this.files]
      .filter(([path]) => getParentDirectory(path) === directory)
      .map(([path, bytes]) => ({path, sizeBytes: bytes.length}));
  }

  async deletePath(path: string) {
    for (const filePath of this.files.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  async getDisplayUri(path: string) {
    return `memory://${path}`;
  }

  async appendToFormData(
    formData: FormData,
    fieldName: string,
    {path, mimeType}: StoredFile,
  ) {
    const blob = new Blob([new Uint8Array(this.readFile(path))], {
      type: mimeType,
    });
    formData.append(fieldName, blob, getFileName(path));
  }

  private readFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`No file at path=${path}`);
    }
    return bytes;
  }

  private writeFile(path: string, bytes: Buffer) {
    if (this.files.size >= this.maxFileCount) {
      throw new StorageFullError(path);
    }
    this.files.set(path, bytes);
  }
}
