import type {BoundingBox} from '@mintgauge/core';
import {sortBy} from 'es-toolkit';

export const DEFECT_NUMBER_SIZE = 20;
/** The narrowest that an image is drawn, in layout points: half a panel on a 320-wide screen. */
export const MIN_IMAGE_WIDTH = 120;
/** From a box's side to the centre of its number, in layout points. */
const SIDE_DISTANCE = DEFECT_NUMBER_SIZE / 2 + 4;
/** The [outward, sideways] shifts to try, in multiples of a number's size, nearest first. */
const SHIFTS = sortBy(
  [0, 1, 2, 3].flatMap(outward =>
    [0, 1, -1, 2, -2].map(sideways => [outward, sideways]),
  ),
  [shift => Math.hypot(...shift)],
);
const SIDE_NORMALS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** A number's centre: a point in image fractions, plus an offset in layout points that zooming leaves unchanged. */
export interface NumberPosition {
  x: number;
  y: number;
  offsetX: number;
  offsetY: number;
}

/** Lists the positions around `box`, starting with the side that faces the image's centre. */
function listCandidates({x, y, width, height}: BoundingBox): NumberPosition[] {
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const sides = sortBy(
    SIDE_NORMALS.map(([normalX, normalY]) => ({
      normalX,
      normalY,
      x: centerX + (normalX * width) / 2,
      y: centerY + (normalY * height) / 2,
    })),
    [side => side.normalX * (side.x - 0.5) + side.normalY * (side.y - 0.5)],
  );
  return SHIFTS.flatMap(([outward, sideways]) =>
    sides.map(({normalX, normalY, ...point}) => {
      const normalOffset = SIDE_DISTANCE + outward * DEFECT_NUMBER_SIZE;
      const tangentOffset = sideways * DEFECT_NUMBER_SIZE;
      return {
        ...point,
        offsetX: normalX * normalOffset + normalY * tangentOffset,
        offsetY: normalY * normalOffset + normalX * tangentOffset,
      };
    }),
  );
}

/** Positions a number beside each box, inside the image and clear of the other numbers at every zoom. */
export function computeNumberPositions(
  boxes: readonly BoundingBox[],
  aspectRatio: number,
): NumberPosition[] {
  const minHeight = MIN_IMAGE_WIDTH / aspectRatio;
  const isInside = ({x, y, offsetX, offsetY}: NumberPosition): boolean =>
    Math.abs((x - 0.5) * MIN_IMAGE_WIDTH + offsetX) <= MIN_IMAGE_WIDTH / 2 &&
    Math.abs((y - 0.5) * minHeight + offsetY) <= minHeight / 2;
  const canOverlap = (
    first: NumberPosition,
    second: NumberPosition,
  ): boolean => {
    const gapX = (first.x - second.x) * MIN_IMAGE_WIDTH;
    const gapY = (first.y - second.y) * minHeight;
    const offsetX = first.offsetX - second.offsetX;
    const offsetY = first.offsetY - second.offsetY;
    // The scale, from 1 up, that minimises |gap × scale + offset|.
    const scale = Math.max(
      1,
      -(gapX * offsetX + gapY * offsetY) / (gapX ** 2 + gapY ** 2 || 1),
    );
    return (
      Math.hypot(gapX * scale + offsetX, gapY * scale + offsetY) <
      DEFECT_NUMBER_SIZE
    );
  };

  const positions: NumberPosition[] = [];
  for (const box of boxes) {
    const candidates = listCandidates(box);
    positions.push(
      candidates.find(
        candidate =>
          isInside(candidate) &&
          !positions.some(position => canOverlap(position, candidate)),
      ) ?? {
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
        offsetX: 0,
        offsetY: 0,
      },
    );
  }
  return positions;
}
