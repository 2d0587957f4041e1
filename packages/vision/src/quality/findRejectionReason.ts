import type {RejectionReason} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import {extractFaceLuma, type FaceLuma} from './FaceLuma';
import {measureBlurMm} from './measureBlur';
import {measureGlareFraction} from './measureGlare';

/** A typical border width: past it, a corner and the border beside it are both missing. */
const MAX_CUT_OFF_MM = 3;
/** Even a black card has text or artwork above this luma on 1% of its face. */
const MIN_HIGHLIGHT_LUMA = 40;
const MIN_HIGHLIGHT_FRACTION = 0.01;
/** Edge wear is about 0.5 mm deep, so a wider blur erases it. */
const MAX_BLUR_MM = 0.45;
const MAX_GLARE_FRACTION = 0.15;

/** Returns how far the outermost corner lies outside the photo; negative when all corners are inside. */
function measureCutOffMm({photo, cardImage}: LocatedSide): number {
  const distances = cardImage.outline.corners.flatMap(({x, y}) => [
    -x,
    -y,
    x - photo.width,
    y - photo.height,
  ]);
  return Math.max(...distances) / cardImage.sourcePixelsPerMm;
}

function measureHighlightFraction({luma}: FaceLuma): number {
  let highlightCount = 0;
  for (let index = 0; index < luma.length; index++) {
    highlightCount += luma[index] > MIN_HIGHLIGHT_LUMA ? 1 : 0;
  }
  return highlightCount / luma.length;
}

/** Returns why a side cannot be graded, or null when it can. Holders, tight crops, scans and small photos pass. */
export function findRejectionReason(side: LocatedSide): RejectionReason | null {
  const face = extractFaceLuma(side.cardImage);
  if (measureHighlightFraction(face) < MIN_HIGHLIGHT_FRACTION) {
    return 'too_dark';
  }
  if (measureGlareFraction(face) > MAX_GLARE_FRACTION) {
    return 'glare';
  }
  if (measureCutOffMm(side) > MAX_CUT_OFF_MM) {
    return 'edge_cut_off';
  }
  return measureBlurMm(face) > MAX_BLUR_MM ? 'blurred' : null;
}
