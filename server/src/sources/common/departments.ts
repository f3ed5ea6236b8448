import type { Department } from '../../departments/schemas.js';
import { findMunicipality } from '../../geo/settlements.js';
import type { StateCode } from '../../states/states.js';
import { createSlug, splitWords, stripDepartmentPrefix } from '../../text/names.js';
import type { DirectoryEntry } from '../adapter.js';
import { SourceError } from '../sourceError.js';

const MAX_ID_LENGTH = 64;
const GENERIC_WORDS = new Set(['ff', 'fw', 'freiwillige', 'feuerwehr', 'florian']);

interface DepartmentIdentity {
  stateCode: StateCode;
  name: string;
  /** What identifies the department within the state. Defaults to `name` without its prefix. */
  key?: string | null;
  /** The department's district, if the source establishes it. */
  districtId?: string | null;
  /** Otherwise the districts of the incident, which the department need not belong to. */
  incidentDistrictIds?: string[];
}

/**
 * Favorites and links contain the department id, so its derivation must never change. The
 * municipality is set only if the department bears the full name of one in the given districts.
 * Returns null if the name or key identifies nothing, such as "-" or a prefix alone.
 */
export function createDepartment({
  stateCode,
  name,
  key,
  districtId,
  incidentDistrictIds = [],
}: DepartmentIdentity): Department | null {
  const unprefixedName = stripDepartmentPrefix(name);
  const slug = createSlug(key ?? unprefixedName);
  if (slug === '' || splitWords(name).every((word) => GENERIC_WORDS.has(word))) return null;
  const seat = findMunicipality(unprefixedName, districtId ? [districtId] : incidentDistrictIds);
  return {
    id: `${stateCode.toLowerCase()}-${slug}`.slice(0, MAX_ID_LENGTH),
    name,
    stateCode,
    municipality: seat?.municipality ?? null,
    districtId: districtId ?? seat?.districtId ?? null,
  };
}

/** For sources that identify a department by its name alone, with or without a prefix. */
export function createNamedDepartment(
  stateCode: StateCode,
  publishedName: string,
  incidentDistrictIds: string[] = [],
): Department | null {
  const name = stripDepartmentPrefix(publishedName);
  return createDepartment({ stateCode, name, incidentDistrictIds });
}

/** Retains the first department with each id. */
export function deduplicateDepartments(departments: (Department | null)[]): Department[] {
  const departmentsById = new Map<string, Department>();
  for (const department of departments) {
    if (department && !departmentsById.has(department.id)) {
      departmentsById.set(department.id, department);
    }
  }
  return [...departmentsById.values()];
}

/** For states whose department ids derive from the number. */
export function requireNumber({ number }: DirectoryEntry): string {
  if (number === null) throw new SourceError('`number` is required in this state');
  return number;
}
