import type {AxisLines, CenteringLines} from '@mintgauge/core';
import type {LocatedSide} from '../detection';
import {CHANNEL_COUNT, type CardImage} from '../image';
import {
  computeMedian,
  findMaximumIndex,
  interpolatePeakPosition,
} from '../math';

const MIN_BORDER_MM = 0.6;
const MAX_BORDER_MM = 8;
const SCAN_LINE_COUNT = 96;
/** Median colour step, in 8-bit levels over two pixels, that sensor noise and artwork do not reach. */
const MIN_LINE_CONTRAST = 10;

/** Returns the distance from a card edge to the first straight printed line, in pixels. */
function findBorderWidth(
  image: CardImage,
  isHorizontal: boolean,
  isStart: boolean,
): number | null {
  const {data, width, height, marginPixels, pixelsPerMm} = image;
  const [axisLength, edgeLength] = isHorizontal
    ? [width, height]
    : [height, width];
  const [axisStride, edgeStride] = isHorizontal ? [1, width] : [width, 1];
  const profile = Array.from(
    {length: Math.round(MAX_BORDER_MM * pixelsPerMm)},
    (_, depth) => {
      const position = isStart
        ? marginPixels + depth
        : axisLength - 1 - marginPixels - depth;
      return computeMedian(
        Array.from({length: SCAN_LINE_COUNT}, (_value, lineIndex) => {
          const along = Math.round(
            edgeLength * (0.15 + (0.7 * lineIndex) / SCAN_LINE_COUNT),
          );
          const before =
            CHANNEL_COUNT * (along * edgeStride + (position - 1) * axisStride);
          const after = before + 2 * CHANNEL_COUNT * axisStride;
          return Math.hypot(
            data[after] - data[before],
            data[after + 1] - data[before + 1],
            data[after + 2] - data[before + 2],
          );
        }),
      );
    },
  );
  const minDepth = Math.round(MIN_BORDER_MM * pixelsPerMm);
  const threshold = Math.max(
    MIN_LINE_CONTRAST,
    0.25 * profile[findMaximumIndex(profile, minDepth)],
  );
  const peakIndex = profile.findIndex(
    (value, depth) =>
      depth >= minDepth &&
      value >= threshold &&
      value > profile[depth - 1] &&
      value >= profile[depth + 1],
  );
  return peakIndex < 0
    ? null
    : interpolatePeakPosition(profile, peakIndex) + 0.5;
}

function measureAxis(
  image: CardImage,
  isHorizontal: boolean,
): AxisLines | null {
  const startWidth = findBorderWidth(image, isHorizontal, true);
  const endWidth = findBorderWidth(image, isHorizontal, false);
  if (startWidth === null || endWidth === null) {
    return null;
  }
  const length = isHorizontal ? image.width : image.height;
  return {
    outerStart: image.marginPixels / length,
    innerStart: (image.marginPixels + startWidth) / length,
    innerEnd: 1 - (image.marginPixels + endWidth) / length,
    outerEnd: 1 - image.marginPixels / length,
  };
}

/** Locates the card's edges and its printed frame on both axes. An axis with no frame is null. */
export async function measureCentering({
  cardImage,
}: LocatedSide): Promise<CenteringLines> {
  return {
    leftRight: measureAxis(cardImage, true),
    topBottom: measureAxis(cardImage, false),
  };
}
