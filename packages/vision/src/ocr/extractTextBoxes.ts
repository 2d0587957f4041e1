import {clamp} from '../math';
import type {TextBox} from './TextBox';

/** Per-pixel probability of lying in the shrunken core of a text line. */
export interface ProbabilityMap {
  data: Float32Array;
  width: number;
  height: number;
}

interface ScoredTextBox extends TextBox {
  /** Mean probability inside the line's core. */
  score: number;
}

// Lower than PaddleOCR's defaults (0.3 and 0.6), which drop foil lettering and 1 mm print.
const PIXEL_THRESHOLD = 0.25;
const MIN_BOX_SCORE = 0.45;
const MIN_PIXEL_COUNT = 8;
// DBNet (Liao et al., 2020) predicts a core that must grow by area × ratio / perimeter on each side.
const UNCLIP_RATIO = 1.7;
// From detections of the same lines at 5 to 12 pixels per millimetre.
const THICKNESS_BIAS_PIXELS = 10;
const BOX_PER_TEXT_HEIGHT = 1.6;
const MIN_THICKNESS_SHARE = 0.82;
const MIN_THICKNESS_PIXELS = 15;
// The principal axis of a nearly square component is noise.
const MIN_ORIENTED_ELONGATION = 2.5;
// A lone digit is taller than wide, but is not a vertical line.
const MIN_LINE_ELONGATION = 1.7;

/** Returns the pixel indexes of the 4-connected component at `seedIndex` and marks them in `isVisited`. */
function collectComponent(
  map: ProbabilityMap,
  isVisited: Uint8Array,
  seedIndex: number,
): number[] {
  const {data, width} = map;
  const indexes = [seedIndex];
  const visitPixel = (index: number): void => {
    if (isVisited[index] === 0 && data[index] > PIXEL_THRESHOLD) {
      isVisited[index] = 1;
      indexes.push(index);
    }
  };
  isVisited[seedIndex] = 1;
  for (const index of indexes) {
    const column = index % width;
    if (column > 0) {
      visitPixel(index - 1);
    }
    if (column < width - 1) {
      visitPixel(index + 1);
    }
    if (index >= width) {
      visitPixel(index - width);
    }
    if (index + width < data.length) {
      visitPixel(index + width);
    }
  }
  return indexes;
}

/** Returns the angle of a component's long axis in (-45°, 135°], or 0 when it has no clear one. */
function measureAxisAngle(indexes: number[], width: number): number {
  let [sumX, sumY, sumXx, sumYy, sumXy] = [0, 0, 0, 0, 0];
  for (const index of indexes) {
    const x = index % width;
    const y = (index - x) / width;
    sumX += x;
    sumY += y;
    sumXx += x * x;
    sumYy += y * y;
    sumXy += x * y;
  }
  const varianceX = sumXx - (sumX * sumX) / indexes.length;
  const varianceY = sumYy - (sumY * sumY) / indexes.length;
  const covariance = sumXy - (sumX * sumY) / indexes.length;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const total = varianceX + varianceY;
  if (total + spread < MIN_ORIENTED_ELONGATION ** 2 * (total - spread)) {
    return 0;
  }
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return angle <= -Math.PI / 4 ? angle + Math.PI : angle;
}

/** The detector draws the cores of small lines too thick, and those of faint ones too thin. */
function correctThickness(thickness: number): number {
  const tightThickness = clamp(
    BOX_PER_TEXT_HEIGHT * (thickness - THICKNESS_BIAS_PIXELS),
    MIN_THICKNESS_SHARE * thickness,
    thickness,
  );
  return Math.max(tightThickness, MIN_THICKNESS_PIXELS);
}

function fitTextBox(
  map: ProbabilityMap,
  indexes: number[],
  angleRadians: number,
): ScoredTextBox {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  let [minAlong, maxAlong] = [Infinity, -Infinity];
  let [minAcross, maxAcross] = [Infinity, -Infinity];
  let probabilitySum = 0;
  for (const index of indexes) {
    const x = (index % map.width) + 0.5;
    const y = Math.floor(index / map.width) + 0.5;
    const along = x * cosine + y * sine;
    const across = y * cosine - x * sine;
    minAlong = Math.min(minAlong, along);
    maxAlong = Math.max(maxAlong, along);
    minAcross = Math.min(minAcross, across);
    maxAcross = Math.max(maxAcross, across);
    probabilitySum += map.data[index];
  }
  const coreLength = maxAlong - minAlong + 1;
  const coreThickness = maxAcross - minAcross + 1;
  const growth =
    (UNCLIP_RATIO * coreLength * coreThickness) / (coreLength + coreThickness);
  const centerAlong = (minAlong + maxAlong) / 2;
  const centerAcross = (minAcross + maxAcross) / 2;
  return {
    centerX: centerAlong * cosine - centerAcross * sine,
    centerY: centerAlong * sine + centerAcross * cosine,
    length: coreLength + growth,
    thickness: correctThickness(coreThickness + growth),
    angleRadians,
    score: probabilitySum / indexes.length,
  };
}

/** Returns one box per text line of a detection map, in map pixels. */
export function extractTextBoxes(map: ProbabilityMap): TextBox[] {
  const isVisited = new Uint8Array(map.data.length);
  const boxes: ScoredTextBox[] = [];
  for (let index = 0; index < map.data.length; index++) {
    if (isVisited[index] === 0 && map.data[index] > PIXEL_THRESHOLD) {
      const indexes = collectComponent(map, isVisited, index);
      if (indexes.length >= MIN_PIXEL_COUNT) {
        const box = fitTextBox(
          map,
          indexes,
          measureAxisAngle(indexes, map.width),
        );
        const isSingleCharacter =
          box.length < MIN_LINE_ELONGATION * box.thickness;
        boxes.push(isSingleCharacter ? fitTextBox(map, indexes, 0) : box);
      }
    }
  }
  return boxes.filter(box => box.score >= MIN_BOX_SCORE);
}
