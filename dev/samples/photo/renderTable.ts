import sharp from 'sharp';
import {createRandom} from '../random';

type Color = readonly [number, number, number];
/** Smooth noise from 0 to 1, with one lattice cell per unit of x and y. */
type NoiseFunction = (x: number, y: number) => number;

interface TableSurface {
  darkColor: Color;
  lightColor: Color;
  /** Returns the share of `lightColor` at a position given in photo heights. */
  computeTone(sampleNoise: NoiseFunction, x: number, y: number): number;
}

const LATTICE_SIZE = 256;
/** The texture is enlarged to the photo's size, as a table slightly out of focus would look. */
const MAX_TEXTURE_PIXELS = 1000;

function computeWoodTone(
  sampleNoise: NoiseFunction,
  x: number,
  y: number,
): number {
  const acrossGrain = x + 0.08 * y + 0.05 * sampleNoise(4 * x, 2.5 * y);
  return (
    0.4 * sampleNoise(16 * acrossGrain, y) +
    0.35 * sampleNoise(110 * acrossGrain, 3 * y) +
    0.25 * sampleNoise(420 * acrossGrain, 30 * y)
  );
}

function computeMottledTone(
  sampleNoise: NoiseFunction,
  x: number,
  y: number,
): number {
  return (
    0.35 * sampleNoise(5 * x + y, 5 * y - x) +
    0.2 * sampleNoise(40 * (x + y), 40 * (y - x)) +
    0.45 * sampleNoise(430 * x, 430 * y)
  );
}

function computeWovenTone(
  sampleNoise: NoiseFunction,
  x: number,
  y: number,
): number {
  return (sampleNoise(400 * x, 35 * y) + sampleNoise(35 * x, 400 * y)) / 2;
}

// prettier-ignore
const TABLE_SURFACES = {
  walnut: {darkColor: [52, 31, 20], lightColor: [128, 86, 55], computeTone: computeWoodTone},
  oak: {darkColor: [158, 116, 74], lightColor: [222, 188, 142], computeTone: computeWoodTone},
  slate: {darkColor: [48, 54, 62], lightColor: [82, 89, 99], computeTone: computeMottledTone},
  felt: {darkColor: [22, 68, 56], lightColor: [42, 104, 84], computeTone: computeMottledTone},
  linen: {darkColor: [150, 147, 140], lightColor: [198, 195, 186], computeTone: computeWovenTone},
  laminate: {darkColor: [212, 213, 214], lightColor: [224, 224, 223], computeTone: computeMottledTone},
} as const satisfies Record<string, TableSurface>;

export type TableSurfaceName = keyof typeof TABLE_SURFACES;
export const TABLE_SURFACE_NAMES = Object.keys(
  TABLE_SURFACES,
) as TableSurfaceName[];

function createValueNoise(seed: number): NoiseFunction {
  const random = createRandom(seed);
  const lattice = Float32Array.from({length: LATTICE_SIZE ** 2}, () =>
    random.nextFloat(0, 1),
  );
  const mask = LATTICE_SIZE - 1;
  return (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const weightX = (x - column) ** 2 * (3 - 2 * (x - column));
    const weightY = (y - row) ** 2 * (3 - 2 * (y - row));
    const upperRow = (row & mask) * LATTICE_SIZE;
    const lowerRow = ((row + 1) & mask) * LATTICE_SIZE;
    const left = column & mask;
    const right = (column + 1) & mask;
    const upper =
      lattice[upperRow + left] * (1 - weightX) +
      lattice[upperRow + right] * weightX;
    const lower =
      lattice[lowerRow + left] * (1 - weightX) +
      lattice[lowerRow + right] * weightX;
    return upper + (lower - upper) * weightY;
  };
}

/** Returns the RGB pixels of an evenly lit table top. */
export function renderTable(
  surfaceName: TableSurfaceName,
  seed: number,
  size: {width: number; height: number},
): Promise<Buffer> {
  const {darkColor, lightColor, computeTone} = TABLE_SURFACES[surfaceName];
  const scale = Math.min(
    1,
    MAX_TEXTURE_PIXELS / Math.max(size.width, size.height),
  );
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const sampleNoise = createValueNoise(seed);
  const texture = new Uint8Array(width * height * 3);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const tone = computeTone(sampleNoise, x / height, y / height);
      for (let channel = 0; channel < 3; channel++) {
        texture[offset++] =
          darkColor[channel] +
          (lightColor[channel] - darkColor[channel]) * tone;
      }
    }
  }
  return sharp(texture, {raw: {width, height, channels: 3}})
    .resize({...size, fit: 'fill', kernel: 'linear'})
    .raw()
    .toBuffer();
}
