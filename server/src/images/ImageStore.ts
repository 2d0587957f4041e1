/** Storage of image files by image id. Ownership and content type are in the `images` table. */
export interface ImageStore {
  /** Resolves once the file is durable. */
  writeImage(imageId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when there is no such file. */
  readImage(imageId: string): Promise<Buffer | null>;
  /** Succeeds when there is no such file. */
  deleteImage(imageId: string): Promise<void>;
}

export interface ImageFile {
  bytes: Uint8Array;
  contentType: string;
}
