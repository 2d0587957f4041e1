import type {FaceLuma} from './FaceLuma';

const CELL_SIZE_MM = 1.5;
/** A cell whose darkest pixel is above this luma holds no detail. */
const CLIPPED_LUMA = 243;
/** Ink within two cells of white paper is darker than this; the halo of a reflection is not. */
const HALO_LUMA = 170;
const MIN_HALO_FRACTION = 0.7;

function computeCellMinima({luma, width, height, pixelsPerMm}: FaceLuma): {
  minima: Float32Array;
  columnCount: number;
} {
  const cellSize = Math.round(CELL_SIZE_MM * pixelsPerMm);
  const columnCount = Math.floor(width / cellSize);
  const rowCount = Math.floor(height / cellSize);
  const minima = new Float32Array(columnCount * rowCount).fill(255);
  for (let y = 0; y < rowCount * cellSize; y++) {
    const rowOffset = Math.floor(y / cellSize) * columnCount;
    for (let x = 0; x < columnCount * cellSize; x++) {
      const cellIndex = rowOffset + Math.floor(x / cellSize);
      minima[cellIndex] = Math.min(minima[cellIndex], luma[y * width + x]);
    }
  }
  return {minima, columnCount};
}

/**
 * Returns the share of the face that a reflection clips to white. White card stock clips too, but it ends abruptly at
 * ink, whereas a reflection fades through a halo.
 */
export function measureGlareFraction(face: FaceLuma): number {
  const {minima, columnCount} = computeCellMinima(face);
  const rowCount = minima.length / columnCount;
  let boundaryCount = 0;
  let haloCount = 0;
  for (let row = 3; row < rowCount - 3; row++) {
    for (let column = 3; column < columnCount - 3; column++) {
      const index = row * columnCount + column;
      for (const step of [-1, 1, -columnCount, columnCount]) {
        if (
          minima[index] > CLIPPED_LUMA &&
          minima[index + step] <= CLIPPED_LUMA
        ) {
          boundaryCount++;
          haloCount += Number(
            Math.min(minima[index + step], minima[index + 2 * step]) >
              HALO_LUMA,
          );
        }
      }
    }
  }
  const clippedCount = minima.filter(minimum => minimum > CLIPPED_LUMA).length;
  return haloCount >= MIN_HALO_FRACTION * boundaryCount
    ? clippedCount / minima.length
    : 0;
}
