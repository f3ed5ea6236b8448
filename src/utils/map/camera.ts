// The 'worklet' directives let gestures call these functions on the UI thread.
import { createBounds, getCenter, getSize, type Bounds, type Point, type Size } from './geometry';
import { AUSTRIA_BOUNDS } from './projection';

/** About 20 m per pixel. */
export const MIN_RESOLUTION = 0.25;

/** The map point at the center of the view. */
export interface Camera extends Point {
  /** Map units per pixel. */
  resolution: number;
}

export interface Viewport extends Size {
  /** The part of the view, in pixels, that neither the sheet nor an overlay covers. */
  freeArea: Bounds;
}

export function toScreenPoint(point: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.resolution + size.width / 2,
    y: (point.y - camera.y) / camera.resolution + size.height / 2,
  };
}

export function toMapPoint(screenPoint: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: (screenPoint.x - size.width / 2) * camera.resolution + camera.x,
    y: (screenPoint.y - size.height / 2) * camera.resolution + camera.y,
  };
}

/** The camera that shows the map's `point` at `screenPoint`. */
function alignCamera(point: Point, screenPoint: Point, resolution: number, size: Size): Camera {
  'worklet';
  const offset = toMapPoint(screenPoint, { x: 0, y: 0, resolution }, size);
  return { x: point.x - offset.x, y: point.y - offset.y, resolution };
}

export function getFitResolution(bounds: Bounds, { freeArea }: Viewport): number {
  'worklet';
  const size = getSize(bounds);
  const freeSize = getSize(freeArea);
  return Math.max(size.width / freeSize.width, size.height / freeSize.height);
}

function clampResolution(resolution: number, viewport: Viewport): number {
  'worklet';
  return Math.max(MIN_RESOLUTION, Math.min(resolution, getFitResolution(AUSTRIA_BOUNDS, viewport)));
}

/** Centers `bounds` in the free area, as large as they fit. */
export function fitCamera(bounds: Bounds, viewport: Viewport): Camera {
  const resolution = clampResolution(getFitResolution(bounds, viewport), viewport);
  return alignCamera(getCenter(bounds), getCenter(viewport.freeArea), resolution, viewport);
}

/** Keeps the center of the free area over Austria. */
function clampCamera(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const screenCenter = getCenter(viewport.freeArea);
  const { x, y } = toMapPoint(screenCenter, camera, viewport);
  const { left, top, right, bottom } = AUSTRIA_BOUNDS;
  const center = { x: Math.max(left, Math.min(x, right)), y: Math.max(top, Math.min(y, bottom)) };
  return alignCamera(center, screenCenter, camera.resolution, viewport);
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point, viewport: Viewport): Camera {
  'worklet';
  const { x, y, resolution } = camera;
  return clampCamera(
    { x: x - offset.x * resolution, y: y - offset.y * resolution, resolution },
    viewport,
  );
}

/** Magnifies by `factor` while the content at `screenPoint` stays in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  screenPoint: Point,
  viewport: Viewport,
): Camera {
  'worklet';
  const point = toMapPoint(screenPoint, camera, viewport);
  const resolution = clampResolution(camera.resolution / factor, viewport);
  return clampCamera(alignCamera(point, screenPoint, resolution, viewport), viewport);
}

/** The free area in map units. */
export function getVisibleBounds(camera: Camera, viewport: Viewport): Bounds {
  const { width, height } = getSize(viewport.freeArea);
  return createBounds(toMapPoint(getCenter(viewport.freeArea), camera, viewport), {
    width: width * camera.resolution,
    height: height * camera.resolution,
  });
}
