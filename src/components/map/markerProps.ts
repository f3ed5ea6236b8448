import type { TFunction } from 'i18next';
import { shallowEqual } from 'react-redux';
import {
  formatDrillLabel,
  formatIncidentLocation,
  formatIncidentTitle,
} from '@/utils/incidentLabels';
import { getSingleIncident, type MapMarker } from '@/utils/map/markers';

export interface MarkerProps {
  marker: MapMarker;
  onPress: (marker: MapMarker) => void;
}

/** Compares markers by value: clustering creates all of them anew when one incident changes. */
export function areMarkerPropsEqual(
  { marker: first, ...firstProps }: MarkerProps,
  { marker: second, ...secondProps }: MarkerProps,
): boolean {
  return (
    shallowEqual(firstProps, secondProps) &&
    shallowEqual(first.point, second.point) &&
    shallowEqual(first.incidents, second.incidents) &&
    first.district === second.district
  );
}

export function formatMarkerLabel(t: TFunction, marker: MapMarker): string {
  const incident = getSingleIncident(marker);
  const parts = incident
    ? [
        formatIncidentTitle(t, incident),
        formatIncidentLocation(t, incident),
        formatDrillLabel(t, incident),
      ]
    : [t('map.cluster', { count: marker.incidents.length }), marker.district?.name];
  return parts.filter(Boolean).join(', ');
}
