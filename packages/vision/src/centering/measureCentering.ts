import type {AxisLines, CenteringLines} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import type {CardImage} from '../image';
import {BORDER_EDGES, sampleBorderStrip} from './borderStrip';
import {findFrameCandidates} from './findFrameCandidates';
import {selectFrame, type FramePair} from './selectFrame';
import {straightenStrip} from './straightenStrip';

function convertToAxisLines(
  [start, end]: FramePair,
  {marginPixels, pixelsPerMm}: CardImage,
  axisLength: number,
): AxisLines {
  const convertDepth = (depthMm: number): number =>
    (marginPixels + depthMm * pixelsPerMm) / axisLength;
  return {
    outerStart: convertDepth(0),
    innerStart: convertDepth(start.depthMm),
    innerEnd: 1 - convertDepth(end.depthMm),
    outerEnd: 1 - convertDepth(0),
  };
}

/** Locates the card's edges and its printed frame on both axes. An axis with nothing to measure is null. */
export async function measureCentering({
  cardImage,
}: Pick<LocatedSide, 'cardImage'>): Promise<CenteringLines> {
  const strips = BORDER_EDGES.map(edge =>
    straightenStrip(sampleBorderStrip(cardImage, edge)),
  );
  const {leftRight, topBottom} = selectFrame(strips.map(findFrameCandidates));
  return {
    leftRight:
      leftRight && convertToAxisLines(leftRight, cardImage, cardImage.width),
    topBottom:
      topBottom && convertToAxisLines(topBottom, cardImage, cardImage.height),
  };
}
