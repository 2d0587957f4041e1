export interface PixelSize {
  width: number;
  height: number;
}

/** A photo in temporary storage. `FileSystem.copyIntoStorage` makes it durable. */
export interface Photo {
  uri: string;
  mimeType: string;
  /** Null for a native camera photo, and when the device cannot decode the format, such as HEIC in a browser. */
  pixelSize: PixelSize | null;
  /** Null when the source does not report it. */
  sizeBytes: number | null;
}

export interface ImagePicker {
  /** Returns up to `maxCount` photos at full resolution, in selection order; none when cancelled. */
  pickPhotos(options: {maxCount: number}): Promise<Photo[]>;
}

export interface CropOptions {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Cropper {
  /** Opens the crop and straighten step on the whole photo. Never downscales. Returns null when cancelled. */
  cropPhoto(photo: Photo, options: CropOptions): Promise<Photo | null>;
}

/** JPEG quality, from 0 to 1, of a photo that an adapter encodes. Lower values blur edge wear. */
export const PHOTO_JPEG_QUALITY = 0.95;
