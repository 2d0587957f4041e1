import {MAX_SIGNED_URL_BATCH_SIZE} from '@mintgauge/core';
import DataLoader from 'dataloader';
import type {FileSystem, StoragePath} from '../platform';
import type {ApiClient} from './api/ApiClient';
import {fetchSignedUrls} from './api/imageApi';

/** About one frame: the images that one render asks for share a request. */
export const IMAGE_BATCH_WINDOW_MS = 16;

/** Keeps downloaded images as files named by id, since signed URLs expire and an id's content never changes. */
export class ImageCache {
  private readonly uriPromises = new Map<string, Promise<string>>();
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
  getUri(imageId: string): Promise<string> {
    let uriPromise = this.uriPromises.get(imageId);
    if (!uriPromise) {
      uriPromise = this.loadUri(imageId);
      this.uriPromises.set(imageId, uriPromise);
      uriPromise.catch(() => this.uriPromises.delete(imageId));
    }
    return uriPromise;
  }

  async readBase64(imageId: string): Promise<string> {
    await this.getUri(imageId);
    return this.fileSystem.readBase64(this.getPath(imageId));
  }

  private getPath(imageId: string): StoragePath {
    return `${this.directory}/${imageId}.jpg`;
  }

  private async loadUri(imageId: string): Promise<string> {
    const path = this.getPath(imageId);
    if (!(await this.fileSystem.hasFile(path))) {
      const url = await this.signedUrlLoader.load(imageId);
      await this.fileSystem.downloadFile(url, path);
    }
    return this.fileSystem.getDisplayUri(path);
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
