import {
  convertToCents,
  type PriceSnapshot,
  type ValuePoint,
} from '@mintgauge/core';
import {endOfDay} from 'date-fns/endOfDay';

/** Returns one point for each local calendar day: that day's last snapshot. `snapshots` are oldest first. */
export function listDailyPoints(
  snapshots: readonly Pick<PriceSnapshot, 'takenAt' | 'median'>[],
): ValuePoint[] {
  const mediansByDay = new Map(
    snapshots.map(({takenAt, median}) => [endOfDay(takenAt).getTime(), median]),
  );
  return Array.from(mediansByDay, ([timeMs, median]) => ({
    timeMs,
    valueCents: convertToCents(median),
  }));
}
