import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import type { Camera } from '@/utils/map/camera';
import type { Size } from '@/utils/map/geometry';
import type { IncidentMapProps } from '../incidentMapProps';
import { COARSE_CAMERA, COARSE_SIZE, CoarseShapes } from './CoarseShapes';
import { MapShapes } from './MapShapes';
import type { MapCamera } from './useMapCamera';

interface MapDrawingsProps extends Pick<IncidentMapProps, 'content' | 'selectedDistrictId'> {
  camera: MapCamera;
  drawingSize: Size;
}

/** Transforms a drawing that was made for `camera` back into map units. */
function getDrawingStyle({ x, y, resolution }: Camera, { width, height }: Size): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
    transform: [{ translateX: x }, { translateY: y }, { scale: resolution }],
  };
}

/**
 * Shows the drawings as seen from the live camera. A drawing and its own transform change in one
 * commit, so the JavaScript and UI threads need no synchronization.
 */
export function MapDrawings({
  content,
  selectedDistrictId,
  camera: { drawnCamera, liveCamera },
  drawingSize,
}: MapDrawingsProps): ReactNode {
  const { background } = useMapPalette();
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, resolution } = liveCamera.get();
    return { transform: [{ scale: 1 / resolution }, { translateX: -x }, { translateY: -y }] };
  });
  return (
    <Animated.View aria-hidden style={[styles.layer, liveStyle]}>
      <View style={getDrawingStyle(COARSE_CAMERA, COARSE_SIZE)}>
        <CoarseShapes content={content} />
      </View>
      <View style={[getDrawingStyle(drawnCamera, drawingSize), { backgroundColor: background }]}>
        <MapShapes
          content={content}
          camera={drawnCamera}
          selectedDistrictId={selectedDistrictId}
          {...drawingSize}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
