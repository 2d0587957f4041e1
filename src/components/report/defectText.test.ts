import {expect, test} from 'vitest';
import {describeDefect} from './defectText';

test.each([
  ['front', 'corner_whitening', 0, 0, 'Light · Front, top left'],
  ['back', 'stain', 0, 0, 'Light · Back, top left'],
  ['front', 'scratch', 0.5, 0.5, 'Light · Front, middle'],
  ['front', 'edge_chipping', 1, 1, 'Light · Front, bottom right'],
] as const)(
  'describes a %s %s at (%d, %d) as "%s"',
  (side, kind, x, y, expected) => {
    const {detail} = describeDefect({
      side,
      kind,
      severity: 'minor',
      boundingBox: {x, y, width: 0, height: 0},
    });
    expect(detail).toBe(expected);
  },
);

test('names a corner on the back as its score is named', () => {
  const {detail} = describeDefect({
    side: 'back',
    kind: 'corner_whitening',
    severity: 'minor',
    corner: 'cornerBL',
    boundingBox: {x: 0, y: 0, width: 0, height: 0},
  });
  expect(detail).toBe('Light · Back of the bottom left corner');
});
