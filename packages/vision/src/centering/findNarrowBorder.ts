import {clamp} from '../math';
import type {FrameCandidate} from './FrameCandidate';
import {refineLine} from './refineLine';
import type {StraightenedStrip} from './straightenStrip';
import {
  computeColorDistance,
  computeMedianColor,
  findNearestLineDepth,
  MAX_BORDER_COLOR_DISTANCE,
} from './stripProfile';

/** The frame network can take a line up to this deep for the card's edge behind a holder's rail. */
const MAX_WIDTH_MM = 2.2;
/** Where the band's colour is read, as shares of its width. */
const BAND_FRACTIONS = [0.35, 0.65];
/** How far past the line the print's colour is read. The second offset clears the highlight on a rail. */
const PRINT_OFFSETS_MM = [0.25, 0.8];
/** Colour distance that the etching of a foil border does not reach. */
const MIN_PRINT_CONTRAST = 25;
/** A sharp line makes this share of its colour change within this radius; the start of a soft border does not. */
const MIN_SHARPNESS = {radiusMm: 0.12, contrastShare: 0.65} as const;
/** A colour that matches the opposite border also confirms the cut edge. */
const CONFIRMED_CUT_CONFIDENCE = 0.9;

/** Returns the narrow border of a miscut card: a thin band that has the colour of the wide border opposite it. */
export function findNarrowBorder(
  strip: StraightenedStrip,
  oppositeStrip: StraightenedStrip,
): FrameCandidate | null {
  const widthMm = findNearestLineDepth(strip, MAX_WIDTH_MM);
  if (
    widthMm === null ||
    findNearestLineDepth(oppositeStrip, MAX_WIDTH_MM) !== null
  ) {
    return null;
  }
  const bandColors = BAND_FRACTIONS.map(fraction =>
    computeMedianColor(strip, fraction * widthMm),
  );
  const printColors = PRINT_OFFSETS_MM.map(offsetMm =>
    computeMedianColor(strip, widthMm + offsetMm),
  );
  const oppositeColor = computeMedianColor(oppositeStrip, MAX_WIDTH_MM / 2);
  const computePrintDistance = (reference: readonly number[]): number =>
    Math.min(
      ...printColors.map(color => computeColorDistance(color, reference)),
    );
  const bandDistance = Math.max(
    ...bandColors.map(color => computeColorDistance(color, oppositeColor)),
  );
  const printContrast = computePrintDistance(bandColors[1]);
  const localContrast = computeColorDistance(
    computeMedianColor(strip, widthMm - MIN_SHARPNESS.radiusMm),
    computeMedianColor(strip, widthMm + MIN_SHARPNESS.radiusMm),
  );
  if (
    printContrast < MIN_PRINT_CONTRAST ||
    localContrast < MIN_SHARPNESS.contrastShare * printContrast ||
    bandDistance >
      Math.min(
        MAX_BORDER_COLOR_DISTANCE,
        computePrintDistance(oppositeColor) / 2,
      )
  ) {
    return null;
  }
  const {intercept, slope} = refineLine(strip, widthMm, true);
  return {
    cutEdge: {
      ...strip.cutEdge,
      confidence: Math.max(strip.cutEdge.confidence, CONFIRMED_CUT_CONFIDENCE),
    },
    depthMm: intercept,
    skewMm: clamp(slope, -intercept, intercept),
    probability: 1,
    borderProbability: 1,
  };
}
