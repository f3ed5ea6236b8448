import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import type { Incident, LocationPrecision } from '@/services/api';
import { RADIUS, SPACING } from '@/theme';
import { getDistrictName } from '@/utils/districts';
import { getIncidentPoint } from '@/utils/map/markers';
import { LazyMiniMapCanvas } from './lazyMapViews';

const MAP_HEIGHT = 200;

function getDrawablePrecision(incident: Incident): LocationPrecision {
  if (getIncidentPoint(incident)) return incident.locationPrecision;
  return getDistrictName(incident.districtId) === null ? 'none' : 'district';
}

/** A static map that shows a location no more precisely than it is known; nothing without one. */
export function IncidentMiniMap({ incident }: { incident: Incident }): ReactNode {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const [size, handleLayout] = useLayoutSize();
  const precision = getDrawablePrecision(incident);
  if (precision === 'none') return null;
  return (
    <View style={styles.container}>
      <View
        testID="mini-map"
        style={[styles.map, { backgroundColor: palette.background }]}
        onLayout={handleLayout}
      >
        {size && <LazyMiniMapCanvas incident={incident} size={size} />}
        <View style={[styles.frame, { borderColor: palette.otherState.outline }]} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t(`map.miniMap.${precision}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, marginBottom: SPACING.xs },
  map: { height: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' },
  frame: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: RADIUS.card },
});
