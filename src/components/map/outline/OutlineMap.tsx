import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { shallowEqual } from 'react-redux';
import { fitCamera, getVisibleBounds, type Camera } from '@/utils/map/camera';
import { findStateCode, listDistricts } from '@/utils/map/geography';
import type { Point } from '@/utils/map/geometry';
import { findTappedDistrict } from '@/utils/map/hitTest';
import { getDrawingSize } from '@/utils/map/overscan';
import type { IncidentMapProps } from '../incidentMapProps';
import { DistrictButtons } from './DistrictButtons';
import { MapAnnotations } from './MapAnnotations';
import { MapDrawings } from './MapDrawings';
import { useDesktopInput } from './useDesktopInput';
import { CAMERA_DURATION_MS, useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

function StateOutlineMap({
  content,
  viewport,
  target,
  selectedDistrictId,
  userPosition,
  onGestureEnd,
  onMarkerPress,
  onDistrictPress,
  onOutsidePress,
}: IncidentMapProps): ReactNode {
  const { t } = useTranslation();
  const camera = useMapCamera(fitCamera(target.bounds, viewport), viewport);
  const { drawnCamera, liveCamera, endCamera, animateCamera } = camera;

  useEffect(() => {
    const targetCamera = fitCamera(target.bounds, viewport);
    if (target.isFromGesture || shallowEqual(targetCamera, endCamera.get())) return;
    scheduleOnUI(animateCamera, targetCamera, CAMERA_DURATION_MS);
  }, [target, viewport, endCamera, animateCamera]);

  function handleMoveEnd(finalCamera: Camera): void {
    onGestureEnd(getVisibleBounds(finalCamera, viewport));
  }

  function handleTap(point: Point, resolution: number): void {
    const district = findTappedDistrict(listDistricts(content.stateCode), point, resolution);
    if (district) onDistrictPress(district.id);
    else onOutsidePress(findStateCode(point));
  }

  const viewRef = useDesktopInput(camera, viewport, handleMoveEnd);
  const { moveGesture, tapGesture } = useMapGestures({
    camera,
    viewport,
    onMoveEnd: handleMoveEnd,
    onTap: handleTap,
  });

  return (
    <View
      ref={viewRef}
      testID="outline-map"
      role="group"
      aria-label={t('map.label', { state: t(`common.states.${content.stateCode}`) })}
      tabIndex={0}
      style={styles.map}
    >
      <GestureDetector gesture={moveGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <DistrictButtons
            content={content}
            camera={drawnCamera}
            viewport={viewport}
            onPress={onDistrictPress}
          />
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <MapDrawings
                content={content}
                selectedDistrictId={selectedDistrictId}
                camera={camera}
                drawingSize={getDrawingSize(viewport, PixelRatio.get())}
              />
            </View>
          </GestureDetector>
          <MapAnnotations
            content={content}
            viewport={viewport}
            userPosition={userPosition}
            camera={drawnCamera}
            liveCamera={liveCamera}
            onMarkerPress={onMarkerPress}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

/** The map drawn from the bundled outlines, which contacts no third party. */
export function OutlineMap(props: IncidentMapProps): ReactNode {
  // Another state starts with its own camera: animating there would redraw the map many times.
  return <StateOutlineMap key={props.content.stateCode} {...props} />;
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', outlineOffset: -2 },
});
