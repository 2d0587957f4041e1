import {
  DEFECT_KIND_ASPECTS,
  type CornerName,
  type WearScores,
} from '@mintgauge/core';
import {getRectangleCorners, type Rectangle} from '../geometry';
import {clamp, computeMean, computeMedian} from '../math';
import {CORNER_ZONE_MM} from './findEdgeMarks';
import {FRONT_CORNER_NAMES, nameBackCorners} from './nameBackCorners';
import type {DefectKind, SideCapture, SideWear, WearMark} from './SideWear';

export interface SideMark extends WearMark {
  capture: SideCapture;
}

/** The marks behind each sub-score, with sizes weighted by how reliable their side is. */
export type WearEvidence = Record<keyof WearScores, SideMark[]>;

/** The measured radius of a new square corner, and the measured variation between the corners of one new die-cut card. */
const SQUARE_CORNER_RADIUS_MM = 0.15;
const DIE_CUT_TOLERANCE_MM = 0.35;
const BOUNDS_PADDING_MM = 0.8;
/** Foil and artwork imitate light wear, so on graded cards a front's marks predict the grade less than a back's. */
const FRONT_WEIGHTS: Partial<Record<DefectKind, number>> = {
  corner_whitening: 0.3,
  edge_whitening: 0.2,
  scratch: 0.2,
};
/** Without a back, the front's corner stands for both; on worn graded cards the back shows several times as much. */
const SINGLE_FACE_CORNER_WEIGHT = 6;
/** Handling that whitens a card also blunts square corners; beside sharp ones, white is mostly light on a rough cut. */
const BLUNT_CORNER_RADIUS_MM = 0.5;
const MIN_SHARP_CORNER_WEIGHT = 0.1;

/** Returns the largest corner radius that is no sign of wear on this side. */
function findFactoryRadiusMm(side: SideWear, isDieCut: boolean): number {
  return isDieCut
    ? computeMedian(side.corners.map(corner => corner.radiusMm)) +
        DIE_CUT_TOLERANCE_MM
    : SQUARE_CORNER_RADIUS_MM;
}

function locateCorner(
  {widthMm, heightMm}: SideCapture,
  cornerIndex: number,
): Rectangle {
  const sizeMm = CORNER_ZONE_MM + BOUNDS_PADDING_MM;
  const origins = getRectangleCorners({
    x: -BOUNDS_PADDING_MM,
    y: -BOUNDS_PADDING_MM,
    width: widthMm + 2 * BOUNDS_PADDING_MM - sizeMm,
    height: heightMm + 2 * BOUNDS_PADDING_MM - sizeMm,
  });
  return {...origins[cornerIndex], width: sizeMm, height: sizeMm};
}

function getWhiteningWeight(radiusMm: number): number {
  return clamp(
    (radiusMm / BLUNT_CORNER_RADIUS_MM) ** 2,
    MIN_SHARP_CORNER_WEIGHT,
    1,
  );
}

function getMarkWeight({kind, capture}: SideMark, hasBack: boolean): number {
  if (kind === 'corner_whitening' && !hasBack) {
    return SINGLE_FACE_CORNER_WEIGHT;
  }
  return capture.side === 'front' ? (FRONT_WEIGHTS[kind] ?? 1) : 1;
}

/** Sorts both sides' wear by the sub-score that it lowers. Corners are named as seen from the front. */
export function collectEvidence(
  front: SideWear,
  back: SideWear | null,
): WearEvidence {
  const faces = [
    {side: front, cornerNames: FRONT_CORNER_NAMES},
    ...(back === null
      ? []
      : [{side: back, cornerNames: nameBackCorners(front, back)}]),
  ];
  const corners = faces.flatMap(({side}) => side.corners);
  const isDieCut = computeMean(corners.map(corner => corner.dieCutLogit)) > 0;
  const weighMark = (mark: SideMark): SideMark => ({
    ...mark,
    size: mark.size * getMarkWeight(mark, back !== null),
  });

  function listCornerMarks(name: CornerName): SideMark[] {
    const views = faces.map(({side, cornerNames}) => {
      const cornerIndex = cornerNames.indexOf(name);
      const {whiteningMm2, radiusMm} = side.corners[cornerIndex];
      return {
        location: {capture: side, boundsMm: locateCorner(side, cornerIndex)},
        whiteningMm2: whiteningMm2 * Math.sqrt(getWhiteningWeight(radiusMm)),
        roundingMm: Math.max(0, radiusMm - findFactoryRadiusMm(side, isDieCut)),
      };
    });
    return [
      {
        ...views[0].location,
        kind: 'corner_rounding',
        // Missing paper shows on both faces, unlike a shadow or a background that resembles the border.
        size: Math.min(...views.map(view => view.roundingMm)),
      },
      ...views.map(({location, whiteningMm2}) =>
        weighMark({...location, kind: 'corner_whitening', size: whiteningMm2}),
      ),
    ];
  }

  const edgeWhiteningWeight = getWhiteningWeight(
    computeMean(corners.map(corner => corner.radiusMm)),
  );
  const marks = faces.flatMap(({side}) =>
    side.marks.map(mark =>
      weighMark({
        ...mark,
        capture: side,
        size:
          mark.size *
          (mark.kind === 'edge_whitening' ? edgeWhiteningWeight : 1),
      }),
    ),
  );
  return {
    cornerTL: listCornerMarks('cornerTL'),
    cornerTR: listCornerMarks('cornerTR'),
    cornerBL: listCornerMarks('cornerBL'),
    cornerBR: listCornerMarks('cornerBR'),
    edges: marks.filter(({kind}) => DEFECT_KIND_ASPECTS[kind] === 'edges'),
    surface: marks.filter(({kind}) => DEFECT_KIND_ASPECTS[kind] === 'surface'),
  };
}
