import type {
  AxisLines,
  BoundingBox,
  CenteringLines,
  SideGeometry,
} from '@mintgauge/core';
import {clamp} from 'es-toolkit';

export type Axis = keyof CenteringLines;

export interface EditableLine {
  axis: Axis;
  name: keyof AxisLines;
  label: string;
  isOuter: boolean;
}

export const AXIS_LABELS: Record<Axis, string> = {
  leftRight: 'Left-right',
  topBottom: 'Top-bottom',
};

export const EDITABLE_LINES: readonly EditableLine[] = [
  {axis: 'leftRight', name: 'innerStart', label: 'Left frame', isOuter: false},
  {axis: 'leftRight', name: 'outerStart', label: 'Left edge', isOuter: true},
  {axis: 'leftRight', name: 'innerEnd', label: 'Right frame', isOuter: false},
  {axis: 'leftRight', name: 'outerEnd', label: 'Right edge', isOuter: true},
  {axis: 'topBottom', name: 'innerStart', label: 'Top frame', isOuter: false},
  {axis: 'topBottom', name: 'outerStart', label: 'Top edge', isOuter: true},
  {axis: 'topBottom', name: 'innerEnd', label: 'Bottom frame', isOuter: false},
  {axis: 'topBottom', name: 'outerEnd', label: 'Bottom edge', isOuter: true},
];

/** About 3 mm, a typical border. */
const SUGGESTED_BORDER_FRACTION = 0.04;
/** Keeps each frame line in its own half of the image. */
const MAX_INSET_FRACTION = 0.45;

/** Returns the axis's lines or, when it has none, a starting position for the user to move. */
export function getDisplayedLines(
  {centeringLines, cardBounds}: SideGeometry,
  axis: Axis,
): AxisLines {
  const [start, length] =
    axis === 'leftRight'
      ? [cardBounds.x, cardBounds.width]
      : [cardBounds.y, cardBounds.height];
  return (
    centeringLines[axis] ?? {
      outerStart: start,
      innerStart: start + SUGGESTED_BORDER_FRACTION,
      innerEnd: start + length - SUGGESTED_BORDER_FRACTION,
      outerEnd: start + length,
    }
  );
}

/** Moves one line by `offsetPixels` of the report image, and keeps the four lines of its axis in order. */
export function moveLine(
  geometry: SideGeometry,
  {axis, name}: EditableLine,
  offsetPixels: number,
): CenteringLines {
  const lines = getDisplayedLines(geometry, axis);
  const [minimum, maximum] = {
    outerStart: [0, lines.innerStart],
    innerStart: [lines.outerStart, MAX_INSET_FRACTION],
    innerEnd: [1 - MAX_INSET_FRACTION, lines.outerEnd],
    outerEnd: [lines.innerEnd, 1],
  }[name];
  const lengthPixels =
    axis === 'leftRight'
      ? geometry.imageWidthPixels
      : geometry.imageHeightPixels;
  const position = clamp(
    lines[name] + offsetPixels / lengthPixels,
    minimum,
    maximum,
  );
  return {...geometry.centeringLines, [axis]: {...lines, [name]: position}};
}

/** Returns the position of a line's handle as image fractions. Edge and frame handles are staggered, as their lines are close. */
export function getHandlePoint(
  geometry: SideGeometry,
  {axis, name, isOuter}: EditableLine,
): {x: number; y: number} {
  const position = getDisplayedLines(geometry, axis)[name];
  const positionAlongLine = isOuter ? 0.35 : 0.65;
  return axis === 'leftRight'
    ? {x: position, y: positionAlongLine}
    : {x: positionAlongLine, y: position};
}

/** Returns the square of `sidePixels` centred on a line's handle. It may extend beyond the image. */
export function getMagnifiedRegion(
  geometry: SideGeometry,
  line: EditableLine,
  sidePixels: number,
): BoundingBox {
  const {x, y} = getHandlePoint(geometry, line);
  const width = sidePixels / geometry.imageWidthPixels;
  const height = sidePixels / geometry.imageHeightPixels;
  return {x: x - width / 2, y: y - height / 2, width, height};
}
