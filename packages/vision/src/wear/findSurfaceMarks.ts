import {sumBy} from 'es-toolkit';
import {computeBoundingBox, type Point, type Rectangle} from '../geometry';
import type {WearMark} from './SideWear';
import {MODEL_LAYOUT, type SurfaceMaps} from './wearModel';

/**
 * A cell counts in proportion to its probability above `floor`, so a mark's size varies smoothly between photos.
 * The border has little artwork to mistake for damage, so it has its own, lower floor.
 * Artwork on clean graded cards seldom imitates a mark larger than `artworkSize`, which is subtracted.
 */
const MARK_THRESHOLDS = [
  {kind: 'crease', floor: 0.4, borderFloor: 0.4, artworkSize: 20},
  {kind: 'scratch', floor: 0.7, borderFloor: 0.05, artworkSize: 0},
  {kind: 'stain', floor: 0.5, borderFloor: 0.5, artworkSize: 2},
] as const;
/** A crease vanishes over light print, so cells this far apart still join one mark. */
const MAX_GAP_CELL_COUNT = 3;
const BORDER_CELL_COUNT = 2;
/** Summed weight of a crease's outermost cells from which it counts in full. */
const FOLD_END_WEIGHT = 0.4;
const BOUNDS_PADDING_MM = 0.5;
const CELL_MM = MODEL_LAYOUT.surfaceCellPixels / MODEL_LAYOUT.pixelsPerMm;
const INSET_MM = MODEL_LAYOUT.surfaceInsetPixels / MODEL_LAYOUT.pixelsPerMm;

interface DamagedCell extends Point {
  edgeDistance: number;
  weight: number;
}

function listDamagedCells(
  surface: SurfaceMaps,
  thresholds: (typeof MARK_THRESHOLDS)[number],
): DamagedCell[] {
  const {columnCount, [thresholds.kind]: probabilities} = surface;
  const rowCount = probabilities.length / columnCount;
  const cells: DamagedCell[] = [];
  probabilities.forEach((probability, index) => {
    const x = index % columnCount;
    const y = Math.floor(index / columnCount);
    const edgeDistance = Math.min(x, y, columnCount - 1 - x, rowCount - 1 - y);
    const floor =
      edgeDistance < BORDER_CELL_COUNT
        ? thresholds.borderFloor
        : thresholds.floor;
    if (probability > floor) {
      cells.push({
        x,
        y,
        edgeDistance,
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
  return MARK_THRESHOLDS.flatMap(thresholds =>
    clusterCells(listDamagedCells(surface, thresholds)).flatMap(cluster => {
      const {kind, artworkSize} = thresholds;
      // A fold runs to the card's edge, where the lines of most artwork stop short.
      const endWeight = sumBy(cluster, cell =>
        cell.edgeDistance === 0 ? cell.weight : 0,
      );
      const foldShare =
        kind === 'crease' ? Math.min(1, endWeight / FOLD_END_WEIGHT) : 0;
      const size =
        sumBy(cluster, cell => cell.weight) * CELL_MM -
        (1 - foldShare) * artworkSize;
      return size > 0 ? {kind, size, boundsMm: locateCluster(cluster)} : [];
    }),
  );
}
