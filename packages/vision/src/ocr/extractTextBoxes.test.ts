import fc from 'fast-check';
import {expect, test} from 'vitest';
import {extractTextBoxes} from './extractTextBoxes';
import {mergeTextBoxes} from './mergeTextBoxes';
import {measureOffset, type TextBox} from './TextBox';

const MAP_SIZE = 100;

function createBox(overrides: Partial<TextBox>): TextBox {
  return {
    centerX: 50,
    centerY: 50,
    length: 60,
    thickness: 6,
    angleRadians: 0,
    ...overrides,
  };
}

function drawMap(cores: TextBox[], probability = 0.9) {
  const data = Float32Array.from({length: MAP_SIZE ** 2}, (_value, index) => {
    const pixel = createBox({
      centerX: (index % MAP_SIZE) + 0.5,
      centerY: Math.floor(index / MAP_SIZE) + 0.5,
    });
    const isInside = cores.some(core => {
      const {along, across} = measureOffset(core, pixel);
      return (
        Math.abs(along) < core.length / 2 &&
        Math.abs(across) < core.thickness / 2
      );
    });
    return isInside ? probability : 0;
  });
  return {data, width: MAP_SIZE, height: MAP_SIZE};
}

test('recovers the centre and angle of a line and grows it beyond its core', () => {
  fc.assert(
    fc.property(fc.double({min: -0.7, max: 2.3, noNaN: true}), angleRadians => {
      const boxes = extractTextBoxes(drawMap([createBox({angleRadians})]));
      expect(boxes).toHaveLength(1);
      expect(boxes[0].angleRadians).toBeCloseTo(angleRadians, 1);
      expect(boxes[0].centerX).toBeCloseTo(50, 0);
      expect(boxes[0].thickness).toBeGreaterThan(12);
    }),
    {seed: 1, numRuns: 20},
  );
});

test('treats a lone tall digit as horizontal text', () => {
  const [box] = extractTextBoxes(
    drawMap([createBox({length: 4, thickness: 10})]),
  );
  expect(box.angleRadians).toBe(0);
});

test('drops a component of low probability', () => {
  expect(extractTextBoxes(drawMap([createBox({})], 0.3))).toEqual([]);
});

test('merges touching fragments of one line and keeps the next line apart', () => {
  const boxes = mergeTextBoxes([
    createBox({centerX: 20, length: 20}),
    createBox({centerX: 45, length: 30}),
    createBox({centerX: 64, length: 8}),
    createBox({centerY: 56, length: 10}),
  ]);
  expect(boxes).toEqual([
    createBox({centerX: 39, length: 58}),
    createBox({centerY: 56, length: 10}),
  ]);
});
