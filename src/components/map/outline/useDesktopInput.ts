import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { panCamera, zoomCamera, type Camera, type Viewport } from '@/utils/map/camera';
import { getCenter, type Point } from '@/utils/map/geometry';
import { subscribeToDesktopInput } from '../desktopInput';
import type { MapCamera } from './useMapCamera';

const STEP_DURATION_MS = 160;

/** Moves the camera by wheel and keys. Returns the ref of the view that receives them. */
export function useDesktopInput(
  { endCamera, animateCamera }: MapCamera,
  viewport: Viewport,
  onMoveEnd: (camera: Camera) => void,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);

  function moveCamera(camera: Camera): void {
    animateCamera(camera, STEP_DURATION_MS);
    onMoveEnd(camera);
  }

  const handleZoom = useEffectEvent((factor: number, screenPoint: Point | null) => {
    const focalPoint = screenPoint ?? getCenter(viewport.freeArea);
    moveCamera(zoomCamera(endCamera.get(), factor, focalPoint, viewport));
  });
  const handlePan = useEffectEvent((offset: Point) => {
    moveCamera(panCamera(endCamera.get(), offset, viewport));
  });

  useEffect(() => {
    if (!viewRef.current) return undefined;
    return subscribeToDesktopInput(viewRef.current, { onZoom: handleZoom, onPan: handlePan });
  }, []);
  return viewRef;
}
