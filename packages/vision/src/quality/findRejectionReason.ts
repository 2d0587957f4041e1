import type {RejectionReason} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import {extractFaceLuma, type FaceLuma} from './FaceLuma';
import {isEdgeCutOff} from './isEdgeCutOff';
import {measureBlur} from './measureBlur';
import {measureGlareFraction} from './measureGlare';

/** Even a black card has text or artwork above this luma on 1% of its face. */
const MIN_HIGHLIGHT_LUMA = 40;
const MIN_HIGHLIGHT_FRACTION = 0.01;
/** Edge wear is about 0.5 mm deep, so a wider blur erases it. */
const MAX_BLUR_MM = 0.5;
/** Sharp cards, even with ruled tables, stay below this; a shake of about 2 mm exceeds it. */
const MAX_ANISOTROPY = 3.5;
const MAX_GLARE_FRACTION = 0.15;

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
  if (isEdgeCutOff(side.detection.outline, side.photo)) {
    return 'edge_cut_off';
  }
  const {blurMm, anisotropy} = measureBlur(face);
  return blurMm > MAX_BLUR_MM || anisotropy > MAX_ANISOTROPY ? 'blurred' : null;
}
