import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowDivider } from '@/components/ui/RowDivider';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import type { Incident } from '@/services/api';
import { SPACING } from '@/theme';
import {
  formatAlarmTime,
  formatIncidentLocation,
  formatIncidentTitle,
} from '@/utils/incidentLabels';
import { IncidentBadge } from './IncidentBadge';
import { getDrillTag, getStatusTag } from './incidentTags';

interface IncidentRowProps {
  incident: Incident;
  /** Times on any other Europe/Vienna date than this one carry their date. */
  today: string;
  /** In a list that includes ended incidents: tags the active ones, according to the data's age. */
  activeTag?: 'current' | 'stale';
  onPress: (incidentId: string) => void;
}

export const IncidentRow = memo(function IncidentRow({
  incident,
  today,
  activeTag,
  onPress,
}: IncidentRowProps): ReactNode {
  const { t } = useTranslation();
  const title = formatIncidentTitle(t, incident);
  const alarmTime = formatAlarmTime(t, incident, today);
  const locationName = formatIncidentLocation(t, incident) ?? t('incident.locationNotPublished');
  const showsStatus = activeTag !== undefined && incident.status === 'active';
  const tags = [
    showsStatus ? getStatusTag(t, incident, activeTag === 'current') : null,
    getDrillTag(t, incident),
  ].filter((tag) => tag !== null);
  const labelParts = new Set([
    title,
    alarmTime,
    locationName,
    ...tags.map((tag) => tag.label),
    t(`incident.type.${incident.type}`),
  ]);

  return (
    <Touchable
      testID="incident-row"
      aria-label={[...labelParts].join(', ')}
      style={styles.row}
      onPress={() => onPress(incident.id)}
    >
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <View style={styles.details}>
          <AppText variant="small" style={styles.detail}>
            {alarmTime}
          </AppText>
          <AppText variant="small" color="secondaryText" style={styles.detail}>
            {locationName}
          </AppText>
          {tags.map((tag) => (
            <Tag key={tag.label} isCompact {...tag} />
          ))}
        </View>
      </View>
      <IncidentBadge incident={incident} size={46} />
      <RowDivider />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  detail: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
