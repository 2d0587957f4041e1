import type {CardSide} from '@mintgauge/core';
import sharp from 'sharp';
import {
  computeBoundingBox,
  computeHomography,
  getRectangleCorners,
  mapCorners,
  type Quadrilateral,
} from '../../../packages/vision/src/geometry';
import {clamp} from '../../../packages/vision/src/math';
import type {CardDesign} from '../card/CardDesign';
import {renderCardSide, type RenderedCardSide} from '../card/renderCardSide';
import {hashToUnitInterval} from '../random';
import type {PhotoScene} from './PhotoScene';
import {renderTable} from './renderTable';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** A phone's main camera: 26 mm equivalent, in lengths of the photo's long side. */
const FOCAL_LENGTH = 0.75;
const SHADOW_OFFSET_MM = 0.35;
const SHADOW_SIGMA_MM = 0.3;
/** The smallest sigma that sharp accepts. */
const MIN_BLUR_SIGMA = 0.3;

export interface RenderedPhoto {
  jpeg: Buffer;
  /** Exact photo positions of the side's top left, top right, bottom right and bottom left corners. */
  corners: Quadrilateral;
}

/** Projects the card's corners through a pinhole camera. */
function projectCorners(
  {widthMm, heightMm}: CardDesign,
  scene: PhotoScene,
): Quadrilateral {
  const {widthPixels, heightPixels, offsetFractions} = scene;
  const pixelsPerMm = (scene.cardHeightFraction * heightPixels) / heightMm;
  const focalLength = FOCAL_LENGTH * Math.max(widthPixels, heightPixels);
  const rotation = scene.rotationDegrees * RADIANS_PER_DEGREE;
  const tilt = scene.tiltDegrees * RADIANS_PER_DEGREE;
  const tiltX = Math.cos(scene.tiltDirectionDegrees * RADIANS_PER_DEGREE);
  const tiltY = Math.sin(scene.tiltDirectionDegrees * RADIANS_PER_DEGREE);
  const cardCorners = getRectangleCorners({
    x: -widthMm / 2,
    y: -heightMm / 2,
    width: widthMm,
    height: heightMm,
  });
  return mapCorners(cardCorners, corner => {
    const x =
      pixelsPerMm *
        (corner.x * Math.cos(rotation) - corner.y * Math.sin(rotation)) +
      offsetFractions[0] * widthPixels;
    const y =
      pixelsPerMm *
        (corner.x * Math.sin(rotation) + corner.y * Math.cos(rotation)) +
      offsetFractions[1] * heightPixels;
    const recession = x * tiltX + y * tiltY;
    const foreshortening = recession * (1 - Math.cos(tilt));
    const scale = focalLength / (focalLength + recession * Math.sin(tilt));
    return {
      x: widthPixels / 2 + scale * (x - foreshortening * tiltX),
      y: heightPixels / 2 + scale * (y - foreshortening * tiltY),
    };
  });
}

/** Draws the card and its shadow onto `pixels`. `cardCorners` are in the pixels of `card`. */
async function compositeCard(
  pixels: Uint8Array,
  scene: PhotoScene,
  card: RenderedCardSide,
  cardCorners: Quadrilateral,
  photoCorners: Quadrilateral,
): Promise<void> {
  const {data, width, height, pixelsPerMm, paddingPixels} = card;
  const shadow = await sharp(data, {raw: {width, height, channels: 4}})
    .extractChannel('alpha')
    .raw()
    .toBuffer()
    .then(alpha =>
      sharp(alpha, {raw: {width, height, channels: 1}})
        .blur(Math.max(MIN_BLUR_SIGMA, SHADOW_SIGMA_MM * pixelsPerMm))
        .toColourspace('b-w')
        .raw()
        .toBuffer(),
    );
  const lightDirection = scene.lightDirectionDegrees * RADIANS_PER_DEGREE;
  const shadowDistance = SHADOW_OFFSET_MM * pixelsPerMm;
  const shadowOffset =
    Math.round(shadowDistance * Math.sin(lightDirection)) * width +
    Math.round(shadowDistance * Math.cos(lightDirection));
  const homography = Float64Array.from(
    computeHomography(photoCorners, cardCorners),
  );
  const bounds = computeBoundingBox(photoCorners);
  const [left, right] = [
    bounds.x - paddingPixels,
    bounds.x + bounds.width + paddingPixels,
  ].map(x => clamp(Math.round(x), 0, scene.widthPixels));
  const [top, bottom] = [
    bounds.y - paddingPixels,
    bounds.y + bounds.height + paddingPixels,
  ].map(y => clamp(Math.round(y), 0, scene.heightPixels));
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = column + 0.5;
      const y = row + 0.5;
      const scale = 1 / (homography[6] * x + homography[7] * y + homography[8]);
      const sourceX =
        (homography[0] * x + homography[1] * y + homography[2]) * scale - 0.5;
      const sourceY =
        (homography[3] * x + homography[4] * y + homography[5]) * scale - 0.5;
      if (
        sourceX < 0 ||
        sourceY < 0 ||
        sourceX >= width - 1 ||
        sourceY >= height - 1
      ) {
        continue;
      }
      const sourceIndex = (sourceY | 0) * width + (sourceX | 0);
      const fractionX = sourceX - (sourceX | 0);
      const fractionY = sourceY - (sourceY | 0);
      const upper = 4 * sourceIndex;
      const lower = upper + 4 * width;
      // Bilinear weights, premultiplied by alpha.
      const upperLeft =
        ((1 - fractionX) * (1 - fractionY) * data[upper + 3]) / 255;
      const upperRight = (fractionX * (1 - fractionY) * data[upper + 7]) / 255;
      const lowerLeft = ((1 - fractionX) * fractionY * data[lower + 3]) / 255;
      const lowerRight = (fractionX * fractionY * data[lower + 7]) / 255;
      const shadowCoverage =
        shadow[clamp(sourceIndex - shadowOffset, 0, shadow.length - 1)] / 255;
      const tableWeight =
        (1 - upperLeft - upperRight - lowerLeft - lowerRight) *
        (1 - scene.shadowOpacity * shadowCoverage);
      const target = 3 * (row * scene.widthPixels + column);
      for (let channel = 0; channel < 3; channel++) {
        pixels[target + channel] =
          0.5 +
          tableWeight * pixels[target + channel] +
          upperLeft * data[upper + channel] +
          upperRight * data[upper + 4 + channel] +
          lowerLeft * data[lower + channel] +
          lowerRight * data[lower + 4 + channel];
      }
    }
  }
}

