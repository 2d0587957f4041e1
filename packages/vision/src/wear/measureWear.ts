import type {LocatedSide} from '../detection';
import {computeDistance} from '../geometry';
import {resolveModelPath} from '../inference/onnxRuntime';
import {findMaximumIndex} from '../math';
import {findEdgeMarks} from './findEdgeMarks';
import {findSurfaceMarks} from './findSurfaceMarks';
import type {SideCapture, SideWear} from './SideWear';
import {createModelImage, runWearModel, type WearMaps} from './wearModel';

const MODEL_PATH = resolveModelPath('wear.onnx');

export function describeCapture({
  side,
  detection,
  cardImage,
}: LocatedSide): SideCapture {
  const {outline, sourcePixelsPerMm, marginPixels, pixelsPerMm} = cardImage;
  return {
    side,
    sourcePixelsPerMm,
    quarterTurnCount: findMaximumIndex(
      outline.corners.map(
        corner => -computeDistance(corner, detection.outline.corners[0]),
      ),
    ),
    widthMm: outline.widthMm,
    heightMm: outline.heightMm,
    marginMm: marginPixels / pixelsPerMm,
  };
}

/** Groups the model's per-cell output into located marks. */
export function summarizeWearMaps(
  maps: WearMaps,
  capture: SideCapture,
): SideWear {
  return {
    ...capture,
    corners: maps.corners,
    marks: [
      ...findEdgeMarks(maps.edges, capture),
      ...findSurfaceMarks(maps.surface),
    ],
  };
}

/** Measures the corners, edges and surface of one side. */
export async function measureWear(side: LocatedSide): Promise<SideWear> {
  const maps = await runWearModel(createModelImage(side.cardImage), MODEL_PATH);
  return summarizeWearMaps(maps, describeCapture(side));
}
