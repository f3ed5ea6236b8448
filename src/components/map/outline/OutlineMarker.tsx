import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DerivedValue } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import type { Camera } from '@/utils/map/camera';
import { getSingleIncident } from '@/utils/map/markers';
import { areMarkerPropsEqual, formatMarkerLabel, type MarkerProps } from '../markerProps';
import { ANCHORED_BUTTON_STYLE, MapAnchor } from './MapAnchor';
import { ClusterSymbol, IncidentSymbol } from './markerSymbols';

interface OutlineMarkerProps extends MarkerProps {
  liveCamera: DerivedValue<Camera>;
  /** The keyboard skips a marker that is out of view, because focusing it would scroll the map. */
  isVisible: boolean;
}

export const OutlineMarker = memo(function OutlineMarker({
  marker,
  liveCamera,
  isVisible,
  onPress,
}: OutlineMarkerProps): ReactNode {
  const { t } = useTranslation();
  const incident = getSingleIncident(marker);
  return (
    <MapAnchor point={marker.point} liveCamera={liveCamera} isPressable>
      <Touchable
        testID={incident ? 'incident-marker' : 'cluster-marker'}
        aria-label={formatMarkerLabel(t, marker)}
        tabIndex={isVisible ? 0 : -1}
        style={ANCHORED_BUTTON_STYLE}
        onPress={() => onPress(marker)}
      >
        {incident ? (
          <IncidentSymbol type={incident.type} />
        ) : (
          <ClusterSymbol count={marker.incidents.length} />
        )}
      </Touchable>
    </MapAnchor>
  );
}, areMarkerPropsEqual);
