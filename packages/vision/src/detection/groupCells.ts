import {computeDistance, intersectLines, type Quadrilateral} from '../geometry';
import type {ImageSize} from '../image';
import {estimateSizeMm, projectRectangle} from './cardPlane';

/** A card's share of its cell, the rest being the gap to its neighbours. */
const FILL_FRACTION = 0.95;

type Cell = [
  columnCount: number,
  rowCount: number,
  column: number,
  row: number,
];

const BINDER_PAGE_CENTER: Cell = [3, 3, 1, 1];
/** The middle of three cards side by side, and each of two. */
const ROW_CELLS: Cell[] = [
  [3, 1, 1, 0],
  [2, 1, 0, 0],
  [2, 1, 1, 0],
];

function projectCell(
  region: Quadrilateral,
  [columnCount, rowCount, column, row]: Cell,
): Quadrilateral {
  const size = estimateSizeMm(region);
  const landscape: Quadrilateral =
    size.width >= size.height
      ? region
      : [region[1], region[2], region[3], region[0]];
  const {width, height} = estimateSizeMm(landscape);
  const inset = (1 - FILL_FRACTION) / 2;
  return projectRectangle(landscape, {
    x: ((column + inset) * width) / columnCount,
    y: ((row + inset) * height) / rowCount,
    width: (FILL_FRACTION * width) / columnCount,
    height: (FILL_FRACTION * height) / rowCount,
  });
}

/** Returns where the central card would lie if `region` were a binder page of nine. */
export function getCenterCell(region: Quadrilateral): Quadrilateral {
  return projectCell(region, BINDER_PAGE_CENTER);
}

/** Returns where a card would lie if `region` were two or three cards side by side, nearest to the photo's centre first. */
export function listRowCells(
  region: Quadrilateral,
  {width, height}: ImageSize,
): Quadrilateral[] {
  const measureOffset = ([a, b, c, d]: Quadrilateral): number =>
    computeDistance(intersectLines([a, c], [b, d]), {
      x: width / 2,
      y: height / 2,
    });
  return ROW_CELLS.map(cell => projectCell(region, cell)).sort(
    (first, second) => measureOffset(first) - measureOffset(second),
  );
}
