import type { TFunction } from 'i18next';
import { STATES } from '@/constants/states';
import type { Incident } from '@/services/api';
import { getDistrictName } from './districts';
import { formatDate, formatTimestamp } from './formatTime';
import { toViennaTime } from './viennaTime';

/** Null where `typeText` is missing or is the server's label rather than the source's wording. */
export function getSourceWording({ stateCode, typeText }: Incident): string | null {
  return STATES[stateCode].publishesWording ? typeText : null;
}

/** False when the type `other` is only the default for a report without code and wording. */
export function hasPublishedType(incident: Incident): boolean {
  return (
    incident.type !== 'other' || incident.typeCode !== null || getSourceWording(incident) !== null
  );
}

export function formatIncidentTitle(t: TFunction, incident: Incident): string {
  if (!hasPublishedType(incident)) return t('incident.unknownType');
  return incident.typeText ?? t(`incident.type.${incident.type}`);
}

/** The most specific published location, or null when there is none. */
export function formatIncidentLocation(t: TFunction, incident: Incident): string | null {
  if (incident.municipality) return incident.municipality;
  const districtName = getDistrictName(incident.districtId);
  const district = districtName && t('incident.district', { name: districtName });
  if (district && incident.locationText?.toLowerCase().startsWith('bezirk ')) return district;
  if (incident.locationText) return [incident.locationText, district].filter(Boolean).join(', ');
  // Styria publishes a point and a department, but no municipality.
  const [department] = incident.departments;
  if (department && incident.lat !== null) {
    return t('incident.departmentAsLocation', { name: department.name });
  }
  return district;
}

/** The alarm time, never more precise than the source published it. */
export function formatAlarmTime(t: TFunction, incident: Incident, today: string): string {
  switch (incident.alarmTimePrecision) {
    case 'exact':
      return formatTimestamp(t, incident.alarmAt, today);
    case 'first_seen':
      return t('incident.firstSeen', {
        time: formatTimestamp(t, incident.alarmAt, today, 'inline'),
      });
    case 'date':
      return formatDate(t, toViennaTime(incident.alarmAt).date, 'short');
  }
}

export function formatDrillLabel(t: TFunction, incident: Incident): string | null {
  if (incident.isDrillUncertain) return t('incident.possibleDrill');
  return incident.isDrill ? t('incident.drill') : null;
}

/** One line that stays true when it is read on a later day, for shared links and page titles. */
export function formatIncidentSummary(t: TFunction, incident: Incident): string {
  const date = formatDate(t, toViennaTime(incident.alarmAt).date, 'long');
  return [
    formatDrillLabel(t, incident),
    formatIncidentTitle(t, incident),
    formatIncidentLocation(t, incident),
    date,
  ]
    .filter(Boolean)
    .join(' – ');
}
