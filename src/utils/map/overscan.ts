// The outline map is drawn for one camera, beyond the view's edges, and transformed during a
// gesture. It is drawn again when the gesture ends, or earlier if an edge or blur would show.
import { toScreenPoint, type Camera } from './camera';
import { createBounds, type Bounds, type Size } from './geometry';

const PREFERRED_OVERSCAN = 160;
/** In device pixels. Android draws an SVG view into one bitmap, which must fit into a texture. */
const MAX_BITMAP_SIDE = 4096;
const MAX_MAGNIFICATION = 1.7;

/** The pixels to draw beyond each edge of the view. */
export function getOverscan({ width, height }: Size, pixelRatio: number): number {
  const available = (MAX_BITMAP_SIDE / pixelRatio - Math.max(width, height)) / 2;
  return Math.floor(Math.max(0, Math.min(PREFERRED_OVERSCAN, available)));
}

export function getDrawingSize({ width, height }: Size, overscan: number): Size {
  return { width: width + 2 * overscan, height: height + 2 * overscan };
}

/** In map units. */
export function getDrawingBounds(camera: Camera, { width, height }: Size): Bounds {
  return createBounds(camera, {
    width: width * camera.resolution,
    height: height * camera.resolution,
  });
}

export function needsRedraw(drawn: Camera, current: Camera, size: Size, overscan: number): boolean {
  'worklet';
  const magnification = drawn.resolution / current.resolution;
  const center = toScreenPoint(drawn, current, size);
  // A third of the overscan remains, to cover the frames until the new drawing appears.
  const isEdgeNear = (position: number, length: number): boolean =>
    (length / 2 + overscan) * magnification - Math.abs(position - length / 2) - length / 2 <
    overscan / 3;
  return (
    magnification > MAX_MAGNIFICATION ||
    isEdgeNear(center.x, size.width) ||
    isEdgeNear(center.y, size.height)
  );
}
