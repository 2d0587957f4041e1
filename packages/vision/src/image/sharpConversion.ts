import sharp, {type Sharp} from 'sharp';
import {CHANNEL_COUNT, type RasterImage} from './RasterImage';

/** Starts a sharp pipeline on the pixels of `image`, without copying them. */
export function createSharpPipeline({data, width, height}: RasterImage): Sharp {
  return sharp(data, {raw: {width, height, channels: CHANNEL_COUNT}});
}

/** Runs a sharp pipeline whose output has three 8-bit channels. */
export async function renderSharpPipeline(
  pipeline: Sharp,
): Promise<RasterImage> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return {
    // A plain Uint8Array view keeps pixel loops monomorphic; Buffer has another hidden class.
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}
