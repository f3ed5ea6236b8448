import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type EdgePadding } from 'react-native-maps';
import { useAppTheme } from '@/theme';
import type { Viewport } from '@/utils/map/camera';
import type { IncidentMapProps } from '../incidentMapProps';
import { GoogleMarkers } from './GoogleMarkers';
import { GooglePolygons } from './GooglePolygons';
import { toBounds, toRegion } from './regions';

const MIN_ZOOM_LEVEL = 5;
/** Closer, a marker at a municipality's center would seem to point at a building. */
const MAX_ZOOM_LEVEL = 13;

interface GoogleMapProps extends IncidentMapProps {
  /** Called again whenever the screen is reattached. */
  onReady: () => void;
}

/** Also moves Google's logo into the free area. */
function getMapPadding({ width, height, freeArea }: Viewport): EdgePadding {
  const { left, top, right, bottom } = freeArea;
  return { left, top, right: width - right, bottom: height - bottom };
}

function ThemedGoogleMap({
  theme,
  content,
  viewport,
  target,
  selectedDistrictId,
  userPosition,
  onReady,
  onGestureEnd,
  onMarkerPress,
  onDistrictPress,
  onOutsidePress,
}: GoogleMapProps & { theme: 'light' | 'dark' }): ReactNode {
  const mapRef = useRef<MapView>(null);
  // iOS ignores `moveOnMarkerPress` and centers the marker, which counts as the user's move.
  const wasMarkerPressedRef = useRef(false);
  const [initialRegion] = useState(() => toRegion(target.bounds));
  const [visibleBounds, setVisibleBounds] = useState(target.bounds);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  // Android defers a padding that arrives earlier, and would fit the region without it.
  const isPadded = isReady && hasLayout;

  useEffect(() => {
    if (!isPadded || target.isFromGesture) return undefined;
    wasMarkerPressedRef.current = false;
    // A view command can overtake the props of the same commit, so it waits for the next frame.
    const frame = requestAnimationFrame(() =>
      mapRef.current?.animateToRegion(toRegion(target.bounds)),
    );
    return () => cancelAnimationFrame(frame);
  }, [isPadded, target, viewport]);

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={theme}
      initialRegion={initialRegion}
      mapPadding={isPadded ? getMapPadding(viewport) : undefined}
      minZoomLevel={MIN_ZOOM_LEVEL}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      onMarkerPress={() => {
        wasMarkerPressedRef.current = true;
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        const bounds = toBounds(region);
        setVisibleBounds(bounds);
        if (isGesture || wasMarkerPressedRef.current) onGestureEnd(bounds);
      }}
    >
      <GooglePolygons
        content={content}
        selectedDistrictId={selectedDistrictId}
        onDistrictPress={onDistrictPress}
        onOutsidePress={onOutsidePress}
      />
      <GoogleMarkers
        content={content}
        viewport={viewport}
        visibleBounds={visibleBounds}
        userPosition={userPosition}
        onMarkerPress={onMarkerPress}
      />
    </MapView>
  );
}

export function GoogleMap(props: GoogleMapProps): ReactNode {
  // Android reads `userInterfaceStyle` once. The new map starts at `target`, which keeps the camera.
  const theme = useAppTheme().dark ? 'dark' : 'light';
  return <ThemedGoogleMap key={theme} theme={theme} {...props} />;
}
