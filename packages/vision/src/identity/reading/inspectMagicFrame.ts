import {computeLuma} from '../../image';
import {
  computeMean,
  computeMedian,
  computeStandardDeviation,
  findMaximumIndex,
} from '../../math';
import type {MagicFrame} from '../SideReading';
import type {SideReader, Zone} from './SideReader';

// The planeswalker symbol on its black surround, at 3.75 pixels per millimetre; digits are brightness.
const SYMBOL_ROWS = [
  '0000000000',
  '0000020000',
  '0001151100',
  '0012464210',
  '0034676430',
  '0056787650',
  '0068999860',
  '0069999960',
  '0038999830',
  '0003797300',
  '0000282000',
  '0000171000',
  '0000050000',
  '0000020000',
  '0000000000',
];
const SYMBOL_WIDTH = SYMBOL_ROWS[0].length;
const SYMBOL_VALUES = [...SYMBOL_ROWS.join('')].map(Number);
const SYMBOL_MEAN = computeMean(SYMBOL_VALUES);
const SYMBOL_DEVIATION = computeStandardDeviation(SYMBOL_VALUES);
// The bottom left 8 × 11 mm, sampled at twice the symbol's resolution for half-pixel search steps.
const SEARCH_ZONE: Zone = {
  left: -0.016,
  top: 0.885,
  right: 0.111,
  bottom: 1.01,
};
const SEARCH_SIZE = {width: 60, height: 83};
const SEARCH_SCALE = 2;
// Photos with the symbol gave at least 0.85, and those without it at most 0.66.
const MIN_SYMBOL_CORRELATION = 0.77;
// Luma levels; flat black correlates with anything through its noise.
const MIN_SYMBOL_DEVIATION = 5;

const CORNER_PATCH_MM = 2;
const CORNER_PATCH_PIXELS = 32;

const BORDER_ZONES: Zone[] = [
  {left: 0.012, top: 0.62, right: 0.036, bottom: 0.86},
  {left: 0.964, top: 0.62, right: 0.988, bottom: 0.86},
];
const TEXT_BOX_ZONE: Zone = {left: 0.14, top: 0.62, right: 0.86, bottom: 0.86};
// Border luma relative to the rules text box, which is pale on every frame.
const MAX_BLACK_BORDER_RATIO = 0.65;
const MIN_WHITE_BORDER_RATIO = 0.95;

function measureSymbolCorrelation(reader: SideReader): number {
  const luma = computeLuma(reader.sampleZone(SEARCH_ZONE, SEARCH_SIZE));
  const patch = new Float32Array(SYMBOL_VALUES.length);
  let maxCorrelation = 0;
  for (
    let top = 0;
    top + SEARCH_SCALE * SYMBOL_ROWS.length <= SEARCH_SIZE.height;
    top++
  ) {
    for (
      let left = 0;
      left + SEARCH_SCALE * SYMBOL_WIDTH <= SEARCH_SIZE.width;
      left++
    ) {
      let covariance = 0;
      for (let index = 0; index < patch.length; index++) {
        const row = top + SEARCH_SCALE * Math.floor(index / SYMBOL_WIDTH);
        patch[index] =
          luma[
            row * SEARCH_SIZE.width +
              left +
              SEARCH_SCALE * (index % SYMBOL_WIDTH)
          ];
        covariance +=
          (patch[index] * (SYMBOL_VALUES[index] - SYMBOL_MEAN)) / patch.length;
      }
      const deviation = Math.max(
        computeStandardDeviation(patch),
        MIN_SYMBOL_DEVIATION,
      );
      maxCorrelation = Math.max(
        maxCorrelation,
        covariance / deviation / SYMBOL_DEVIATION,
      );
    }
  }
  return maxCorrelation;
}

function findBorderColor(reader: SideReader): MagicFrame['borderColor'] {
  const measureLuma = (zone: Zone): number =>
    computeMedian(computeLuma(reader.sampleZone(zone, {width: 8, height: 8})));
  const ratio =
    computeMean(BORDER_ZONES.map(measureLuma)) / measureLuma(TEXT_BOX_ZONE);
  if (ratio <= MAX_BLACK_BORDER_RATIO) {
    return 'black';
  }
  return ratio >= MIN_WHITE_BORDER_RATIO ? 'white' : null;
}

/** Returns the median over the corners of the radius whose arc crosses the diagonal at its strongest edge. */
function measureCornerRadiusMm(reader: SideReader): number {
  const width = CORNER_PATCH_MM / reader.outline.widthMm;
  const height = CORNER_PATCH_MM / reader.outline.heightMm;
  const radiiMm = [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
  ].map(([x, y]) => {
    // A zone with a negative extent is sampled mirrored, which puts every corner at the top left.
    const zone = {
      left: x,
      top: y,
      right: Math.abs(x - width),
      bottom: Math.abs(y - height),
    };
    const luma = computeLuma(
      reader.sampleZone(zone, {
        width: CORNER_PATCH_PIXELS,
        height: CORNER_PATCH_PIXELS,
      }),
    );
    const diagonal = luma.filter(
      (_value, index) => index % (CORNER_PATCH_PIXELS + 1) === 0,
    );
    const edgeIndex = findMaximumIndex(
      diagonal
        .subarray(2)
        .map((value, index) => Math.abs(value - diagonal[index])),
    );
    return (
      ((edgeIndex + 1.5) * CORNER_PATCH_MM) /
      CORNER_PATCH_PIXELS /
      (1 - Math.SQRT1_2)
    );
  });
  return computeMedian(radiiMm);
}

export function inspectMagicFrame(reader: SideReader): MagicFrame {
  return {
    cornerRadiusMm: measureCornerRadiusMm(reader),
    borderColor: findBorderColor(reader),
    hasListSymbol: measureSymbolCorrelation(reader) >= MIN_SYMBOL_CORRELATION,
  };
}
