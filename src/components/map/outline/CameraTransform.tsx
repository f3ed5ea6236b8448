import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { MapCamera } from './useMapCamera';

interface CameraTransformProps extends PropsWithChildren {
  camera: MapCamera;
  overscan: number;
}

/**
 * Shows a drawing made for `drawnCamera` as seen from `liveCamera`. The inner view undoes the
 * former in the same commit as the drawing, so the two threads need no synchronization.
 */
export function CameraTransform({
  camera: { drawnCamera, liveCamera },
  overscan,
  children,
}: CameraTransformProps): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, resolution } = liveCamera.get();
    return { transform: [{ scale: 1 / resolution }, { translateX: -x }, { translateY: -y }] };
  });
  const { x, y, resolution } = drawnCamera;
  const transform = [{ translateX: x }, { translateY: y }, { scale: resolution }];
  return (
    <Animated.View aria-hidden style={[styles.layer, liveStyle]}>
      <View testID="map-drawing" style={[styles.layer, { margin: -overscan, transform }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
