import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SHEET_INDEX } from '@/components/map/sheet/useSheetHeights';
import { advanceTime } from '../../support/device';
import { pressElement } from '../../support/launchApp';
import { finishAnimations } from './openMap';
import { getChip, getOutlineScreenPoint } from './queries';

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
  await finishAnimations();
}

function createMoveEvents(start, end) {
  return [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, velocityX: 0, velocityY: 0, ...end },
  ];
}

export const dragMap = (translationX, translationY, velocity = {}) =>
  performGesture(
    'map-pan',
    createMoveEvents(
      { translationX: 0, translationY: 0 },
      { translationX, translationY, ...velocity },
    ),
  );

export const pinchMap = (scale) =>
  performGesture('map-pinch', createMoveEvents({ scale: 1 }, { scale }));

export const tapMap = (location) => performGesture('map-tap', [getOutlineScreenPoint(location)]);

export const doubleTapMap = (location) =>
  performGesture('map-double-tap', [getOutlineScreenPoint(location)]);

/** Works on both maps. */
export function tapDistrict(location) {
  if (!screen.queryByTestId('google-map')) return tapMap(location);
  return pressElement(screen.getAllByTestId(`district-${location.districtId}`)[0]);
}

export async function dragSheet(snapPointName) {
  screen.getByTestId('bottom-sheet').props.animatedIndex.set(SHEET_INDEX[snapPointName]);
  await advanceTime();
  await finishAnimations();
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
  await finishAnimations();
}

export const selectState = (stateName) => pressElement(getChip(stateName));
