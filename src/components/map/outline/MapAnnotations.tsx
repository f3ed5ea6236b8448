import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DerivedValue } from 'react-native-reanimated';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { toScreenPoint, type Camera } from '@/utils/map/camera';
import { containsPoint, createBounds, expandBounds } from '@/utils/map/geometry';
import { layoutLabels } from '@/utils/map/labelLayout';
import { listMapLabels } from '@/utils/map/labelRequests';
import { createMarkers } from '@/utils/map/markers';
import type { IncidentMapProps } from '../incidentMapProps';
import { getControlsBounds } from '../overlays/MapControls';
import { LabelGraphic } from './LabelGraphic';
import { MapAnchor } from './MapAnchor';
import { MARKER_SIZE, PositionSymbol } from './markerSymbols';
import { OutlineMarker } from './OutlineMarker';

/** Pixels around the free area in which markers are mounted, ready to be panned into view. */
const MARKER_OVERSCAN = 120;
const SYMBOL_SIZE = { width: MARKER_SIZE, height: MARKER_SIZE };

interface MapAnnotationsProps extends Pick<
  IncidentMapProps,
  'content' | 'viewport' | 'userPosition' | 'onMarkerPress'
> {
  camera: Camera;
  liveCamera: DerivedValue<Camera>;
}

/** Everything that keeps its size while the map zooms: labels, the position dot and markers. */
export const MapAnnotations = memo(function MapAnnotations({
  content,
  viewport,
  userPosition,
  camera,
  liveCamera,
  onMarkerPress,
}: MapAnnotationsProps): ReactNode {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const { resolution } = camera;
  const markers = useMemo(() => createMarkers(content, resolution), [content, resolution]);
  const mountedArea = expandBounds(viewport.freeArea, MARKER_OVERSCAN);
  const mountedMarkers = markers
    .map((marker) => ({ marker, screenPoint: toScreenPoint(marker.point, camera, viewport) }))
    .filter(({ screenPoint }) => containsPoint(mountedArea, screenPoint));
  const obstacles = mountedMarkers.map(({ screenPoint }) => createBounds(screenPoint, SYMBOL_SIZE));
  obstacles.push(getControlsBounds(viewport.freeArea));
  if (userPosition) {
    obstacles.push(createBounds(toScreenPoint(userPosition, camera, viewport), SYMBOL_SIZE));
  }
  const requests = listMapLabels(t, content, markers, resolution, palette);
  const labels = layoutLabels(requests, obstacles, camera, viewport);

  return (
    <>
      {labels.map((label) => (
        <MapAnchor key={label.id} point={label.anchor} liveCamera={liveCamera}>
          <LabelGraphic label={label} />
        </MapAnchor>
      ))}
      {userPosition && (
        <MapAnchor point={userPosition} liveCamera={liveCamera}>
          <PositionSymbol />
        </MapAnchor>
      )}
      {mountedMarkers.map(({ marker, screenPoint }) => (
        <OutlineMarker
          key={marker.id}
          marker={marker}
          liveCamera={liveCamera}
          isVisible={containsPoint(viewport.freeArea, screenPoint)}
          onPress={onMarkerPress}
        />
      ))}
    </>
  );
});
