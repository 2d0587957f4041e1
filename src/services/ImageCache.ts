import {MAX_SIGNED_URL_BATCH_SIZE} from '@mintgauge/core';
import DataLoader from 'dataloader';
import {noop, sumBy} from 'es-toolkit';
import type {FileSystem, StoragePath} from '../platform';
import type {ApiClient} from './api/ApiClient';
import {fetchSignedUrls} from './api/imageApi';

/** About one frame: the images that one render asks for share a request. */
const IMAGE_BATCH_WINDOW_MS = 16;

/** Keeps downloaded images as files named by id, since signed URLs expire and an id's content never changes. */
export class ImageCache {
  private readonly pendingFiles = new Map<string, Promise<void>>();
  private readonly signedUrlLoader = new DataLoader<string, string>(
    imageIds => this.loadSignedUrls(imageIds),
    {
      cache: false,
      maxBatchSize: MAX_SIGNED_URL_BATCH_SIZE,
      batchScheduleFn: dispatch => setTimeout(dispatch, IMAGE_BATCH_WINDOW_MS),
    },
  );

  constructor(
    private readonly api: ApiClient,
    private readonly fileSystem: FileSystem,
    private readonly directory: StoragePath,
  ) {}

  /** Returns a URI for `Image`, downloading the file if it is not cached. */
  async getUri(imageId: string): Promise<string> {
    await this.cacheImage(imageId);
    return this.fileSystem.getDisplayUri(this.getPath(imageId));
  }

  async readBase64(imageId: string): Promise<string> {
    await this.cacheImage(imageId);
    return this.fileSystem.readBase64(this.getPath(imageId));
  }

  /** Downloads the image unless it is cached. Concurrent calls share one download. */
  cacheImage(imageId: string, signedUrl?: string): Promise<void> {
    const filePromise =
      this.pendingFiles.get(imageId) ??
      this.downloadMissingFile(imageId, signedUrl).finally(() =>
        this.pendingFiles.delete(imageId),
      );
    this.pendingFiles.set(imageId, filePromise);
    return filePromise;
  }

  async getSizeBytes(): Promise<number> {
    return sumBy(
      await this.fileSystem.listFiles(this.directory),
      file => file.sizeBytes,
    );
  }

  deleteImage(imageId: string): Promise<void> {
    return this.fileSystem.deletePath(this.getPath(imageId));
  }

  /** Deletes every file, including those whose download is still running. */
  deleteAllImages(): Promise<void> {
    for (const [imageId, filePromise] of this.pendingFiles) {
      filePromise.then(() => this.deleteImage(imageId)).catch(noop);
    }
    return this.fileSystem.deletePath(this.directory);
  }

  private getPath(imageId: string): StoragePath {
    return `${this.directory}/${imageId}.jpg`;
  }

  private async downloadMissingFile(
    imageId: string,
    signedUrl?: string,
  ): Promise<void> {
    const path = this.getPath(imageId);
    if (!(await this.fileSystem.hasFile(path))) {
      const url = signedUrl ?? (await this.signedUrlLoader.load(imageId));
      await this.fileSystem.downloadFile(url, path);
    }
  }

  private async loadSignedUrls(
    imageIds: readonly string[],
  ): Promise<(string | Error)[]> {
    const {images} = await fetchSignedUrls(this.api, imageIds);
    const urlsById = new Map(images.map(image => [image.id, image.url]));
    return imageIds.map(
      imageId =>
        urlsById.get(imageId) ?? new Error(`No image with imageId=${imageId}`),
    );
  }
}
