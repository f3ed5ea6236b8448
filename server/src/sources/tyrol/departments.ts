import type { Department } from '../../departments/schemas.js';
import type { DirectoryEntry } from '../adapter.js';
import { createDepartment } from '../common/departments.js';

/** Call sign and alerting channels. In "St. Florian" the word belongs to the name. */
const RESOURCE_SUFFIXES =
  /(?<!\bSt\.|\bSankt)( (Florian|SMS|Sammelruf|Kommando|Kleineinsatz|Sirenen|Schleife ?\d+))+$/i;

/** The name retains its prefix, which distinguishes volunteer, city and company departments. */
export function parseDepartment(
  resourceName: string,
  incidentDistrictIds: string[],
): Department | null {
  const name = resourceName.replace(RESOURCE_SUFFIXES, '');
  return createDepartment({ stateCode: 'T', name, incidentDistrictIds });
}

export function parseDirectoryEntry({ name }: DirectoryEntry): Department | null {
  return parseDepartment(name, []);
}
