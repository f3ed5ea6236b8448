import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IncidentBadge } from '@/components/incident/IncidentBadge';
import { AppText } from '@/components/ui/AppText';
import type { Incident, IncidentType } from '@/services/api';
import { SPACING } from '@/theme';

const TYPE_ORDER: IncidentType[] = ['fire', 'technical', 'hazmat', 'rescue', 'other'];

/** The number of `incidents` of each type that occurs among them. */
export function TypeCounts({ incidents }: { incidents: Incident[] }): ReactNode {
  const { t } = useTranslation();
  const typeCounts = TYPE_ORDER.map((type) => ({
    type,
    count: incidents.filter((incident) => incident.type === type).length,
  })).filter(({ count }) => count > 0);
  return (
    <View style={styles.list}>
      {typeCounts.map(({ type, count }) => (
        <View
          key={type}
          accessible
          role="img"
          aria-label={`${t(`incident.type.${type}`)}, ${t('incident.count', { count })}`}
          style={styles.item}
        >
          <IncidentBadge incident={{ type, typeCode: null }} size={24} />
          <AppText variant="small">{count}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
