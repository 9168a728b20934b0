export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

export interface Point {
  x: number;
  y: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** x and y translate the centre of the scaled image from the centre of the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const INITIAL_TRANSFORM: ZoomTransform = {
  scale: MIN_SCALE,
  x: 0,
  y: 0,
};

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Moves the image by offset, but never so far that its edge enters the viewport. */
export function translateImage(
  { scale, x, y }: ZoomTransform,
  offset: Point,
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by factor. The pixel under focalPoint, in viewport coordinates, stays there. */
export function scaleImage(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return translateImage({ ...transform, scale }, offset, viewport);
}
