import type {LocatedSide} from '../detection';
import {
  computeBoundingBox,
  computeDistance,
  getRectangleCorners,
  type Point,
} from '../geometry';
import {computeLuma, warpQuadrilateral, type CardImage} from '../image';
import {computeMedian} from '../math';
import type {SideWear, WearMark} from './SideWear';

const PIXELS_PER_MM = 10;
const STRIP_DEPTH_MM = 1.8;
const EDGE_DEPTH_MM = 0.8;
/** Keeps the background behind a factory corner radius out of the strip. */
const CORNER_CLEARANCE_MM = 2.5;
const SEGMENT_COUNT = 20;
const MIN_LUMA_EXCESS = 50;
const MIN_AREA_MM2 = 0.05;

function measureEdge(cardImage: CardImage, edgeIndex: number): WearMark[] {
  const {width, height, marginPixels, pixelsPerMm} = cardImage;
  const corners = getRectangleCorners({
    x: marginPixels,
    y: marginPixels,
    width: width - 2 * marginPixels,
    height: height - 2 * marginPixels,
  });
  const start = corners[edgeIndex];
  const end = corners[(edgeIndex + 1) % 4];
  const lengthMm = computeDistance(start, end) / pixelsPerMm;
  const stepX = (end.x - start.x) / lengthMm;
  const stepY = (end.y - start.y) / lengthMm;
  const locatePoint = (alongMm: number, depthMm: number): Point => ({
    x: start.x + alongMm * stepX - depthMm * stepY,
    y: start.y + alongMm * stepY + depthMm * stepX,
  });
  const segmentMm = (lengthMm - 2 * CORNER_CLEARANCE_MM) / SEGMENT_COUNT;
  return Array.from({length: SEGMENT_COUNT}, (_, index): WearMark[] => {
    const fromMm = CORNER_CLEARANCE_MM + index * segmentMm;
    const region = [
      locatePoint(fromMm, 0.1),
      locatePoint(fromMm + segmentMm, 0.1),
      locatePoint(fromMm + segmentMm, STRIP_DEPTH_MM),
      locatePoint(fromMm, STRIP_DEPTH_MM),
    ] as const;
    const size = {
      width: Math.round(segmentMm * PIXELS_PER_MM),
      height: STRIP_DEPTH_MM * PIXELS_PER_MM,
    };
    const luma = Array.from(
      computeLuma(warpQuadrilateral(cardImage, region, size)),
    );
    const threshold = computeMedian(luma) + MIN_LUMA_EXCESS;
    const measureArea = (values: number[]): number =>
      values.filter(value => value > threshold).length / PIXELS_PER_MM ** 2;
    const splitOffset = EDGE_DEPTH_MM * PIXELS_PER_MM * size.width;
    const boundingBox = computeBoundingBox(
      region.map(({x, y}) => ({x: x / width, y: y / height})),
    );
    const isCorner = index === 0 || index === SEGMENT_COUNT - 1;
    return [
      {
        kind: isCorner ? 'corner_whitening' : 'edge_whitening',
        cornerIndex: isCorner ? (edgeIndex + Math.sign(index)) % 4 : undefined,
        areaMm2: measureArea(luma.slice(0, splitOffset)),
        boundingBox,
      },
      {
        kind: 'scratch',
        areaMm2: measureArea(luma.slice(splitOffset)),
        boundingBox,
      },
    ];
  }).flat();
}

/** Measures exposed paper along the card's border. */
export async function measureWear({
  side,
  cardImage,
}: LocatedSide): Promise<SideWear> {
  const marks = [0, 1, 2, 3].flatMap(edgeIndex =>
    measureEdge(cardImage, edgeIndex),
  );
  return {side, marks: marks.filter(mark => mark.areaMm2 >= MIN_AREA_MM2)};
}
