import type { TFunction } from 'i18next';
import type { TagProps } from '@/components/ui/Tag';
import type { Incident } from '@/services/api';
import { formatDrillLabel } from '@/utils/incidentLabels';

/** Without current data, an incident is only known to have been active. */
export function getStatusTag(t: TFunction, incident: Incident, isCurrent: boolean): TagProps {
  if (incident.status === 'ended') return { label: t('incident.status.ended') };
  return isCurrent
    ? { label: t('incident.status.active'), tone: 'active' }
    : { label: t('incident.status.lastKnownActive'), tone: 'warning' };
}

export function getDrillTag(t: TFunction, incident: Incident): TagProps | null {
  const label = formatDrillLabel(t, incident);
  return label === null ? null : { label, tone: 'accent' };
}
