import {CHANNEL_COUNT, type CardImage} from '../image';
import {clamp, type LineFit} from '../math';

/** Opposite edges are adjacent, with the start of each axis first. */
export const BORDER_EDGES = ['left', 'right', 'top', 'bottom'] as const;
export type BorderEdge = (typeof BORDER_EDGES)[number];

export const SEGMENT_COUNT = 48;
/** Segments stop this far from each corner, where rounding would mix in the table. */
const CORNER_INSET_MM = 2;
const MIN_DEPTH_MM = -3;
const MAX_DEPTH_MM = 11.5;

/** The band along one card edge: averaged in segments along the edge, at full resolution in depth. */
export interface BorderStrip {
  /** Mean colours, indexed by segment, then depth, then channel. */
  colors: Float32Array;
  depthCount: number;
  /** Fractional depth index of the card's edge. */
  edgeIndex: number;
  pixelsPerMm: number;
  sourcePixelsPerMm: number;
}

export function sampleBorderStrip(
  image: CardImage,
  edge: BorderEdge,
): BorderStrip {
  const {data, width, height, marginPixels, pixelsPerMm, sourcePixelsPerMm} =
    image;
  const isVertical = edge === 'left' || edge === 'right';
  const isAxisStart = edge === 'left' || edge === 'top';
  const [axisLength, edgeLength] = isVertical
    ? [width, height]
    : [height, width];
  const depthStride = CHANNEL_COUNT * (isVertical ? 1 : width);
  const alongStride = CHANNEL_COUNT * (isVertical ? width : 1);
  const outsideCount = Math.round(-MIN_DEPTH_MM * pixelsPerMm);
  const depthCount = outsideCount + Math.round(MAX_DEPTH_MM * pixelsPerMm);
  const inset = marginPixels + CORNER_INSET_MM * pixelsPerMm;
  const segmentLength = (edgeLength - 2 * inset) / SEGMENT_COUNT;
  const colors = new Float32Array(SEGMENT_COUNT * depthCount * CHANNEL_COUNT);
  let target = 0;
  for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
    const start = Math.round(inset + segment * segmentLength);
    const count = Math.round(inset + (segment + 1) * segmentLength) - start;
    for (let depth = 0; depth < depthCount; depth++) {
      const position = clamp(
        marginPixels - outsideCount + depth,
        0,
        axisLength - 1,
      );
      let offset =
        start * alongStride +
        depthStride * (isAxisStart ? position : axisLength - 1 - position);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let step = 0; step < count; step++, offset += alongStride) {
        red += data[offset];
        green += data[offset + 1];
        blue += data[offset + 2];
      }
      colors[target++] = red / count;
      colors[target++] = green / count;
      colors[target++] = blue / count;
    }
  }
  return {
    colors,
    depthCount,
    edgeIndex: outsideCount - 0.5,
    pixelsPerMm,
    sourcePixelsPerMm,
  };
}

/** Returns the centre of one of `segmentCount` equal parts of an edge, from -1 at its top or left end to 1. */
export function getSegmentPosition(
  segment: number,
  segmentCount = SEGMENT_COUNT,
): number {
  return (2 * segment + 1) / segmentCount - 1;
}

/** A straight line in a strip: depth in millimetres as a function of `getSegmentPosition`. */
export type StripLine = LineFit;

export function getLineDepthMm(line: StripLine, position: number): number {
  return line.intercept + line.slope * position;
}
