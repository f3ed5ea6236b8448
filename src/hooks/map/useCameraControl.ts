import { useCallback, useMemo, useState } from 'react';
import type { CameraTarget } from '@/components/map/incidentMapProps';
import type { StateCode } from '@/services/api';
import { fitCamera, getVisibleBounds, zoomCamera, type Viewport } from '@/utils/map/camera';
import { findStateCode, STATE_SHAPES } from '@/utils/map/geography';
import { getCenter, type Bounds } from '@/utils/map/geometry';

export interface CameraControl {
  target: CameraTarget;
  showsWholeState: boolean;
  showWholeState: () => void;
  showBounds: (bounds: Bounds) => void;
  zoomBy: (factor: number) => void;
  recordGesture: (visibleBounds: Bounds) => void;
}

/** What either map shows: the whole state, until the user or a control moves it. */
export function useCameraControl(stateCode: StateCode, viewport: Viewport): CameraControl {
  const [customTarget, setCustomTarget] = useState<CameraTarget | null>(null);
  const [targetStateCode, setTargetStateCode] = useState(stateCode);
  const target = useMemo(
    () => customTarget ?? { bounds: STATE_SHAPES[stateCode].bounds, isFromGesture: false },
    [customTarget, stateCode],
  );

  if (targetStateCode !== stateCode) {
    setTargetStateCode(stateCode);
    // The map stays on the user's position when they switch to the state that contains it.
    const isInNewState = findStateCode(getCenter(target.bounds)) === stateCode;
    if (target.isFromGesture || !isInNewState) setCustomTarget(null);
  }

  const showBounds = useCallback(
    (bounds: Bounds) => setCustomTarget({ bounds, isFromGesture: false }),
    [],
  );

  function zoomBy(factor: number): void {
    const camera = fitCamera(target.bounds, viewport);
    const zoomedCamera = zoomCamera(camera, factor, getCenter(viewport.freeArea), viewport);
    showBounds(getVisibleBounds(zoomedCamera, viewport));
  }

  return {
    target,
    showsWholeState: customTarget === null,
    showWholeState: () => setCustomTarget(null),
    showBounds,
    zoomBy,
    recordGesture: (bounds) => setCustomTarget({ bounds, isFromGesture: true }),
  };
}