/** Applies the lens blur, lighting and sensor noise, then encodes the JPEG. */
async function simulateCamera(
  scenePixels: Buffer,
  scene: PhotoScene,
): Promise<Buffer> {
  const {
    widthPixels: width,
    heightPixels: height,
    lightFalloff,
    warmth,
  } = scene;
  const raw = {width, height, channels: 3} as const;
  const blurred =
    scene.blurSigmaPixels < MIN_BLUR_SIGMA
      ? scenePixels
      : await sharp(scenePixels, {raw})
          .blur({sigma: scene.blurSigmaPixels, minAmplitude: 0.05})
          .raw()
          .toBuffer();
  const pixels = new Uint8ClampedArray(
    blurred.buffer,
    blurred.byteOffset,
    blurred.length,
  );
  const lightX = Math.cos(scene.lightDirectionDegrees * RADIANS_PER_DEGREE);
  const lightY = Math.sin(scene.lightDirectionDegrees * RADIANS_PER_DEGREE);
  // Uniform noise of this width has the standard deviation `noiseSigma`.
  const noiseRange = scene.noiseSigma * Math.sqrt(12);
  const noiseSeed = Math.imul(scene.seed, 0x9e3779b9);
  for (let row = 0, offset = 0; row < height; row++) {
    const y = row / height - 0.5;
    for (let column = 0; column < width; column++, offset += 3) {
      const x = column / width - 0.5;
      const gain =
        1 - lightFalloff * (0.4 + x * lightX + y * lightY + x * x + y * y);
      const noise = noiseRange * (hashToUnitInterval(noiseSeed ^ offset) - 0.5);
      pixels[offset] = pixels[offset] * gain * (1 + warmth) + noise;
      pixels[offset + 1] = pixels[offset + 1] * gain + noise;
      pixels[offset + 2] = pixels[offset + 2] * gain * (1 - warmth) + noise;
    }
  }
  return sharp(pixels, {raw}).jpeg({quality: scene.jpegQuality}).toBuffer();
}

function renderSceneTable(scene: PhotoScene): Promise<Buffer> {
  return renderTable(scene.surface, scene.seed, {
    width: scene.widthPixels,
    height: scene.heightPixels,
  });
}

/** Renders a phone photo of one side of a card lying on a table. */
export async function renderCardPhoto(
  design: CardDesign,
  side: CardSide,
  scene: PhotoScene,
): Promise<RenderedPhoto> {
  const pixelsPerMm =
    (scene.cardHeightFraction * scene.heightPixels) / design.heightMm;
  const [card, pixels] = await Promise.all([
    renderCardSide(design, side, pixelsPerMm),
    renderSceneTable(scene),
  ]);
  const cardCorners = getRectangleCorners({
    x: card.paddingPixels,
    y: card.paddingPixels,
    width: design.widthMm * pixelsPerMm,
    height: design.heightMm * pixelsPerMm,
  });
  const corners = projectCorners(design, scene);
  await compositeCard(pixels, scene, card, cardCorners, corners);
  return {jpeg: await simulateCamera(pixels, scene), corners};
}

/** Renders a JPEG photo of the scene's table with no card on it. */
export async function renderEmptyTablePhoto(
  scene: PhotoScene,
): Promise<Buffer> {
  return simulateCamera(await renderSceneTable(scene), scene);
}
