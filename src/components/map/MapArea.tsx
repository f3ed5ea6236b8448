import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useCameraControl } from '@/hooks/map/useCameraControl';
import { useLayoutHeight } from '@/hooks/useLayoutSize';
import { useMapPressHandlers } from '@/hooks/map/useMapPressHandlers';
import { useUserPosition } from '@/hooks/map/useUserPosition';
import { TOUCH_TARGET_SIZE } from '@/theme';
import type { Viewport } from '@/utils/map/camera';
import type { Size } from '@/utils/map/geometry';
import { getFilteredDistrictId, type ListFilter } from '@/utils/map/listFilter';
import { createMapContent, type MapFeed } from '@/utils/map/mapContent';
import { IncidentMap } from './IncidentMap';
import { MapControls } from './overlays/MapControls';
import { MapCredit } from './overlays/MapCredit';
import { MapLegend } from './overlays/MapLegend';
import { OVERLAY_MARGIN } from './overlays/OverlaySurface';

/** Keeps the camera's math valid when very large text leaves the map no room. */
const MIN_FREE_HEIGHT = 40;
const DEFAULT_LEGEND_HEIGHT = 40;

export interface MapFrame {
  size: Size;
  /** Height of what covers the map at the top. */
  topInset: number;
  /** Height of what covers the map at the bottom. */
  bottomInset: number;
}

interface MapAreaProps extends MapFrame {
  feed: MapFeed;
  filter: ListFilter | null;
  onFilterChange: (filter: ListFilter | null) => void;
}

function createViewport({ size, topInset, bottomInset }: MapFrame): Viewport {
  const bottom = Math.max(MIN_FREE_HEIGHT, size.height - bottomInset);
  const top = Math.min(topInset, bottom - MIN_FREE_HEIGHT);
  const freeArea = { left: OVERLAY_MARGIN, top, right: size.width - OVERLAY_MARGIN, bottom };
  return { ...size, freeArea };
}

/** The map with its legend and controls. */
export const MapArea = memo(function MapArea({
  feed,
  size,
  topInset,
  bottomInset,
  filter,
  onFilterChange,
}: MapAreaProps): ReactNode {
  const content = useMemo(() => createMapContent(feed), [feed]);
  const [legendHeight, measureLegend] = useLayoutHeight(DEFAULT_LEGEND_HEIGHT);
  const legendInset = legendHeight + OVERLAY_MARGIN;
  const viewport = useMemo(
    () => createViewport({ size, topInset, bottomInset: bottomInset + legendInset }),
    [size, topInset, bottomInset, legendInset],
  );
  const camera = useCameraControl(feed.stateCode, viewport);
  const position = useUserPosition(feed.stateCode, camera.showBounds);
  const pressHandlers = useMapPressHandlers(
    feed.stateCode,
    filter,
    onFilterChange,
    camera.showBounds,
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomInset) }],
  }));

  function showWholeState(): void {
    camera.showWholeState();
    onFilterChange(null);
  }

  return (
    <>
      <IncidentMap
        content={content}
        viewport={viewport}
        target={camera.target}
        selectedDistrictId={getFilteredDistrictId(filter)}
        userPosition={position.point}
        onGestureEnd={camera.recordGesture}
        {...pressHandlers}
      />
      <Animated.View style={[styles.legend, offsetStyle]} onLayout={measureLegend}>
        <MapLegend content={content} />
        <MapCredit />
      </Animated.View>
      <Animated.View style={[styles.controls, offsetStyle]}>
        <MapControls camera={camera} position={position} onShowWholeState={showWholeState} />
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: OVERLAY_MARGIN,
    right: TOUCH_TARGET_SIZE + 2 * OVERLAY_MARGIN,
    bottom: OVERLAY_MARGIN / 2,
    alignItems: 'flex-start',
    gap: 3,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    right: OVERLAY_MARGIN,
    bottom: OVERLAY_MARGIN,
    gap: OVERLAY_MARGIN,
  },
});
