import {
  type Photo,
  PHOTO_JPEG_QUALITY,
  type PixelSize,
} from '../../../src/platform';

/** Returns null for a format that the browser cannot decode. */
export function loadImage(uri: string): Promise<HTMLImageElement | null> {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = uri;
  });
}

export async function createPhoto(blob: Blob): Promise<Photo> {
  const uri = URL.createObjectURL(blob);
  const image = await loadImage(uri);
  return {
    uri,
    // Browsers report no type for HEIC. The server detects the format from the bytes.
    mimeType: blob.type || 'application/octet-stream',
    pixelSize: image && {
      width: image.naturalWidth,
      height: image.naturalHeight,
    },
    sizeBytes: blob.size,
  };
}

export async function renderPhoto(
  {width, height}: PixelSize,
  drawContents: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Photo> {
  const canvas = new OffscreenCanvas(width, height);
  drawContents(canvas.getContext('2d')!);
  return createPhoto(
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    }),
  );
}
