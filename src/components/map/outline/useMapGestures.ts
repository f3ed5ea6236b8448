// The gestures' callbacks are worklets, which run on the UI thread on phones.
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, toMapPoint, zoomCamera, type Camera, type Viewport } from '@/utils/map/camera';
import { getCenter, type Point } from '@/utils/map/geometry';
import { CAMERA_DURATION_MS, type MapCamera } from './useMapCamera';

const DRAG_THRESHOLD = 8;
const MAX_DOUBLE_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 220;
const MAX_FLING_PAUSE_MS = 100;
const MOMENTUM_DURATION_MS = 420;
/** A cubic ease-out starts at three times its mean velocity, which this makes the finger's. */
const MOMENTUM_SECONDS = MOMENTUM_DURATION_MS / 1000 / 3;

interface MapGestureOptions {
  camera: MapCamera;
  viewport: Viewport;
  /** Receives the camera at which the movement will end. */
  onMoveEnd: (camera: Camera) => void;
  onTap: (point: Point, resolution: number) => void;
}

interface MoveState {
  focalPoint: SharedValue<Point>;
  lastMovedAtMs: SharedValue<number>;
  hasPinched: SharedValue<boolean>;
  isMotionReduced: boolean;
}

function createMoveGesture(
  { camera, viewport, onMoveEnd }: MapGestureOptions,
  { focalPoint, lastMovedAtMs, hasPinched, isMotionReduced }: MoveState,
): ComposedGesture {
  const { liveCamera, endCamera, setCamera, animateCamera } = camera;

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .activeCursor('grabbing')
    .onBegin(() => hasPinched.set(false))
    .onStart(() => setCamera(liveCamera.get()))
    .onChange(({ changeX, changeY }) => {
      lastMovedAtMs.set(Date.now());
      setCamera(panCamera(endCamera.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => {
      // The browser still reports a velocity after the finger has come to rest.
      const hasPaused = Date.now() - lastMovedAtMs.get() > MAX_FLING_PAUSE_MS;
      const seconds = hasPaused || hasPinched.get() || isMotionReduced ? 0 : MOMENTUM_SECONDS;
      const momentum = { x: velocityX * seconds, y: velocityY * seconds };
      const durationMs = seconds > 0 ? MOMENTUM_DURATION_MS : 0;
      animateCamera(panCamera(endCamera.get(), momentum, viewport), durationMs);
      scheduleOnRN(onMoveEnd, endCamera.get());
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    // The event's own focal point is relative to the page in the browser and to the view on phones.
    .onTouchesMove(({ allTouches }) => {
      const [first, second] = allTouches;
      if (!first || !second) return;
      focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onStart(() => {
      hasPinched.set(true);
      setCamera(liveCamera.get());
    })
    .onChange(({ scaleChange }) => {
      setCamera(zoomCamera(endCamera.get(), scaleChange, focalPoint.get(), viewport));
    })
    .onEnd(() => {
      animateCamera(endCamera.get(), 0);
      scheduleOnRN(onMoveEnd, endCamera.get());
    });

  return Gesture.Simultaneous(pan, pinch);
}

function createTapGesture({
  camera,
  viewport,
  onMoveEnd,
  onTap,
}: MapGestureOptions): ComposedGesture {
  const { liveCamera, endCamera, animateCamera } = camera;

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .onEnd(({ x, y }) => {
      animateCamera(zoomCamera(liveCamera.get(), 2, { x, y }, viewport), CAMERA_DURATION_MS);
      scheduleOnRN(onMoveEnd, endCamera.get());
    });

  const singleTap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x, y }) => {
      const tapCamera = liveCamera.get();
      scheduleOnRN(onTap, toMapPoint({ x, y }, tapCamera, viewport), tapCamera.resolution);
    });

  return Gesture.Exclusive(doubleTap, singleTap);
}

export function useMapGestures(
  options: MapGestureOptions,
): Record<'moveGesture' | 'tapGesture', ComposedGesture> {
  const moveState = {
    focalPoint: useSharedValue(getCenter(options.viewport.freeArea)),
    lastMovedAtMs: useSharedValue(0),
    hasPinched: useSharedValue(false),
    isMotionReduced: useReducedMotion(),
  };
  return {
    moveGesture: createMoveGesture(options, moveState),
    tapGesture: createTapGesture(options),
  };
}
