import type { Department } from '../../departments/schemas.js';
import { stripDepartmentPrefix } from '../../text/names.js';
import type { DirectoryEntry } from '../adapter.js';
import { createDepartment, requireNumber } from '../common/departments.js';

/** Restores the leading zeros that a JSON number or a spreadsheet drops. */
export function normalizeNumber(number: string): string {
  return number.padStart(5, '0');
}

/** Names repeat within the state, so a department without a number is keyed by its district too. */
export function parseDepartment(
  { name, number }: DirectoryEntry,
  districtId: string | null,
): Department | null {
  const key = number === null ? `${districtId ?? ''} ${name}` : normalizeNumber(number);
  return createDepartment({ stateCode: 'ST', name, key, districtId });
}

export function parseDirectoryEntry(entry: DirectoryEntry): Department | null {
  const name = stripDepartmentPrefix(entry.name);
  return parseDepartment({ name, number: requireNumber(entry) }, null);
}
