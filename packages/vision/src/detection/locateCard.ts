import {
  computeHomography,
  getRectangleCorners,
  type Quadrilateral,
  transformCorners,
} from '../geometry';
import type {RasterImage} from '../image';
import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {computeSigmoid, findMaximumIndex} from '../math';
import {alignEdges} from './alignEdges';
import type {CardHolder} from './CardDetection';
import {
  estimateSizeMm,
  measureCornerDistanceMm,
  projectRectangle,
} from './cardPlane';
import {isPlausibleOutline} from './isPlausibleOutline';
import {PLANE_COUNT, samplePlanes, type SamplingGrid} from './samplePlanes';
import {traceMaskQuadrilateral} from './traceMaskQuadrilateral';

// The grid, the scales and the order of HOLDERS match training/outline.
const MODEL_PATH = resolveModelPath('card-locator.onnx');
const GRID: SamplingGrid = {
  width: 128,
  height: 128,
  tapCountX: 3,
  tapCountY: 3,
};
const MASK_SIZE = 64;
const PHOTO_VIEW_SCALE = 1.08;
const CARD_VIEW_SCALE = 1.35;
const HOLDERS: CardHolder[] = ['none', 'sleeve', 'slab'];

const MAX_CARD_VIEW_COUNT = 3;
/** Well inside the edge network's reach. */
const CONVERGENCE_MM = 4;

export interface CardLocation {
  corners: Quadrilateral;
  /** Log odds that the rectangle is a trading card, by its appearance. */
  cardLogit: number;
  holder: CardHolder;
}

/** Mirrors each square plane about its anti-diagonal. Applying it twice restores the input. */
function reflectPlanes(planes: Float32Array, size: number): Float32Array {
  const reflected = new Float32Array(planes.length);
  for (let index = 0; index < planes.length;) {
    const lastIndex = index + size * size - 1;
    for (let row = 0; row < size; row++) {
      for (let column = 0; column < size; column++) {
        reflected[index++] = planes[lastIndex - column * size - row];
      }
    }
  }
  return reflected;
}

/** Returns the mask, card and holder logits, averaged over the view and its mirror image, whose errors differ. */
async function predictLogits(planes: Float32Array): Promise<Float32Array[]> {
  const dims = [1, PLANE_COUNT, GRID.height, GRID.width];
  const outputs = await runModel(MODEL_PATH, {data: planes, dims});
  const [mask, card, holders] = await runModel(MODEL_PATH, {
    data: reflectPlanes(planes, GRID.width),
    dims,
  });
  return [reflectPlanes(mask.data, MASK_SIZE), card.data, holders.data].map(
    (logits, outputIndex) =>
      logits.map(
        (logit, index) => (logit + outputs[outputIndex].data[index]) / 2,
      ),
  );
}

/** Runs the locator on a rectified square around `region` that is `scale` times as long as the region. */
async function locateInView(
  photo: RasterImage,
  region: Quadrilateral,
  scale: number,
): Promise<CardLocation | null> {
  const {width, height} = estimateSizeMm(region);
  const side = scale * Math.max(width, height);
  const view = projectRectangle(region, {
    x: (width - side) / 2,
    y: (height - side) / 2,
    width: side,
    height: side,
  });
  const [mask, card, holders] = await predictLogits(
    samplePlanes(photo, view, GRID),
  );
  const maskCorners = traceMaskQuadrilateral(
    mask.map(computeSigmoid),
    MASK_SIZE,
  );
  const maskToPhoto = computeHomography(
    getRectangleCorners({x: 0, y: 0, width: MASK_SIZE, height: MASK_SIZE}),
    view,
  );
  const corners = maskCorners && transformCorners(maskToPhoto, maskCorners);
  if (corners === null || !isPlausibleOutline(corners)) {
    return null;
  }
  return {
    corners,
    cardLogit: card[0],
    holder: HOLDERS[findMaximumIndex(holders)],
  };
}

/** Finds a card-like rectangle to within a few millimetres: first in the whole photo, then in closer, rectified views. */
export async function locateCard(
  photo: RasterImage,
): Promise<CardLocation | null> {
  const frame = getRectangleCorners({
    x: 0,
    y: 0,
    width: photo.width,
    height: photo.height,
  });
  let location = await locateInView(photo, frame, PHOTO_VIEW_SCALE);
  for (
    let viewIndex = 0;
    location !== null && viewIndex < MAX_CARD_VIEW_COUNT;
    viewIndex++
  ) {
    const previousCorners = alignEdges(photo, location.corners);
    location = await locateInView(photo, previousCorners, CARD_VIEW_SCALE);
    if (
      location !== null &&
      measureCornerDistanceMm(location.corners, previousCorners) <
        CONVERGENCE_MM
    ) {
      break;
    }
  }
  return location;
}
