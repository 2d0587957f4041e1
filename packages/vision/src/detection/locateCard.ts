import {
  computeArea,
  computeMeanSize,
  getRectangleCorners,
  intersectEdges,
  isConvex,
  type Line,
  mapCorners,
  type Point,
  type Quadrilateral,
} from '../geometry';
import {computeLuma, type RasterImage, resizeImage} from '../image';
import {computeStandardDeviation} from '../math';

const WORKING_LONG_SIDE = 400;
const ANGLE_COUNT = 360;
const MAX_LINE_COUNT = 28;
const MIN_GRADIENT = 14;
const MIN_EDGE_SUPPORT = 0.6;
const MIN_LUMA_DEVIATION = 14;

interface EdgeMap {
  width: number;
  height: number;
  /** Gradient direction of each edge pixel in radians, NaN elsewhere. */
  angles: Float32Array;
}

interface HoughLine {
  angle: number;
  line: Line;
}

function computeEdgeMap({data, width, height}: RasterImage): EdgeMap {
  const magnitudes = new Float32Array(width * height);
  const directions = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      let xx = 0;
      let yy = 0;
      let xy = 0;
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        const above = offset - width * 3;
        const below = offset + width * 3;
        const dx =
          data[above + 3] +
          2 * data[offset + 3] +
          data[below + 3] -
          data[above - 3] -
          2 * data[offset - 3] -
          data[below - 3];
        const dy =
          data[below - 3] +
          2 * data[below] +
          data[below + 3] -
          data[above - 3] -
          2 * data[above] -
          data[above + 3];
        xx += dx * dx;
        yy += dy * dy;
        xy += dx * dy;
      }
      magnitudes[index] = Math.sqrt(xx + yy) / 4;
      directions[index] = Math.atan2(2 * xy, xx - yy) / 2;
    }
  }
  const angles = directions.map((angle, index) => {
    const step = Math.abs(angle) < Math.PI / 4 ? 1 : width;
    return magnitudes[index] >=
      Math.max(MIN_GRADIENT, magnitudes[index - step], magnitudes[index + step])
      ? angle
      : NaN;
  });
  return {width, height, angles};
}

function findHoughLines({width, height, angles}: EdgeMap): HoughLine[] {
  const radius = WORKING_LONG_SIDE;
  const votes = new Uint16Array(ANGLE_COUNT * 2 * radius);
  const getAngle = (bin: number): number =>
    (bin / ANGLE_COUNT - 0.25) * Math.PI;
  angles.forEach((direction, index) => {
    for (let step = -10; !Number.isNaN(direction) && step <= 10; step++) {
      const bin =
        (Math.round((direction / Math.PI + 1.25) * ANGLE_COUNT) + step) %
        ANGLE_COUNT;
      const distance =
        ((index % width) + 0.5 - width / 2) * Math.cos(getAngle(bin)) +
        (Math.floor(index / width) + 0.5 - height / 2) *
          Math.sin(getAngle(bin));
      votes[bin * 2 * radius + radius + Math.round(distance)]++;
    }
  });
  const peaks: {angle: number; distance: number}[] = [];
  const indices = [...votes.keys()]
    .filter(index => votes[index] > 25)
    .sort((a, b) => votes[b] - votes[a]);
  for (const index of indices) {
    const angle = getAngle(Math.floor(index / (2 * radius)));
    const distance = (index % (2 * radius)) - radius;
    if (
      peaks.length < MAX_LINE_COUNT &&
      peaks.every(
        peak =>
          Math.abs(peak.angle - angle) > 0.12 ||
          Math.abs(peak.distance - distance) >
            2 + 60 * Math.abs(peak.angle - angle),
      )
    ) {
      peaks.push({angle, distance});
    }
  }
  return peaks.map(({angle, distance}) => {
    const x = width / 2 + distance * Math.cos(angle);
    const y = height / 2 + distance * Math.sin(angle);
    return {
      angle,
      line: [
        {x, y},
        {x: x - Math.sin(angle), y: y + Math.cos(angle)},
      ],
    };
  });
}

function measureSupport(
  {width, angles}: EdgeMap,
  start: Point,
  end: Point,
): number {
  const sampleCount = 30;
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const step = Math.abs(Math.cos(direction)) > Math.SQRT1_2 ? width : 1;
  let supportedCount = 0;
  for (let sample = 0; sample < sampleCount; sample++) {
    const fraction = 0.05 + (0.9 * sample) / (sampleCount - 1);
    const index =
      Math.floor(start.y + fraction * (end.y - start.y)) * width +
      Math.floor(start.x + fraction * (end.x - start.x));
    supportedCount += Number(
      [0, -step, step].some(
        offset => Math.abs(Math.cos(angles[index + offset] - direction)) < 0.2,
      ),
    );
  }
  return supportedCount / sampleCount;
}

function computeAspectError(corners: Quadrilateral): number {
  const {width, height} = computeMeanSize(corners);
  return Math.abs(Math.abs(Math.log(width / height)) - Math.log(1.4));
}

/** Returns the largest card-shaped quadrilateral of straight edges, the whole of a card-shaped photo, or null. */
export function locateCard(photo: RasterImage): Quadrilateral | null {
  const scale = WORKING_LONG_SIDE / Math.max(photo.width, photo.height);
  const size = {
    width: Math.ceil(photo.width * scale),
    height: Math.ceil(photo.height * scale),
  };
  const image = resizeImage(photo, size);
  const edgeMap = computeEdgeMap(image);
  const lines = findHoughLines(edgeMap);
  const pairs = lines.flatMap((first, index) =>
    lines
      .slice(index + 1)
      .filter(second => Math.abs(Math.sin(first.angle - second.angle)) < 0.25)
      .map(second => [first, second]),
  );
  const frame = getRectangleCorners({x: 0, y: 0, ...size});
  const isCardShaped =
    computeAspectError(frame) < 0.042 &&
    computeStandardDeviation(
      computeLuma(resizeImage(image, {width: 12, height: 12})),
    ) > MIN_LUMA_DEVIATION;
  let best = isCardShaped ? frame : null;
  let bestScore = (isCardShaped ? 0.6 : 0.02) * computeArea(frame);
  pairs.forEach(([top, bottom], pairIndex) => {
    for (const [left, right] of pairs.slice(pairIndex + 1)) {
      let corners = intersectEdges([
        top.line,
        right.line,
        bottom.line,
        left.line,
      ]);
      corners =
        computeArea(corners) < 0
          ? [corners[0], corners[3], corners[2], corners[1]]
          : corners;
      const area = computeArea(corners);
      const aspectError = computeAspectError(corners);
      if (
        Math.abs(Math.cos(top.angle - left.angle)) > 0.35 ||
        !isConvex(corners) ||
        aspectError > 0.2 ||
        (isCardShaped &&
          area < 0.86 * computeArea(frame) &&
          area > 0.76 * computeArea(frame))
      ) {
        continue;
      }
      let score = area * (1 - 3 * aspectError);
      for (let index = 0; index < 4 && score > bestScore; index++) {
        const support = measureSupport(
          edgeMap,
          corners[index],
          corners[(index + 1) % 4],
        );
        score *= support < MIN_EDGE_SUPPORT ? 0 : support ** 0.4;
      }
      if (score > bestScore) {
        bestScore = score;
        best = corners;
      }
    }
  });
  return (
    best &&
    mapCorners(best, ({x, y}) => ({
      x: (x * photo.width) / size.width,
      y: (y * photo.height) / size.height,
    }))
  );
}
