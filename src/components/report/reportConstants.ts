import type {AxisLines} from '@mintgauge/core';
import {FIXED_COLORS} from '../../theme/colors';

// The report's views and its PDF share these values, so this module imports nothing from React Native.

export const OWNER_ADJUSTED_LABEL = 'Adjusted by owner';
export const MAX_GRADE = 10;
/** The outline lies outside the bounding box, so that it hides none of the defect. */
export const DEFECT_OUTLINE_OFFSET = 3;

export const CENTERING_LINES: readonly {
  name: keyof AxisLines;
  color: string;
}[] = [
  {name: 'outerStart', color: FIXED_COLORS.outerLine},
  {name: 'innerStart', color: FIXED_COLORS.innerLine},
  {name: 'innerEnd', color: FIXED_COLORS.innerLine},
  {name: 'outerEnd', color: FIXED_COLORS.outerLine},
];

const GAUGE_SIZE = 116;
const GAUGE_STROKE_WIDTH = 9;
const RADIUS = (GAUGE_SIZE - GAUGE_STROKE_WIDTH) / 2;
const END_OFFSET = RADIUS * Math.SQRT1_2;

/** The dial is three quarters of a circle, open at the bottom. */
export const GAUGE_ARC = {
  size: GAUGE_SIZE,
  strokeWidth: GAUGE_STROKE_WIDTH,
  length: 1.5 * Math.PI * RADIUS,
  path: `M${GAUGE_SIZE / 2 - END_OFFSET} ${GAUGE_SIZE / 2 + END_OFFSET} a${RADIUS} ${RADIUS} 0 1 1 ${2 * END_OFFSET} 0`,
};
