import { STATE_CODES } from '@/constants/states';
import {
  fitCamera,
  getVisibleBounds,
  MIN_RESOLUTION,
  panCamera,
  zoomCamera,
} from '@/utils/map/camera';
import { listDistricts, STATE_SHAPES } from '@/utils/map/geography';
import { getCenter, intersectsBounds } from '@/utils/map/geometry';
import { findTappedDistrict } from '@/utils/map/hitTest';
import { getDrawingSize, needsRedraw } from '@/utils/map/overscan';
import { AUSTRIA_BOUNDS, projectCoordinate, unprojectPoint } from '@/utils/map/projection';

const VIEWPORT = {
  width: 390,
  height: 692,
  freeArea: { left: 8, top: 56, right: 382, bottom: 420 },
};
const CAMERA = fitCamera(STATE_SHAPES.NO.bounds, VIEWPORT);
const FOCAL_POINT = getCenter(VIEWPORT.freeArea);

test('unprojecting a projected coordinate restores it', () => {
  expect(unprojectPoint(projectCoordinate({ latitude: 48.2, longitude: 16.4 }))).toEqual({
    latitude: expect.closeTo(48.2, 8),
    longitude: expect.closeTo(16.4, 8),
  });
});

test('Austria cannot be dragged out of view', () => {
  const camera = panCamera(CAMERA, { x: -5000, y: 5000 }, VIEWPORT);

  expect(intersectsBounds(getVisibleBounds(camera, VIEWPORT), AUSTRIA_BOUNDS)).toBe(true);
});

test('zooming in stops at the minimum resolution', () => {
  expect(zoomCamera(CAMERA, 1000, FOCAL_POINT, VIEWPORT).resolution).toBe(MIN_RESOLUTION);
});

test("zooming out stops at Austria's width", () => {
  const { left, right } = getVisibleBounds(
    zoomCamera(CAMERA, 0.001, FOCAL_POINT, VIEWPORT),
    VIEWPORT,
  );

  expect(right - left).toBeCloseTo(AUSTRIA_BOUNDS.right - AUSTRIA_BOUNDS.left);
});

test.each([
  ['a short drag', panCamera(CAMERA, { x: 100, y: 0 }, VIEWPORT), false],
  ['a drag by more than half the view', panCamera(CAMERA, { x: 200, y: 0 }, VIEWPORT), true],
  ['a slight pinch', zoomCamera(CAMERA, 1.5, FOCAL_POINT, VIEWPORT), false],
  ['a pinch to three times the size', zoomCamera(CAMERA, 3, FOCAL_POINT, VIEWPORT), true],
])('whether %s needs a redraw before it ends', (_gesture, camera, expected) => {
  expect(needsRedraw(CAMERA, camera, VIEWPORT)).toBe(expected);
});

test('the overscan never makes a bitmap exceed 4,096 device pixels', () => {
  expect(getDrawingSize({ width: 412, height: 900 }, 4)).toEqual({ width: 652, height: 1024 });
});

test.each(STATE_CODES)('every district of %s can be tapped at its center', (stateCode) => {
  const districts = listDistricts(stateCode);
  const { resolution } = fitCamera(STATE_SHAPES[stateCode].bounds, VIEWPORT);

  expect(
    districts.map(({ labelPoint }) => findTappedDistrict(districts, labelPoint, resolution).id),
  ).toEqual(districts.map(({ id }) => id));
});

test('a small city takes a tap just outside it, but not once it is zoomed in', () => {
  const districts = listDistricts('OO');
  const steyr = districts.find(({ name }) => name === 'Steyr');
  const point = { x: steyr.labelPoint.x, y: steyr.bounds.bottom + 20 };

  expect(findTappedDistrict(districts, point, 6).name).toBe('Steyr');
  expect(findTappedDistrict(districts, point, 1).name).toBe('Steyr-Land');
});
