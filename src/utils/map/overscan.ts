// The outline map is drawn for one camera, beyond the view's edges, and only transformed during a
// gesture, because phones rasterize an SVG on the UI thread. It is drawn again when it comes to rest.
import { toScreenPoint, type Camera } from './camera';
import { createBounds, type Bounds, type Size } from './geometry';

/** Pixels beyond each edge of the view. */
const OVERSCAN = 120;
/** In device pixels. Android draws an SVG view into one bitmap, which must fit into a texture. */
const MAX_BITMAP_SIDE = 4096;
const MAX_ZOOM_FACTOR = 2.2;

/** The view's size plus as much overscan as the bitmap limit allows. */
export function getDrawingSize({ width, height }: Size, pixelRatio: number): Size {
  const addOverscan = (length: number): number =>
    Math.max(length, Math.min(length + 2 * OVERSCAN, Math.floor(MAX_BITMAP_SIDE / pixelRatio)));
  return { width: addOverscan(width), height: addOverscan(height) };
}

/** In map units. */
export function getDrawingBounds(camera: Camera, { width, height }: Size): Bounds {
  return createBounds(camera, {
    width: width * camera.resolution,
    height: height * camera.resolution,
  });
}

/** True once a gesture has gone so far that the drawing cannot wait for its end. */
export function needsRedraw(drawn: Camera, current: Camera, size: Size): boolean {
  'worklet';
  const magnification = drawn.resolution / current.resolution;
  const { x, y } = toScreenPoint(drawn, current, size);
  const hasCenterLeftView = x < 0 || x > size.width || y < 0 || y > size.height;
  return hasCenterLeftView || Math.max(magnification, 1 / magnification) > MAX_ZOOM_FACTOR;
}
