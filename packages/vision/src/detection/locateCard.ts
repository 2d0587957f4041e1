import {
  computeHomography,
  getImageCorners,
  getRectangleCorners,
  type Quadrilateral,
  transformCorners,
} from '../geometry';
import type {RasterImage} from '../image';
import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {computeSigmoid} from '../math';
import {alignEdges} from './alignEdges';
import {
  estimateSizeMm,
  measureCornerDistanceMm,
  projectRectangle,
} from './cardPlane';
import {isPlausibleOutline} from './isPlausibleOutline';
import {PLANE_COUNT, samplePlanes, type SamplingGrid} from './samplePlanes';
import {traceMaskQuadrilateral} from './traceMaskQuadrilateral';

// The grid and the scales match training/outline/views.py.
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

const MAX_CARD_VIEW_COUNT = 3;
/** Well inside the edge network's reach. */
const CONVERGENCE_MM = 4;

export interface CardLocation {
  corners: Quadrilateral;
  /** Log odds that the rectangle is a trading card, by its appearance. */
  cardLogit: number;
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

/** Averages the network over the view and its mirror image, whose errors differ. The holder output is only a training aid. */
async function predictMask(
  planes: Float32Array,
): Promise<{mask: Float32Array; cardLogit: number}> {
  const dims = [1, PLANE_COUNT, GRID.height, GRID.width];
  const [mask, card] = await runModel(MODEL_PATH, {data: planes, dims});
  const [reflectedMask, reflectedCard] = await runModel(MODEL_PATH, {
    data: reflectPlanes(planes, GRID.width),
    dims,
  });
  return {
    mask: reflectPlanes(reflectedMask.data, MASK_SIZE).map((logit, index) =>
      computeSigmoid((logit + mask.data[index]) / 2),
    ),
    cardLogit: (card.data[0] + reflectedCard.data[0]) / 2,
  };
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
  const {mask, cardLogit} = await predictMask(samplePlanes(photo, view, GRID));
  const maskCorners = traceMaskQuadrilateral(mask, MASK_SIZE);
  const maskToPhoto = computeHomography(
    getRectangleCorners({x: 0, y: 0, width: MASK_SIZE, height: MASK_SIZE}),
    view,
  );
  const corners = maskCorners && transformCorners(maskToPhoto, maskCorners);
  if (corners === null || !isPlausibleOutline(corners)) {
    return null;
  }
  return {corners, cardLogit};
}

/** Repeats the locator on rectified views of its own result until that settles. */
async function refineLocation(
  photo: RasterImage,
  initialLocation: CardLocation | null,
): Promise<CardLocation | null> {
  let location = initialLocation;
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

/** Finds a card-like rectangle in the whole photo, to within a few millimetres. */
export async function locateCard(
  photo: RasterImage,
): Promise<CardLocation | null> {
  return refineLocation(
    photo,
    await locateInView(photo, getImageCorners(photo), PHOTO_VIEW_SCALE),
  );
}

/** Looks for a trading card that about fills `region`. */
export async function locateCardInRegion(
  photo: RasterImage,
  region: Quadrilateral,
): Promise<CardLocation | null> {
  const location = await locateInView(photo, region, CARD_VIEW_SCALE);
  return location !== null && location.cardLogit > 0
    ? refineLocation(photo, location)
    : null;
}
