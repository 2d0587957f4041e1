import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  computeRegionTransform,
  computeZoomLayout,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  scaleTransform,
} from './zoomGeometry';

const VIEWPORT = {width: 400, height: 600};
const LAYOUT = computeZoomLayout(VIEWPORT, 0.8);
const TOLERANCE = 1e-6;

test('computeZoomLayout fits portrait and landscape images inside the viewport', () => {
  expect(computeZoomLayout(VIEWPORT, 0.5).content).toEqual({
    width: 300,
    height: 600,
  });
  expect(computeZoomLayout(VIEWPORT, 2).content).toEqual({
    width: 400,
    height: 200,
  });
});

test('scaleTransform keeps the focal point fixed', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, LAYOUT, 2, 100, -50)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('scaleTransform limits the scale and recentres the image at scale 1', () => {
  const zoomedIn = scaleTransform(IDENTITY_TRANSFORM, LAYOUT, 100, 100, 100);
  expect(zoomedIn.scale).toBe(MAX_SCALE);
  expect(scaleTransform(zoomedIn, LAYOUT, 0.01)).toEqual({
    scale: 1,
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test('computeRegionTransform keeps any region inside the viewport', () => {
  const percentage = fc.integer({min: 0, max: 100});
  const interval = fc
    .tuple(percentage, percentage)
    .map(ends => [Math.min(...ends) / 100, Math.max(...ends) / 100]);
  fc.assert(
    fc.property(
      interval,
      interval,
      fc.constantFrom(0.72, 1.4),
      ([left, right], [top, bottom], aspectRatio) => {
        const layout = computeZoomLayout(VIEWPORT, aspectRatio);
        const {scale, x, y} = computeRegionTransform(
          {x: left, y: top, width: right - left, height: bottom - top},
          layout,
        );
        for (const fraction of [left, right]) {
          expect(
            Math.abs(x + (fraction - 0.5) * layout.content.width * scale),
          ).toBeLessThan(VIEWPORT.width / 2 + TOLERANCE);
        }
        for (const fraction of [top, bottom]) {
          expect(
            Math.abs(y + (fraction - 0.5) * layout.content.height * scale),
          ).toBeLessThan(VIEWPORT.height / 2 + TOLERANCE);
        }
      },
    ),
    {seed: 1},
  );
});
