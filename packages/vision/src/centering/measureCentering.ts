import {
  computeAxisPercentage,
  type AxisLines,
  type CenteringLines,
} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import type {CardImage} from '../image';
import {clamp, findMaximumIndex} from '../math';
import {BORDER_EDGES, getLineDepthMm, sampleBorderStrip} from './borderStrip';
import {findFrameCandidates} from './findFrameCandidates';
import {includeOmittedBorders} from './includeOmittedBorders';
import {locateCutEdges} from './locateCutEdges';
import {selectFrame, type FramePair} from './selectFrame';
import {straightenStrip} from './straightenStrip';

/** A fifth of the way from each end of an edge. On rotated prints, the worse of these agrees best with TAG's figures. */
const MEASURING_POSITIONS = [-0.6, 0.6];

/** Returns an axis's four lines at the measuring position where it is most off-center. */
function readAxisLines(
  pair: FramePair,
  {marginPixels, pixelsPerMm}: CardImage,
  axisLength: number,
): AxisLines {
  const convertToFraction = (depthMm: number): number =>
    clamp((marginPixels + depthMm * pixelsPerMm) / axisLength, 0, 1);
  const readings = MEASURING_POSITIONS.map(position => {
    const [[outerStart, innerStart], [outerEnd, innerEnd]] = pair.map(
      ({cutEdge, depthMm, skewMm}) => {
        const cutDepthMm = getLineDepthMm(cutEdge, position);
        return [cutDepthMm, cutDepthMm + depthMm + skewMm * position].map(
          convertToFraction,
        );
      },
    );
    return {
      outerStart,
      innerStart,
      innerEnd: 1 - innerEnd,
      outerEnd: 1 - outerEnd,
    };
  });
  const deviations = readings.map(lines =>
    Math.abs((computeAxisPercentage(lines) ?? 50) - 50),
  );
  return readings[findMaximumIndex(deviations)];
}

/** Locates the card's edges and its printed frame on both axes. An axis with nothing to measure is null. */
export async function measureCentering({
  cardImage,
}: Pick<LocatedSide, 'cardImage'>): Promise<CenteringLines> {
  const strips = BORDER_EDGES.map(edge => sampleBorderStrip(cardImage, edge));
  const cutEdges = await locateCutEdges(strips);
  const straightenedStrips = strips.map((strip, index) =>
    straightenStrip(strip, cutEdges[index]),
  );
  const {leftRight, topBottom} = selectFrame(
    await findFrameCandidates(includeOmittedBorders(straightenedStrips)),
  );
  return {
    leftRight:
      leftRight && readAxisLines(leftRight, cardImage, cardImage.width),
    topBottom:
      topBottom && readAxisLines(topBottom, cardImage, cardImage.height),
  };
}
