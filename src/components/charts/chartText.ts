import type {ValuePoint} from '@mintgauge/core';
import {formatCount, formatDate} from '../../utils/formatters';
import {formatCents} from '../pricing/priceText';
import {findValueExtent} from './chartGeometry';

export function formatPointDate({timeMs}: ValuePoint): string {
  return formatDate(new Date(timeMs).toISOString());
}

function describePoint(point: ValuePoint): string {
  return `${formatCents(point.valueCents)} on ${formatPointDate(point)}`;
}

/** Returns the text alternative of a chart of one or more points. */
export function describeChart(
  title: string,
  points: readonly ValuePoint[],
): string {
  const introduction = `${title}, ${formatCount(points.length, 'point')}:`;
  if (points.length === 1) {
    return `${introduction} ${describePoint(points[0])}.`;
  }
  const [low, high] = findValueExtent(points).map(formatCents);
  return `${introduction} from ${describePoint(points[0])} to ${describePoint(points[points.length - 1])}. Low ${low}, high ${high}.`;
}
