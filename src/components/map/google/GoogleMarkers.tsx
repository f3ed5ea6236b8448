import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Marker } from 'react-native-maps';
import { getFitResolution } from '@/utils/map/camera';
import { containsPoint, createBounds, getCenter, type Bounds } from '@/utils/map/geometry';
import { createMarkers, getSingleIncident } from '@/utils/map/markers';
import { unprojectPoint } from '@/utils/map/projection';
import type { IncidentMapProps } from '../incidentMapProps';
import { areMarkerPropsEqual, formatMarkerLabel, type MarkerProps } from '../markerProps';
import { getMarkerImage, POSITION_IMAGE } from './markerImages';

const IMAGE_MARKER_PROPS = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };
/** Markers are mounted in an area of this many view widths and heights. */
const MOUNTED_AREA_FACTOR = 2;
const ZOOM_STEPS_PER_DOUBLING = 4;

const GoogleMarker = memo(function GoogleMarker({ marker, onPress }: MarkerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Marker
      {...IMAGE_MARKER_PROPS}
      testID={getSingleIncident(marker) ? 'incident-marker' : 'cluster-marker'}
      accessibilityLabel={formatMarkerLabel(t, marker)}
      coordinate={unprojectPoint(marker.point)}
      image={getMarkerImage(marker)}
      zIndex={1}
      onPress={() => onPress(marker)}
    />
  );
}, areMarkerPropsEqual);

/** The reported region varies slightly on each pan, which must not cluster the markers anew. */
function quantizeResolution(resolution: number): number {
  return (
    2 ** (Math.round(Math.log2(resolution) * ZOOM_STEPS_PER_DOUBLING) / ZOOM_STEPS_PER_DOUBLING)
  );
}

interface GoogleMarkersProps extends Pick<
  IncidentMapProps,
  'content' | 'viewport' | 'userPosition' | 'onMarkerPress'
> {
  visibleBounds: Bounds;
}

export function GoogleMarkers({
  content,
  viewport,
  visibleBounds,
  userPosition,
  onMarkerPress,
}: GoogleMarkersProps): ReactNode {
  const { t } = useTranslation();
  const resolution = quantizeResolution(getFitResolution(visibleBounds, viewport));
  const markers = useMemo(() => createMarkers(content, resolution), [content, resolution]);
  const mountedBounds = createBounds(getCenter(visibleBounds), {
    width: viewport.width * resolution * MOUNTED_AREA_FACTOR,
    height: viewport.height * resolution * MOUNTED_AREA_FACTOR,
  });
  return (
    <>
      {userPosition && (
        <Marker
          {...IMAGE_MARKER_PROPS}
          accessibilityLabel={t('map.location.position')}
          coordinate={unprojectPoint(userPosition)}
          image={POSITION_IMAGE}
        />
      )}
      {markers
        .filter(({ point }) => containsPoint(mountedBounds, point))
        .map((marker) => (
          <GoogleMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
        ))}
    </>
  );
}
