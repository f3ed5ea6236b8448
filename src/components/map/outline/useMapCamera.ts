import { useCallback, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from '@/utils/map/camera';
import type { Size } from '@/utils/map/geometry';
import { needsRedraw } from '@/utils/map/overscan';

export const CAMERA_DURATION_MS = 320;

export interface MapCamera {
  /** The camera for which React rendered the map. */
  drawnCamera: Camera;
  /** The camera of the current frame, on the UI thread. */
  liveCamera: DerivedValue<Camera>;
  /** The camera at which the running animation ends. */
  endCamera: SharedValue<Camera>;
  /** A worklet. Moves at once and stops any animation, as a gesture does on each frame. */
  setCamera: (camera: Camera) => void;
  /** A worklet. The map is drawn again when the animation ends. */
  animateCamera: (camera: Camera, durationMs: number) => void;
}

export function useMapCamera(initialCamera: Camera, size: Size): MapCamera {
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const startCamera = useSharedValue(initialCamera);
  const endCamera = useSharedValue(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);
  const progress = useSharedValue(1);

  // Interpolating the resolution linearly keeps the focal point of a zoom in place.
  const liveCamera = useDerivedValue(() => {
    const start = startCamera.get();
    const end = endCamera.get();
    const remainder = 1 - progress.get();
    return {
      x: end.x + (start.x - end.x) * remainder,
      y: end.y + (start.y - end.y) * remainder,
      resolution: end.resolution + (start.resolution - end.resolution) * remainder,
    };
  });

  const requestRedraw = useCallback(
    (camera: Camera) => {
      'worklet';
      requestedCamera.set(camera);
      scheduleOnRN(setDrawnCamera, camera);
    },
    [requestedCamera],
  );

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      if (needsRedraw(requestedCamera.get(), camera, size)) requestRedraw(camera);
    },
  );

  const setCamera = useCallback(
    (camera: Camera) => {
      'worklet';
      endCamera.set(camera);
      progress.set(1);
    },
    [endCamera, progress],
  );

  const animateCamera = useCallback(
    (camera: Camera, durationMs: number) => {
      'worklet';
      startCamera.set(liveCamera.get());
      endCamera.set(camera);
      progress.set(0);
      progress.set(
        withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }, (isFinished) => {
          if (isFinished) requestRedraw(camera);
        }),
      );
    },
    [startCamera, endCamera, liveCamera, progress, requestRedraw],
  );

  return { drawnCamera, liveCamera, endCamera, setCamera, animateCamera };
}
