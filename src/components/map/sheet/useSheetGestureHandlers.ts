import {
  ANIMATION_SOURCE,
  ANIMATION_STATUS,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

/**
 * The sheet records its index only at the end of an animation, and a drag of the list to the top
 * needs none. The sheet would then return to its former index on the next change of its snap points.
 * These handlers end such a drag with an animation that completes at once.
 */
export const useSheetGestureHandlers: GestureEventsHandlersHookType = () => {
  const { handleOnEnd: handleDefaultEnd, ...defaultHandlers } = useGestureEventsHandlersDefault();
  const { animatedAnimationState, animatedDetentsState, animatedPosition, animateToPosition } =
    useBottomSheetInternal();

  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, event) => {
      'worklet';
      handleDefaultEnd(source, event);
      const position = animatedPosition.get();
      const isAnimating = animatedAnimationState.get().status === ANIMATION_STATUS.RUNNING;
      if (isAnimating || !animatedDetentsState.get().detents?.includes(position)) return;
      // `animateToPosition` ignores the current position as a target. No frame shows this offset.
      animatedPosition.set(position + 1);
      animateToPosition(position, ANIMATION_SOURCE.GESTURE, 0, { duration: 0 });
    },
    [
      handleDefaultEnd,
      animatedAnimationState,
      animatedDetentsState,
      animatedPosition,
      animateToPosition,
    ],
  );

  return { ...defaultHandlers, handleOnEnd };
};
