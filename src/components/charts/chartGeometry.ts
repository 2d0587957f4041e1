import type {ValuePoint} from '@mintgauge/core';
import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX, line} from 'd3-shape';

/** Keeps the markers of the outermost points inside the canvas. */
export const CHART_INSET = 7;
/** The vertical axis spans at least this share of the value, so that a move of cents looks flat. */
const MIN_RELATIVE_SPAN = 0.04;
/** The share of the height below the lowest point, where the fill fades out. */
const FLOOR_FRACTION = 0.15;

type Position = [x: number, y: number];

export interface ChartGeometry {
  positions: Position[];
  linePath: string;
  areaPath: string;
}

export function findValueExtent(
  points: readonly ValuePoint[],
): [lowCents: number, highCents: number] {
  const valuesCents = points.map(point => point.valueCents);
  return [Math.min(...valuesCents), Math.max(...valuesCents)];
}

/** Places `points`, which ascend in time, on a canvas. A single point is centred. */
export function computeChartGeometry(
  points: readonly ValuePoint[],
  width: number,
  height: number,
): ChartGeometry {
  const [lowCents, highCents] = findValueExtent(points);
  const marginCents =
    Math.max(0, MIN_RELATIVE_SPAN * highCents - (highCents - lowCents)) / 2;
  const scaleX = scaleLinear(
    [points[0].timeMs, points[points.length - 1].timeMs],
    [CHART_INSET, width - CHART_INSET],
  );
  const scaleY = scaleLinear(
    [lowCents - marginCents, highCents + marginCents],
    [(1 - FLOOR_FRACTION) * height, CHART_INSET],
  );
  const positions = points.map<Position>(({timeMs, valueCents}) => [
    scaleX(timeMs),
    scaleY(valueCents),
  ]);
  return {
    positions,
    linePath: line().curve(curveMonotoneX)(positions) ?? '',
    areaPath: area().curve(curveMonotoneX).y0(height)(positions) ?? '',
  };
}

export function findNearestIndex(
  positions: readonly Position[],
  x: number,
): number {
  const distances = positions.map(position => Math.abs(position[0] - x));
  return distances.indexOf(Math.min(...distances));
}
