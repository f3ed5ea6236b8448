import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { INCIDENT_TYPE_ICONS } from '@/components/incident/incidentTypeIcons';
import type { IncidentType } from '@/services/api';
import { FONT_FAMILY, INCIDENT_TYPE_COLORS, RADIUS } from '@/theme';
import { MARKER_COLORS } from '@/theme/mapColors';

export const MARKER_SIZE = 25;

export function IncidentSymbol({ type }: { type: IncidentType }): ReactNode {
  const { fill, label } = INCIDENT_TYPE_COLORS[type];
  const TypeIcon = INCIDENT_TYPE_ICONS[type];
  return (
    <View testID="incident-symbol" style={[styles.symbol, { backgroundColor: fill }]}>
      <TypeIcon color={label} size={14} strokeWidth={2.5} />
    </View>
  );
}

export function ClusterSymbol({ count }: { count: number }): ReactNode {
  return (
    <View style={[styles.symbol, styles.cluster]}>
      <Text allowFontScaling={false} style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

export function PositionSymbol(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.location.position')} style={styles.positionHalo}>
      <View style={styles.positionDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: MARKER_COLORS.border,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
  cluster: {
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: MARKER_COLORS.clusterFill,
  },
  count: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 11,
    lineHeight: 14,
    color: MARKER_COLORS.clusterLabel,
  },
  positionHalo: {
    padding: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: MARKER_COLORS.positionHalo,
  },
  positionDot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: MARKER_COLORS.border,
    backgroundColor: MARKER_COLORS.position,
  },
});
