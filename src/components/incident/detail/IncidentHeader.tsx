import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TagList } from '@/components/ui/TagList';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Incident } from '@/services/api';
import { SPACING } from '@/theme';
import { formatIncidentLocation, formatIncidentTitle } from '@/utils/incidentLabels';
import { IncidentBadge } from '../IncidentBadge';
import { getDrillTag, getStatusTag } from '../incidentTags';

interface IncidentHeaderProps {
  incident: Incident;
  isCurrent: boolean;
}

export function IncidentHeader({ incident, isCurrent }: IncidentHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const tags = [getStatusTag(t, incident, isCurrent), getDrillTag(t, incident)];
  return (
    <View style={[styles.header, !hasLargeText && styles.row]}>
      <IncidentBadge incident={incident} size={64} />
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title">
          {formatIncidentTitle(t, incident)}
        </AppText>
        <AppText color="secondaryText">
          {formatIncidentLocation(t, incident) ?? t('incident.locationNotPublished')}
        </AppText>
        <TagList tags={tags.filter((tag) => tag !== null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: 2 },
});
