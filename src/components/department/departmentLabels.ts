import type { TFunction } from 'i18next';
import { getDrillTag } from '@/components/incident/incidentTags';
import type { TagProps } from '@/components/ui/Tag';
import type { Department, Incident } from '@/services/api';
import { getDistrictName } from '@/utils/districts';

/** Municipality, district and state, as far as they are known. */
export function formatDepartmentLocation(t: TFunction, department: Department): string {
  const districtName = getDistrictName(department.districtId);
  return [
    department.municipality,
    districtName && t('incident.district', { name: districtName }),
    t(`common.states.${department.stateCode}`),
  ]
    .filter(Boolean)
    .join(', ');
}

function getCurrentActivityTag(t: TFunction, activeIncidents: Incident[]): TagProps | null {
  const count = activeIncidents.filter(({ isDrill }) => !isDrill).length;
  if (count > 0) return { label: t('departments.activeIncidents', { count }), tone: 'active' };
  const drill =
    activeIncidents.find(({ isDrillUncertain }) => isDrillUncertain) ?? activeIncidents[0];
  return drill ? getDrillTag(t, drill) : null;
}

/** Null without `activeIncidents`: a missing report does not mean that a department is idle. */
export function getActivityTag(
  t: TFunction,
  activeIncidents: Incident[],
  isCurrent: boolean,
): TagProps | null {
  const tag = getCurrentActivityTag(t, activeIncidents);
  if (!tag || isCurrent) return tag;
  return { label: t('departments.lastKnown', { activity: tag.label }), tone: 'warning' };
}
