import {expect, test} from 'vitest';
import {computeGuideZoom} from './cameraGeometry';

// At 200 mm, a 24 mm lens sees 217 mm across its short side, of which a card covers 29.3%.
test.each([
  {
    width: 390,
    height: 560,
    isLandscape: false,
    distanceMm: 200,
    expected: 2.41,
  },
  {
    width: 390,
    height: 300,
    isLandscape: false,
    distanceMm: 200,
    expected: 1.44,
  },
  {
    width: 1024,
    height: 560,
    isLandscape: true,
    distanceMm: 200,
    expected: 1.36,
  },
  {width: 390, height: 560, isLandscape: false, distanceMm: 50, expected: 1},
])(
  'a $width by $height preview at $distanceMm mm needs zoom $expected',
  ({width, height, expected, ...options}) => {
    expect(computeGuideZoom({width, height}, options)).toBeCloseTo(expected);
  },
);
