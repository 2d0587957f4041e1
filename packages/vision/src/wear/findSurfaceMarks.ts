import {sumBy} from 'es-toolkit';
import {computeBoundingBox, type Point, type Rectangle} from '../geometry';
import type {WearMark} from './SideWear';
import {MODEL_LAYOUT, type SurfaceMaps} from './wearModel';

/**
 * A cell counts in proportion to its probability above `floor`, so a mark's size varies smoothly between photos.
 * Artwork on clean graded cards seldom imitates a mark larger than `artworkSize`, which is subtracted.
 */
const MARK_THRESHOLDS = [
  {kind: 'crease', floor: 0.7, artworkSize: 30},
  {kind: 'scratch', floor: 0.4, artworkSize: 0},
  {kind: 'stain', floor: 0.7, artworkSize: 4},
] as const;
/** A crease vanishes over light print, so cells this far apart still join one mark. */
const MAX_GAP_CELL_COUNT = 3;
const MAX_FOLD_EDGE_DISTANCE_CELLS = 0;
const BOUNDS_PADDING_MM = 0.5;
const CELL_MM = MODEL_LAYOUT.surfaceCellPixels / MODEL_LAYOUT.pixelsPerMm;
const INSET_MM = MODEL_LAYOUT.surfaceInsetPixels / MODEL_LAYOUT.pixelsPerMm;

interface DamagedCell extends Point {
  edgeDistance: number;
  weight: number;
}

function listDamagedCells(
  probabilities: Float32Array,
  columnCount: number,
  floor: number,
): DamagedCell[] {
  const rowCount = probabilities.length / columnCount;
  const cells: DamagedCell[] = [];
  probabilities.forEach((probability, index) => {
    if (probability > floor) {
      const x = index % columnCount;
      const y = Math.floor(index / columnCount);
      cells.push({
        x,
        y,
        edgeDistance: Math.min(x, y, columnCount - 1 - x, rowCount - 1 - y),
        weight: (probability - floor) / (1 - floor),
      });
    }
  });
  return cells;
}

function clusterCells(cells: readonly DamagedCell[]): DamagedCell[][] {
  const remainingCells = new Set(cells);
  const clusters: DamagedCell[][] = [];
  for (const seed of remainingCells) {
    remainingCells.delete(seed);
    const cluster = [seed];
    for (const {x, y} of cluster) {
      for (const cell of remainingCells) {
        if (
          Math.max(Math.abs(cell.x - x), Math.abs(cell.y - y)) <=
          MAX_GAP_CELL_COUNT
        ) {
          remainingCells.delete(cell);
          cluster.push(cell);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

function locateCluster(cluster: readonly DamagedCell[]): Rectangle {
  const {x, y, width, height} = computeBoundingBox(cluster);
  return {
    x: INSET_MM + x * CELL_MM - BOUNDS_PADDING_MM,
    y: INSET_MM + y * CELL_MM - BOUNDS_PADDING_MM,
    width: (width + 1) * CELL_MM + 2 * BOUNDS_PADDING_MM,
    height: (height + 1) * CELL_MM + 2 * BOUNDS_PADDING_MM,
  };
}

/** Returns each crease, scratch and stain. */
export function findSurfaceMarks(surface: SurfaceMaps): WearMark[] {
  return MARK_THRESHOLDS.flatMap(({kind, floor, artworkSize}) =>
    clusterCells(
      listDamagedCells(surface[kind], surface.columnCount, floor),
    ).flatMap(cluster => {
      // A fold runs to the card's edge, where the lines of most artwork stop short.
      const isFold =
        kind === 'crease' &&
        cluster.some(cell => cell.edgeDistance <= MAX_FOLD_EDGE_DISTANCE_CELLS);
      const size =
        sumBy(cluster, cell => cell.weight) * CELL_MM -
        (isFold ? 0 : artworkSize);
      return size > 0 ? {kind, size, boundsMm: locateCluster(cluster)} : [];
    }),
  );
}
