import {
  DEFECT_KIND_LABELS,
  DEFECT_SEVERITY_LABELS,
  type Defect,
} from '@mintgauge/core';
import {SIDE_LABELS} from '../../utils/sides';

const POSITION_NAMES = [
  ['top left', 'top', 'top right'],
  ['left', 'middle', 'right'],
  ['bottom left', 'bottom', 'bottom right'],
] as const;

function getThirdIndex(start: number, length: number): number {
  return Math.min(2, Math.floor(3 * (start + length / 2)));
}

/** Returns the defect's name, and its severity and position as seen in that side's image. */
export function describeDefect({
  kind,
  severity,
  side,
  boundingBox: {x, y, width, height},
}: Defect): {title: string; detail: string} {
  const position =
    POSITION_NAMES[getThirdIndex(y, height)][getThirdIndex(x, width)];
  return {
    title: DEFECT_KIND_LABELS[kind],
    detail: `${DEFECT_SEVERITY_LABELS[severity]} · ${SIDE_LABELS[side]}, ${position}`,
  };
}
