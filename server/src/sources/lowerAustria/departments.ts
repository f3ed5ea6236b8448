import { z } from 'zod';
import type { Department } from '../../departments/schemas.js';
import { createSlug, stripDepartmentPrefix } from '../../text/names.js';
import type { DirectoryEntry } from '../adapter.js';
import { createDepartment, deduplicateDepartments } from '../shared/departments.js';
import { createOptionalObjectSchema, optionalText } from '../shared/fields.js';
import { parseEnvelope } from '../shared/rows.js';
import { SourceError } from '../sourceError.js';
import { MUNICIPALITY_NAMESAKES, REPEATED_NAME_ZONES } from './repeatedNames.js';
import { parseZone, type Zone } from './zones.js';

const UNIT_NUMBER = /^\d{4,6}(?= )/;
const DEPARTMENT_SUFFIX = / ?\((FF|FW|Feuerwehr)\)$/i;
/** Any other text in parentheses marks a vehicle, except for a platoon such as "(1. Zug)". */
const VEHICLE_MARKER = /\((?!\d\. ?Zug\))/i;

const detailSchema = z
  .object({
    n: optionalText,
    Dispo: z
      .array(createOptionalObjectSchema({ n: optionalText }))
      .nullable()
      .catch(null),
  })
  // Without either field the body is an error message, not an incident without units.
  .refine((detail) => detail.Dispo !== null || detail.n !== null, { path: ['Dispo'] });

/** A spreadsheet drops the leading zero of a six-digit `unitNumber`. */
function getUnitZone(unitNumber: string): Zone | null {
  return parseZone(unitNumber.slice(0, unitNumber.length === 5 ? 1 : 2));
}

/** Returns null for a vehicle. `homeZone` is the unit's own zone, where its number is known. */
function parseUnit(
  unitName: string,
  { homeZone, incidentZone }: { homeZone: Zone | null; incidentZone: Zone | null },
): Department | null {
  const name = stripDepartmentPrefix(
    unitName.replace(UNIT_NUMBER, '').replace(DEPARTMENT_SUFFIX, ''),
  );
  if (VEHICLE_MARKER.test(name)) return null;

  const zone = homeZone ?? incidentZone;
  const zoneDistrictIds = zone?.districtIds ?? [];
  const slug = createSlug(name);
  const namesakeZones = REPEATED_NAME_ZONES.get(slug);
  if (namesakeZones && zone !== null) {
    // No repeated name belongs to a statutory city, so the zone's first district applies.
    const isZoneCertain = homeZone !== null || namesakeZones.includes(zone.code);
    const districtId = isZoneCertain ? zoneDistrictIds[0] : null;
    return createDepartment({ stateCode: 'NO', name, key: `${zone.code} ${name}`, districtId });
  }
  const districtId = homeZone !== null && zoneDistrictIds.length === 1 ? zoneDistrictIds[0] : null;
  return createDepartment({
    stateCode: 'NO',
    name,
    districtId,
    incidentDistrictIds: MUNICIPALITY_NAMESAKES.has(slug) ? [] : zoneDistrictIds,
  });
}

/** The departments in a detail response. Throws `SourceError` if `body` is unusable. */
export function parseDetail(body: string, incidentZone: Zone | null): Department[] {
  const units = parseEnvelope(body, detailSchema).Dispo ?? [];
  const unitNames = units.map((unit) => unit.n).filter((unitName) => unitName !== null);
  return deduplicateDepartments(
    unitNames.map((unitName) => {
      const homeZone = getUnitZone(UNIT_NUMBER.exec(unitName)?.[0] ?? '');
      return parseUnit(unitName, { homeZone, incidentZone });
    }),
  );
}

export function parseDirectoryEntry({ name, number }: DirectoryEntry): Department | null {
  const homeZone = getUnitZone(number ?? UNIT_NUMBER.exec(name)?.[0] ?? '');
  const department = parseUnit(name, { homeZone, incidentZone: null });
  if (department && homeZone === null && REPEATED_NAME_ZONES.has(createSlug(department.name))) {
    throw new SourceError('several departments have this name, so `number` must give the zone');
  }
  return department;
}
