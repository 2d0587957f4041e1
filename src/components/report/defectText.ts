import {
  CORNER_LABELS,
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

/** Returns the defect's name, severity and position. A corner has its name from the front, as its score does. */
export function describeDefect({
  kind,
  severity,
  side,
  corner,
  boundingBox: {x, y, width, height},
}: Defect): {title: string; detail: string} {
  const rowNames = POSITION_NAMES[getThirdIndex(y, height)];
  const columnIndex = getThirdIndex(x, width);
  const position =
    side === 'back' && corner !== undefined
      ? `Back of the ${CORNER_LABELS[corner].toLowerCase()} corner`
      : `${SIDE_LABELS[side]}, ${rowNames[columnIndex]}`;
  return {
    title: DEFECT_KIND_LABELS[kind],
    detail: `${DEFECT_SEVERITY_LABELS[severity]} · ${position}`,
  };
}
