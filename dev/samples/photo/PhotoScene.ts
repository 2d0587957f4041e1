import {createRandom} from '../random';
import {TABLE_SURFACE_NAMES, type TableSurfaceName} from './renderTable';

/** The camera, table and light of one photo. */
export interface PhotoScene {
  /** Seeds the table's texture and the sensor noise. */
  seed: number;
  widthPixels: number;
  heightPixels: number;
  /** The card's height as a share of the photo's height, before tilt and rotation. */
  cardHeightFraction: number;
  /** Offset of the card's centre from the photo's, as shares of the photo's size. */
  offsetFractions: readonly [x: number, y: number];
  /** Clockwise rotation of the card on the table. */
  rotationDegrees: number;
  /** Angle between the optical axis and the table's normal. */
  tiltDegrees: number;
  /** Direction in the photo in which the table recedes, clockwise from +x. */
  tiltDirectionDegrees: number;
  surface: TableSurfaceName;
  /** Direction in the photo in which shadows fall and the light fades, clockwise from +x. */
  lightDirectionDegrees: number;
  /** Opacity of the card's shadow, from 0 to 1. */
  shadowOpacity: number;
  /** Share of brightness lost from one side of the photo to the other. */
  lightFalloff: number;
  /** Relative gain of red, and loss of blue. */
  warmth: number;
  blurSigmaPixels: number;
  /** Standard deviation of the sensor noise, in 8-bit levels. */
  noiseSigma: number;
  jpegQuality: number;
}

export const PHOTO_SIZE_12_MP = {
  widthPixels: 3024,
  heightPixels: 4032,
} as const;

/** Returns a random, well-taken 3 MP phone photo's parameters. `overrides` replace the drawn values. */
export function createPhotoScene(
  seed: number,
  overrides: Partial<PhotoScene> = {},
): PhotoScene {
  // The complement decorrelates a scene from the card design of the same seed.
  const random = createRandom(~seed);
  return {
    seed,
    widthPixels: 1500,
    heightPixels: 2000,
    cardHeightFraction: random.nextFloat(0.62, 0.76),
    offsetFractions: [
      random.nextFloat(-0.025, 0.025),
      random.nextFloat(-0.025, 0.025),
    ],
    rotationDegrees: random.nextFloat(-6, 6),
    tiltDegrees: random.nextFloat(0, 15),
    tiltDirectionDegrees: random.nextFloat(0, 360),
    surface: random.pickItem(TABLE_SURFACE_NAMES),
    lightDirectionDegrees: random.nextFloat(0, 360),
    shadowOpacity: random.nextFloat(0.15, 0.5),
    lightFalloff: random.nextFloat(0.04, 0.22),
    warmth: random.nextFloat(-0.02, 0.04),
    blurSigmaPixels: random.nextFloat(0.5, 1),
    noiseSigma: random.nextFloat(1, 3),
    jpegQuality: random.nextInteger(82, 94),
    ...overrides,
  };
}
