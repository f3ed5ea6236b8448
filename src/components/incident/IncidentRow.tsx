import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TagList } from '@/components/ui/TagList';
import { Touchable } from '@/components/ui/Touchable';
import type { Incident } from '@/services/api';
import { createThemedStyles, SPACING } from '@/theme';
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
  const styles = useStyles();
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
        </View>
        <TagList tags={tags} />
      </View>
      <IncidentBadge incident={incident} size={46} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  detail: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
