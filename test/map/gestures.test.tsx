import { screen } from '@testing-library/react-native';
import { STATE_CODES } from '@/constants/states';
import { toScreenPoint } from '@/utils/map/camera';
import { STATE_SHAPES } from '@/utils/map/geography';
import { containsBounds, getDistance } from '@/utils/map/geometry';
import { pressButton } from '../support/launchApp';
import { doubleTapMap, dragMap, dragSheet, pinchMap, selectState } from './support/actions';
import { BAD_VOESLAU, BADEN, HORN } from './support/fixtures';
import { finishAnimations, MAP_SIZE, openMap } from './support/openMap';
import { getOutlineCamera, getOutlineScreenPoint } from './support/queries';

function getStateScreenBounds(stateCode) {
  const { left, top, right, bottom } = STATE_SHAPES[stateCode].bounds;
  const topLeft = toScreenPoint({ x: left, y: top }, getOutlineCamera(), MAP_SIZE);
  const bottomRight = toScreenPoint({ x: right, y: bottom }, getOutlineCamera(), MAP_SIZE);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

test.each(STATE_CODES)('all of %s lies between the banner and the sheet', async (stateCode) => {
  await openMap([], { path: `/state/${stateCode}` });
  const [, sheetHeight] = screen.getByTestId('bottom-sheet').props.snapPoints;
  const freeArea = {
    left: 0,
    top: 52,
    right: MAP_SIZE.width,
    bottom: MAP_SIZE.height - sheetHeight,
  };

  expect(containsBounds(freeArea, getStateScreenBounds(stateCode))).toBe(true);
});

test('the state grows into the room that the collapsed sheet leaves', async () => {
  await openMap([], { path: '/state/B' });
  const { resolution } = getOutlineCamera();

  await dragSheet('collapsed');

  expect(getOutlineCamera().resolution).toBeLessThan(resolution);
});

test('the map follows a drag', async () => {
  await openMap();
  const { x, y } = getOutlineScreenPoint(HORN);

  await dragMap(40, -25);

  expect(getOutlineScreenPoint(HORN)).toEqual({
    x: expect.closeTo(x + 40),
    y: expect.closeTo(y - 25),
  });
});

test('the map moves on after a fling', async () => {
  await openMap();
  const { x } = getOutlineScreenPoint(HORN);

  await dragMap(40, 0, { velocityX: 500 });

  expect(getOutlineScreenPoint(HORN).x).toBeGreaterThan(x + 80);
});

test('after a pinch the map is drawn at the new scale', async () => {
  await openMap();
  const { resolution } = getOutlineCamera();

  await pinchMap(1.5);

  expect(getOutlineCamera().resolution).toBeCloseTo(resolution / 1.5);
});

test('a double tap zooms in around the tapped point', async () => {
  await openMap();
  const { resolution } = getOutlineCamera();
  const screenPoint = getOutlineScreenPoint(HORN);

  await doubleTapMap(HORN);

  expect(getOutlineCamera().resolution).toBeCloseTo(resolution / 2);
  expect(getDistance(getOutlineScreenPoint(HORN), screenPoint)).toBeCloseTo(0);
});

test('a button leads back to the whole state', async () => {
  await openMap();
  const camera = getOutlineCamera();
  await pinchMap(3);

  await pressButton('Show the whole state');
  await finishAnimations();

  expect(getOutlineCamera()).toEqual(camera);
});

test('another state opens whole, however the previous one was moved', async () => {
  await openMap();
  await pinchMap(3);

  await selectState('Styria');

  expect(screen.queryByRole('button', { name: 'Show the whole state' })).toBeNull();
});

test('a tap on a cluster zooms in until its markers separate', async () => {
  await openMap([BADEN, BAD_VOESLAU]);

  await pressButton('Group of 2 incidents');
  await finishAnimations();

  expect(screen.getAllByTestId('incident-marker')).toHaveLength(2);
});
