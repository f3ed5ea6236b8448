import type { StoredIncident } from '../db/schema/incidents.js';
import type { Incident } from './schemas.js';

/** Converts a stored row to the API's form. `departmentNames` maps department ids to names. */
export function serializeIncident(
  stored: StoredIncident,
  departmentNames: ReadonlyMap<string, string>,
): Incident {
  return {
    id: stored.id,
    stateCode: stored.stateCode,
    districtId: stored.districtId,
    municipality: stored.municipality,
    locationText: stored.locationText,
    type: stored.type,
    typeCode: stored.typeCode,
    typeText: stored.typeText,
    isDrill: stored.isDrill,
    isDrillUncertain: stored.isDrillUncertain,
    lat: stored.lat,
    lon: stored.lon,
    locationPrecision: stored.locationPrecision,
    alarmAt: stored.alarmAt.toISOString(),
    alarmTimePrecision: stored.alarmTimePrecision,
    endedAt: stored.endedAt?.toISOString() ?? null,
    endTimePrecision: stored.endTimePrecision,
    status: stored.status,
    departmentIds: stored.departmentIds,
    departments: stored.departmentIds.flatMap((id) => {
      const name = departmentNames.get(id);
      return name === undefined ? [] : { id, name };
    }),
    sourceUpdatedAt: stored.sourceUpdatedAt?.toISOString() ?? null,
    fetchedAt: stored.fetchedAt.toISOString(),
  };
}
