import {getRectangleCorners} from '../geometry';
import {
  CHANNEL_COUNT,
  warpQuadrilateral,
  type CardImage,
  type RasterImage,
} from '../image';
import {runModel, type FloatTensor} from '../inference/onnxRuntime';

/** The model's input contract, which training/wear/layout.py also declares. */
export const MODEL_LAYOUT = {
  pixelsPerMm: 12,
  marginPixels: 16,
  cornerZonePixels: 48,
  edgeCellPixels: 8,
  surfaceInsetPixels: 6,
  surfaceCellPixels: 12,
} as const;

export interface CornerMeasurement {
  whiteningMm2: number;
  /** Radius of the circular corner that lacks the same area, whether a die or wear removed it. */
  radiusMm: number;
  /** Log odds that the corner was rounded at the factory. */
  dieCutLogit: number;
}

/** Mean depth, in millimetres, of each kind of damage in each cell of an edge, in order of rising x or y. */
export type EdgeProfiles = Record<
  'edge_whitening' | 'edge_chipping' | 'dent',
  Float32Array
>;

/** Probability of each kind of damage in each surface cell, row-major. */
export interface SurfaceMaps extends Record<
  'crease' | 'scratch' | 'stain',
  Float32Array
> {
  columnCount: number;
}

export interface WearMaps {
  /** Clockwise from the top left. */
  corners: CornerMeasurement[];
  edges: Record<'top' | 'bottom' | 'left' | 'right', EdgeProfiles>;
  surface: SurfaceMaps;
}

/** Resamples a side to the model's fixed resolution and margin, so that the model never learns the photo's size. */
export function createModelImage(cardImage: CardImage): RasterImage {
  const scale = cardImage.pixelsPerMm / MODEL_LAYOUT.pixelsPerMm;
  const inset = cardImage.marginPixels - MODEL_LAYOUT.marginPixels * scale;
  const width = cardImage.width - 2 * inset;
  const height = cardImage.height - 2 * inset;
  return warpQuadrilateral(
    cardImage,
    getRectangleCorners({x: inset, y: inset, width, height}),
    {
      width: Math.round(width / scale),
      height: Math.round(height / scale),
    },
  );
}

/** Splits a tensor into consecutive vectors of `length` elements. */
function splitTensor({data}: FloatTensor, length: number): Float32Array[] {
  return Array.from({length: data.length / length}, (_, index) =>
    data.subarray(index * length, (index + 1) * length),
  );
}

function readEdgePair(tensor: FloatTensor): EdgeProfiles[] {
  const profiles = splitTensor(tensor, tensor.dims[2]);
  return [0, 3].map(offset => ({
    edge_whitening: profiles[offset],
    edge_chipping: profiles[offset + 1],
    dent: profiles[offset + 2],
  }));
}

/** Runs the wear model on the result of `createModelImage`. */
export async function runWearModel(
  {data, width, height}: RasterImage,
  modelPath: string,
): Promise<WearMaps> {
  const [corners, horizontalEdges, verticalEdges, surface] = await runModel(
    modelPath,
    {
      data: new Float32Array(data),
      dims: [1, height, width, CHANNEL_COUNT],
    },
  );
  const [top, bottom] = readEdgePair(horizontalEdges);
  const [left, right] = readEdgePair(verticalEdges);
  const [, , rowCount, columnCount] = surface.dims;
  const [crease, scratch, stain] = splitTensor(surface, rowCount * columnCount);
  return {
    corners: splitTensor(corners, corners.dims[1]).map(
      ([whiteningMm2, radiusMm, dieCutLogit]) => ({
        whiteningMm2,
        radiusMm,
        dieCutLogit,
      }),
    ),
    edges: {top, bottom, left, right},
    surface: {crease, scratch, stain, columnCount},
  };
}
