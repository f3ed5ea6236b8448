import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { TOUCH_TARGET_SIZE } from '@/theme';
import type { Camera } from '@/utils/map/camera';
import type { Point } from '@/utils/map/geometry';

interface MapAnchorProps extends PropsWithChildren {
  point: Point;
  liveCamera: DerivedValue<Camera>;
  isPressable?: boolean;
}

/** Keeps its children centered on a map point, at a constant size, without rendering again. */
export function MapAnchor({
  point: { x, y },
  liveCamera,
  isPressable,
  children,
}: MapAnchorProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: [
        { translateX: (x - camera.x) / camera.resolution },
        { translateY: (y - camera.y) / camera.resolution },
      ],
    };
  });
  return (
    <Animated.View style={[styles.anchor, !isPressable && styles.inert, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export const ANCHORED_BUTTON_STYLE = {
  width: TOUCH_TARGET_SIZE,
  height: TOUCH_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  // On Android this also creates a background, without which taps would reach the district below.
  borderRadius: TOUCH_TARGET_SIZE / 2,
} as const;

const styles = StyleSheet.create({
  anchor: {
    ...ANCHORED_BUTTON_STYLE,
    position: 'absolute',
    left: '50%',
    top: '50%',
    margin: -TOUCH_TARGET_SIZE / 2,
  },
  inert: { pointerEvents: 'none' },
});
