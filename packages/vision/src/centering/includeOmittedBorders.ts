import {refineLine} from './refineLine';
import {straightenStrip, type StraightenedStrip} from './straightenStrip';
import {
  computeColorDistance,
  computeMedianColor,
  findNearestLineDepth,
  MAX_BORDER_COLOR_DISTANCE,
} from './stripProfile';

/** Stays inside the card image's margin. */
const OUTERMOST_DEPTH_MM = -2.7;
/** Colours are read this far from a line, clear of its blur. */
const COLOR_OFFSET_MM = 0.25;
/** Colour distance between the print and the border that a bevel or a shadow does not explain. */
const MIN_PRINT_CONTRAST = 50;

/** Returns the depth of the real cut edge when the band outside `strip`'s edge is the border that the other edges show. */
function findOmittedBorderDepth(
  strip: StraightenedStrip,
  oppositeStrip: StraightenedStrip,
  adjacentStrips: readonly StraightenedStrip[],
): number | null {
  const depthMm = findNearestLineDepth(strip, OUTERMOST_DEPTH_MM);
  // A holder's rails run outside both edges.
  if (
    depthMm === null ||
    findNearestLineDepth(oppositeStrip, OUTERMOST_DEPTH_MM) !== null
  ) {
    return null;
  }
  const borderColor = computeMedianColor(oppositeStrip, 2 * COLOR_OFFSET_MM);
  const computeBorderDistance = (
    source: StraightenedStrip,
    sourceDepthMm: number,
  ): number =>
    computeColorDistance(
      computeMedianColor(source, sourceDepthMm),
      borderColor,
    );
  const bandDistance = computeBorderDistance(strip, depthMm / 2);
  const printDistance = computeBorderDistance(strip, COLOR_OFFSET_MM);
  const tableDistance = computeBorderDistance(strip, depthMm - COLOR_OFFSET_MM);
  const isBorder =
    printDistance > MIN_PRINT_CONTRAST &&
    2 * bandDistance <
      Math.min(printDistance, tableDistance, MAX_BORDER_COLOR_DISTANCE) &&
    adjacentStrips.some(
      adjacent =>
        computeBorderDistance(adjacent, 2 * COLOR_OFFSET_MM) <
        MAX_BORDER_COLOR_DISTANCE,
    );
  return isBorder ? depthMm : null;
}

/** Moves a cut edge outwards where the outline followed the print and left out a narrow or faint border. */
export function includeOmittedBorders(
  strips: readonly StraightenedStrip[],
): StraightenedStrip[] {
  return strips.map((strip, index) => {
    const depthMm = findOmittedBorderDepth(strip, strips[index ^ 1], [
      strips[index ^ 2],
      strips[index ^ 3],
    ]);
    if (depthMm === null) {
      return strip;
    }
    const {cutEdge} = strip;
    const {intercept, slope} = refineLine(strip, depthMm, true);
    return straightenStrip(strip, {
      ...cutEdge,
      intercept: cutEdge.intercept + intercept,
      slope: cutEdge.slope + slope,
    });
  });
}
