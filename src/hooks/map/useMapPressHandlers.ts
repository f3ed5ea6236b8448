import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncidentMapProps } from '@/components/map/incidentMapProps';
import { useShowToast } from '@/components/ui/ToastProvider';
import type { StateCode } from '@/services/api';
import { playSelectionHaptic } from '@/services/haptics';
import { isCoveredState, type AustrianStateCode } from '@/utils/map/geography';
import type { Bounds } from '@/utils/map/geometry';
import { getFilteredDistrictId, type ListFilter } from '@/utils/map/listFilter';
import { getClusterBounds, getSingleIncident, type MapMarker } from '@/utils/map/markers';
import { useOpenIncident } from '@/hooks/useOpenIncident';
import { useStateSwitchAction } from './useStateSwitchAction';

function createClusterFilter({ district, incidents }: MapMarker): ListFilter {
  return district
    ? { kind: 'district', districtId: district.id }
    : { kind: 'cluster', incidentIds: new Set(incidents.map(({ id }) => id)) };
}

/** What a press on either map does. The handlers are stable, because markers are memoized. */
export function useMapPressHandlers(
  stateCode: StateCode,
  filter: ListFilter | null,
  setFilter: (filter: ListFilter | null) => void,
  showBounds: (bounds: Bounds) => void,
): Pick<IncidentMapProps, 'onMarkerPress' | 'onDistrictPress' | 'onOutsidePress'> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const openIncident = useOpenIncident();
  const createSwitchAction = useStateSwitchAction();

  // A cluster also lists its incidents, which no zoom can separate if they share a point.
  const onMarkerPress = useCallback(
    (marker: MapMarker) => {
      const incident = getSingleIncident(marker);
      if (incident) {
        openIncident(incident.id);
        return;
      }
      playSelectionHaptic();
      setFilter(createClusterFilter(marker));
      const bounds = getClusterBounds(marker);
      if (bounds) showBounds(bounds);
    },
    [openIncident, setFilter, showBounds],
  );

  const onDistrictPress = useCallback(
    (districtId: string) => {
      playSelectionHaptic();
      const isSelected = districtId === getFilteredDistrictId(filter);
      setFilter(isSelected ? null : { kind: 'district', districtId });
    },
    [filter, setFilter],
  );

  const onOutsidePress = useCallback(
    (code: AustrianStateCode | null) => {
      if (filter || code === null || code === stateCode) setFilter(null);
      else if (isCoveredState(code)) {
        showToast({ message: t('map.otherState'), action: createSwitchAction(code) });
      } else {
        showToast({ message: t('map.stateNotCovered', { state: t(`common.states.${code}`) }) });
      }
    },
    [t, stateCode, filter, setFilter, showToast, createSwitchAction],
  );

  return { onMarkerPress, onDistrictPress, onOutsidePress };
}
