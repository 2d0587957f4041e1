import {
  computeChange,
  type ValueChange,
  type ValuePoint,
} from '@mintgauge/core';
import {useState} from 'react';

interface PointSelection {
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  /** The selected point, or else the last. */
  point: ValuePoint;
  /** From the first point to `point`. */
  change: ValueChange;
}

/** The reading of a chart of one or more points. */
export function usePointSelection(
  points: readonly ValuePoint[],
): PointSelection {
  const [selectedIndex, onSelect] = useState<number | null>(null);
  const point = points[selectedIndex ?? -1] ?? points[points.length - 1];
  return {
    selectedIndex,
    onSelect,
    point,
    change: computeChange(points[0].valueCents, point.valueCents),
  };
}
