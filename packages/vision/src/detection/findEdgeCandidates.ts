import {fitLine, type LineFit, type LineSample} from '../math';

/** The edge network divides an edge into segments and gives each a probability for every row of the strip. */
export const SEGMENT_COUNT = 8;
export const ROW_COUNT = 96;

/** About 5 degrees between the proposed and the true edge. */
const MAX_ROW_DIFFERENCE = 44;
/** Limits the penalty of a segment that disagrees, such as one under a thumb. */
const PROBABILITY_FLOOR = 0.003;
/** The segments share the network's context, so together they count as about two independent observations. */
const SEGMENT_WEIGHT = 2 / SEGMENT_COUNT;
const MAX_CANDIDATE_COUNT = 3;
/** The shape prior seldom makes up for a larger difference in log likelihood. */
const MAX_LOG_LIKELIHOOD_GAP = 6;
const MIN_SEPARATION_ROWS = 4;
const CENTROID_RADIUS_ROWS = 2;

export interface EdgeCandidate extends LineFit {
  logLikelihood: number;
}

/** A line given by its rows in the first and the last segment. */
interface RowLine {
  firstRow: number;
  lastRow: number;
  logLikelihood: number;
}

function interpolateRow(
  firstRow: number,
  lastRow: number,
  segment: number,
): number {
  return (
    (firstRow + ((lastRow - firstRow) * segment) / (SEGMENT_COUNT - 1) + 0.5) |
    0
  );
}

/** Returns every line within MAX_LOG_LIKELIHOOD_GAP of the best, best first. */
function rankLines(probabilities: Float32Array): RowLine[] {
  const scores = probabilities.map(
    (probability, index) =>
      SEGMENT_WEIGHT *
      Math.log(
        PROBABILITY_FLOOR +
          probability +
          ((probabilities[index - 1] ?? 0) + (probabilities[index + 1] ?? 0)) /
            2,
      ),
  );
  const lines: RowLine[] = [];
  let threshold = -Infinity;
  for (let firstRow = 0; firstRow < ROW_COUNT; firstRow++) {
    const endRow = Math.min(ROW_COUNT, firstRow + MAX_ROW_DIFFERENCE);
    for (
      let lastRow = Math.max(0, firstRow - MAX_ROW_DIFFERENCE);
      lastRow < endRow;
      lastRow++
    ) {
      let logLikelihood = 0;
      for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
        logLikelihood +=
          scores[
            segment * ROW_COUNT + interpolateRow(firstRow, lastRow, segment)
          ];
      }
      if (logLikelihood > threshold) {
        lines.push({firstRow, lastRow, logLikelihood});
        threshold = Math.max(threshold, logLikelihood - MAX_LOG_LIKELIHOOD_GAP);
      }
    }
  }
  return lines
    .filter(line => line.logLikelihood > threshold)
    .sort((first, second) => second.logLikelihood - first.logLikelihood);
}

function computeCentroid(
  probabilities: Float32Array,
  segment: number,
  centerRow: number,
): LineSample {
  let weight = PROBABILITY_FLOOR;
  let moment = 0;
  const lastRow = Math.min(ROW_COUNT - 1, centerRow + CENTROID_RADIUS_ROWS);
  for (
    let row = Math.max(0, centerRow - CENTROID_RADIUS_ROWS);
    row <= lastRow;
    row++
  ) {
    weight += probabilities[segment * ROW_COUNT + row];
    moment += probabilities[segment * ROW_COUNT + row] * (row - centerRow);
  }
  return {x: segment + 0.5, y: centerRow + 0.5 + moment / weight, weight};
}

function measureSeparationRows(first: RowLine, second: RowLine): number {
  return Math.max(
    Math.abs(first.firstRow - second.firstRow),
    Math.abs(first.lastRow - second.lastRow),
  );
}

/** Returns the most probable distinct straight lines, best first, in segment (`x`) and row (`y`) coordinates. */
export function findEdgeCandidates(
  probabilities: Float32Array,
): EdgeCandidate[] {
  const distinctLines: RowLine[] = [];
  for (const line of rankLines(probabilities)) {
    if (
      distinctLines.length < MAX_CANDIDATE_COUNT &&
      distinctLines.every(
        other => measureSeparationRows(line, other) >= MIN_SEPARATION_ROWS,
      )
    ) {
      distinctLines.push(line);
    }
  }
  return distinctLines.map(({firstRow, lastRow, logLikelihood}) => ({
    ...fitLine(
      Array.from({length: SEGMENT_COUNT}, (_value, segment) =>
        computeCentroid(
          probabilities,
          segment,
          interpolateRow(firstRow, lastRow, segment),
        ),
      ),
    ),
    logLikelihood,
  }));
}
