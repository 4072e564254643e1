/** Coordinates are relative to the center of the viewport. */
interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` translate the photo after `scale` is applied around its center. */
export interface ZoomTransform extends Point {
  scale: number;
}

const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Moves the photo by `offset`, stopping where its frame would leave the edge of `viewport`. */
export function applyPan({ scale, x, y }: ZoomTransform, offset: Point, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x + offset.x, -maxX, maxX), y: clampValue(y + offset.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the same part of the photo under `focalPoint`. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, transform.scale * factor);
  if (scale <= 1) {
    return IDENTITY_TRANSFORM;
  }
  const growth = scale / transform.scale - 1;
  const offset = { x: (transform.x - focalPoint.x) * growth, y: (transform.y - focalPoint.y) * growth };
  return applyPan({ scale, x: transform.x, y: transform.y }, offset, viewport);
}
