import type { Department } from '../departments/schemas.js';
import { resolveSettlement } from '../geo/settlements.js';
import { SOURCE_ADAPTERS } from '../sources/adapters.js';
import { deduplicateDepartments } from '../sources/common/departments.js';
import { SourceError } from '../sources/sourceError.js';
import { STATE_CODES, STATES, type StateCode } from '../states/states.js';
import { foldName } from '../text/names.js';
import { ImportError } from './importError.js';
import { readCsvRows, type CsvRow } from './readCsvRows.js';

export interface DepartmentList {
  departments: Department[];
  /** Rows with the id of an earlier row. The first row with an id counts. */
  repeatedRowCount: number;
}

/** Accepts a state's code ("NO", also "NÖ") or its German name. */
function parseStateCode({ state, lineNumber }: CsvRow): StateCode {
  const key = foldName(state ?? '');
  const stateCode = STATE_CODES.find((code) =>
    [code, STATES[code].name].map(foldName).includes(key),
  );
  if (stateCode) return stateCode;
  const cause = `\`state\` "${state ?? ''}" is not one of ${STATE_CODES.join(', ')}`;
  throw new ImportError(lineNumber, cause);
}

function identifyDepartment(row: CsvRow): Department {
  const { name, number, lineNumber } = row;
  const adapter = SOURCE_ADAPTERS[parseStateCode(row)];
  if (name === null) throw new ImportError(lineNumber, '`name` is empty');
  if (number !== null && !/^\d+$/.test(number)) {
    throw new ImportError(lineNumber, `\`number\` "${number}" must consist of digits`);
  }
  try {
    const department = adapter.parseDirectoryEntry({ name, number });
    if (department) return department;
  } catch (error) {
    throw error instanceof SourceError ? new ImportError(lineNumber, error.message) : error;
  }
  throw new ImportError(lineNumber, `\`name\` "${name}" denotes no department`);
}

function applyMunicipality(
  department: Department,
  { municipality, lineNumber }: CsvRow,
): Department {
  if (municipality === null) return department;
  const { districtId, stateCode } = department;
  const seat = resolveSettlement(municipality, stateCode, districtId ? [districtId] : []);
  if (seat && districtId && seat.districtId !== districtId) {
    const cause = `\`municipality\` "${municipality}" is outside the district that \`number\` denotes`;
    throw new ImportError(lineNumber, cause);
  }
  return {
    ...department,
    municipality: seat?.municipality ?? municipality,
    districtId: districtId ?? seat?.districtId ?? null,
  };
}

/** Converts the CSV text to departments with the ids that the source adapters give them. */
export function parseDepartmentList(text: string): DepartmentList {
  const rows = readCsvRows(text);
  const departments = deduplicateDepartments(
    rows.map((row) => applyMunicipality(identifyDepartment(row), row)),
  );
  return { departments, repeatedRowCount: rows.length - departments.length };
}
