import { z } from 'zod';
import type { Department } from '../../departments/schemas.js';
import { createSlug, stripDepartmentPrefix } from '../../text/names.js';
import type { DirectoryEntry } from '../adapter.js';
import { createDepartment, deduplicateDepartments } from '../common/departments.js';
import { createListSchema, createOptionalObjectSchema, optionalText } from '../common/fields.js';
import { parseEnvelope } from '../common/rows.js';
import { SourceError } from '../sourceError.js';
import { MUNICIPALITY_NAMESAKES, REPEATED_NAME_ZONES } from './repeatedNames.js';
import { parseZone, type Zone } from './zones.js';

const UNIT_NUMBER = /^\d{4,6}(?= )/;
const DEPARTMENT_SUFFIX = / ?\((FF|FW|Feuerwehr)\)$/i;
/** Any other text in parentheses marks a vehicle, except for a platoon such as "(1. Zug)". */
const VEHICLE_MARKER = /\((?!\d\. ?Zug\))/i;

const unitListSchema = createListSchema(createOptionalObjectSchema({ n: optionalText }));

const detailSchema = z
  .object({ n: optionalText, Dispo: unitListSchema.nullable().default(null) })
  // A body with neither is an error message, not an incident without units.
  .refine(({ n, Dispo }) => n !== null || Dispo !== null, { path: ['Dispo'] });

/** A spreadsheet drops the leading zero of a six-digit `unitNumber`. */
function getUnitZone(unitNumber = ''): Zone | null {
  return parseZone(unitNumber.slice(0, unitNumber.length === 5 ? 1 : 2));
}

/**
 * Selects among the zones that have a department of some name: the incident's own zone, else the
 * only such zone, else the only one that borders on it.
 */
function inferHomeZone(namesakeCodes: string[], incidentZone: Zone | null): Zone | null {
  if (incidentZone && namesakeCodes.includes(incidentZone.code)) return incidentZone;
  const [code = null, ...otherCodes] =
    namesakeCodes.length === 1
      ? namesakeCodes
      : namesakeCodes.filter((namesakeCode) => incidentZone?.neighborCodes.includes(namesakeCode));
  return otherCodes.length === 0 ? parseZone(code) : null;
}

/** Without `homeZone` the department is attributed to none of its namesakes. */
function createRepeatedNameDepartment(name: string, homeZone: Zone | null): Department | null {
  return createDepartment({
    stateCode: 'NO',
    name,
    key: homeZone && `${homeZone.code} ${name}`,
    // No repeated name belongs to a statutory city, so the zone's first district applies.
    districtId: homeZone?.districtIds[0],
  });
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

  const slug = createSlug(name);
  const namesakeCodes = REPEATED_NAME_ZONES.get(slug);
  if (namesakeCodes) {
    const zone = homeZone ?? inferHomeZone(namesakeCodes, incidentZone);
    return createRepeatedNameDepartment(name, zone);
  }
  const zoneDistrictIds = (homeZone ?? incidentZone)?.districtIds;
  return createDepartment({
    stateCode: 'NO',
    name,
    districtId: homeZone?.districtIds.length === 1 ? homeZone.districtIds[0] : null,
    incidentDistrictIds: MUNICIPALITY_NAMESAKES.has(slug) ? [] : zoneDistrictIds,
  });
}

/** The departments in a detail response. Throws `SourceError` if `body` is unusable. */
export function parseDetail(body: string, incidentZone: Zone | null): Department[] {
  const units = parseEnvelope(body, detailSchema).Dispo ?? [];
  const unitNames = units.map((unit) => unit.n).filter((unitName) => unitName !== null);
  return deduplicateDepartments(
    unitNames.map((unitName) => {
      const homeZone = getUnitZone(UNIT_NUMBER.exec(unitName)?.[0]);
      return parseUnit(unitName, { homeZone, incidentZone });
    }),
  );
}

export function parseDirectoryEntry({ name, number }: DirectoryEntry): Department | null {
  const homeZone = getUnitZone(number ?? UNIT_NUMBER.exec(name)?.[0]);
  const department = parseUnit(name, { homeZone, incidentZone: null });
  if (department && homeZone === null && REPEATED_NAME_ZONES.has(createSlug(department.name))) {
    throw new SourceError('several departments have this name, so `number` must give the zone');
  }
  return department;
}
