import type {AxisLines, CenteringLines} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import type {CardImage} from '../image';
import {BORDER_EDGES, sampleBorderStrip} from './borderStrip';
import {findFrameCandidates} from './findFrameCandidates';
import {locateCutEdges} from './locateCutEdges';
import {selectFrame, type FramePair} from './selectFrame';
import {straightenStrip} from './straightenStrip';

function convertToAxisLines(
  [start, end]: FramePair,
  [startCutMm, endCutMm]: readonly number[],
  {marginPixels, pixelsPerMm}: CardImage,
  axisLength: number,
): AxisLines {
  const convertDepth = (depthMm: number): number =>
    (marginPixels + depthMm * pixelsPerMm) / axisLength;
  return {
    outerStart: convertDepth(startCutMm),
    innerStart: convertDepth(startCutMm + start.depthMm),
    innerEnd: 1 - convertDepth(endCutMm + end.depthMm),
    outerEnd: 1 - convertDepth(endCutMm),
  };
}

/** Locates the card's edges and its printed frame on both axes. An axis with nothing to measure is null. */
export async function measureCentering({
  cardImage,
}: Pick<LocatedSide, 'cardImage'>): Promise<CenteringLines> {
  const strips = BORDER_EDGES.map(edge => sampleBorderStrip(cardImage, edge));
  const cutDepthsMm = await locateCutEdges(strips);
  const {leftRight, topBottom} = selectFrame(
    await findFrameCandidates(strips.map(straightenStrip), cutDepthsMm),
  );
  return {
    leftRight:
      leftRight &&
      convertToAxisLines(
        leftRight,
        cutDepthsMm.slice(0, 2),
        cardImage,
        cardImage.width,
      ),
    topBottom:
      topBottom &&
      convertToAxisLines(
        topBottom,
        cutDepthsMm.slice(2),
        cardImage,
        cardImage.height,
      ),
  };
}
