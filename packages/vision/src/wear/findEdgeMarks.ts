import {sumBy} from 'es-toolkit';
import type {Rectangle} from '../geometry';
import type {SideCapture, WearMark} from './SideWear';
import {MODEL_LAYOUT, type EdgeProfiles, type WearMaps} from './wearModel';

type EdgeName = keyof WearMaps['edges'];
type CardSize = Pick<SideCapture, 'widthMm' | 'heightMm'>;

const EDGE_NAMES: readonly EdgeName[] = ['top', 'bottom', 'left', 'right'];
/** The model reports up to these depths on undamaged edges; only the excess counts. */
const NOISE_FLOORS: readonly {kind: keyof EdgeProfiles; floorMm: number}[] = [
  {kind: 'edge_whitening', floorMm: 0.008},
  {kind: 'edge_chipping', floorMm: 0.04},
  {kind: 'dent', floorMm: 0.08},
];
/** Damaged cells within 4 mm of each other form one mark. */
const MAX_GAP_CELL_COUNT = 6;
const EVEN_LINE_SHARE = 0.8;
const EVEN_LINE_REACH_CELL_COUNT = 1;
const BOUNDS_PADDING_MM = 1.2;
const CELL_MM = MODEL_LAYOUT.edgeCellPixels / MODEL_LAYOUT.pixelsPerMm;
export const CORNER_ZONE_MM =
  MODEL_LAYOUT.cornerZonePixels / MODEL_LAYOUT.pixelsPerMm;

/** Wear is ragged, while light on a clean cut is even, so most of the even part of a profile is removed. */
function removeEvenLine(depthsMm: Float32Array): Float32Array {
  return depthsMm.map(
    (depthMm, index) =>
      depthMm -
      EVEN_LINE_SHARE *
        Math.min(
          ...depthsMm.subarray(
            Math.max(0, index - EVEN_LINE_REACH_CELL_COUNT),
            index + EVEN_LINE_REACH_CELL_COUNT + 1,
          ),
        ),
  );
}

/** Returns the cell indexes of each run of depths above `floorMm`. */
function findRuns(depthsMm: Float32Array, floorMm: number): number[][] {
  const runs: number[][] = [];
  let previousIndex = -Infinity;
  depthsMm.forEach((depthMm, index) => {
    if (depthMm > floorMm) {
      if (index - previousIndex > MAX_GAP_CELL_COUNT) {
        runs.push([]);
      }
      runs[runs.length - 1].push(index);
      previousIndex = index;
    }
  });
  return runs;
}

function locateRun(
  run: number[],
  edgeName: EdgeName,
  {widthMm, heightMm}: CardSize,
): Rectangle {
  const start = CORNER_ZONE_MM + run[0] * CELL_MM - BOUNDS_PADDING_MM;
  const length =
    (run[run.length - 1] - run[0] + 1) * CELL_MM + 2 * BOUNDS_PADDING_MM;
  const offset =
    {top: 0, bottom: heightMm, left: 0, right: widthMm}[edgeName] -
    BOUNDS_PADDING_MM;
  const thickness = 2 * BOUNDS_PADDING_MM;
  return edgeName === 'top' || edgeName === 'bottom'
    ? {x: start, y: offset, width: length, height: thickness}
    : {x: offset, y: start, width: thickness, height: length};
}

/** Returns each stretch of whitening, chipping or denting between the corners, with its area. */
export function findEdgeMarks(
  edges: WearMaps['edges'],
  cardSize: CardSize,
): WearMark[] {
  return EDGE_NAMES.flatMap(edgeName =>
    NOISE_FLOORS.flatMap(({kind, floorMm}) => {
      const depthsMm = removeEvenLine(edges[edgeName][kind]);
      return findRuns(depthsMm, floorMm).map(run => ({
        kind,
        size: sumBy(run, index => depthsMm[index] - floorMm) * CELL_MM,
        boundsMm: locateRun(run, edgeName, cardSize),
      }));
    }),
  );
}
