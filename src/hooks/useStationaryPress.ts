import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { getDistance, type Point } from '@/utils/map/geometry';

const MAX_PRESS_DISTANCE = 10;

/**
 * Press handlers for a control that moves along with a drag. The browser ends such a drag with a
 * click, because the mouse is still over the control.
 */
export function useStationaryPress(
  onPress: () => void,
): Pick<PressableProps, 'onPointerDown' | 'onPress'> {
  const startPointRef = useRef<Point | null>(null);
  return {
    onPointerDown: ({ nativeEvent: { pageX, pageY } }) => {
      startPointRef.current = { x: pageX, y: pageY };
    },
    onPress: (event) => {
      const startPoint = startPointRef.current;
      startPointRef.current = null;
      // A key press has no position, which makes the distance NaN and the comparison false.
      const hasMoved =
        startPoint !== null &&
        getDistance(startPoint, { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }) >
          MAX_PRESS_DISTANCE;
      if (!hasMoved) onPress();
    },
  };
}
