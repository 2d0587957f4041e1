import type {BoundingBox} from '@mintgauge/core';

export const MAX_SCALE = 10;
/** Beyond this scale a region has too little context to be recognised. */
const MAX_REGION_SCALE = 5;
/** The share of the viewport that a focused region fills. */
const REGION_FILL_RATIO = 0.7;

export interface Size {
  width: number;
  height: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  content: Size;
}

/** A scale about the image's centre, and the offset of that centre from the viewport's centre. */
export type ZoomTransform = {scale: number; x: number; y: number};

export const IDENTITY_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

export function computeZoomLayout(
  viewport: Size,
  aspectRatio: number,
): ZoomLayout {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return {viewport, content: {width, height: width / aspectRatio}};
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset: none at scale 1, and from scale 2 enough to bring any corner to the viewport's centre. */
export function clampTransform(
  {scale, x, y}: ZoomTransform,
  {content}: ZoomLayout,
): ZoomTransform {
  'worklet';
  const maxOffsetRatio = Math.min(scale - 1, scale / 2);
  const maxX = content.width * maxOffsetRatio;
  const maxY = content.height * maxOffsetRatio;
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}

/** Multiplies the scale by `factor` and keeps the focal point, given relative to the viewport's centre, fixed. */
export function scaleTransform(
  transform: ZoomTransform,
  layout: ZoomLayout,
  factor: number,
  focalX: number = 0,
  focalY: number = 0,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  return clampTransform(
    {
      scale,
      x: focalX + (transform.x - focalX) * ratio,
      y: focalY + (transform.y - focalY) * ratio,
    },
    layout,
  );
}

/** Returns the transform that centres and enlarges `region`, or shows the whole image for null. */
export function computeRegionTransform(
  region: BoundingBox | null,
  layout: ZoomLayout,
): ZoomTransform {
  if (region === null) {
    return IDENTITY_TRANSFORM;
  }
  const {viewport, content} = layout;
  const fitScale = Math.min(
    viewport.width / (region.width * content.width),
    viewport.height / (region.height * content.height),
  );
  const scale = clampValue(REGION_FILL_RATIO * fitScale, 1, MAX_REGION_SCALE);
  return clampTransform(
    {
      scale,
      x: (0.5 - region.x - region.width / 2) * content.width * scale,
      y: (0.5 - region.y - region.height / 2) * content.height * scale,
    },
    layout,
  );
}
