import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { selectExcluded, selectRows } from '../db/queryFragments.js';
import { departments } from '../db/schema/departments.js';
import type { Department } from './schemas.js';
import { createSearchText } from './searchText.js';

const UPDATED_KEYS = [
  'name',
  'municipality',
  'districtId',
  'searchName',
  'searchMunicipality',
] as const;

const UPDATED_VALUES = Object.fromEntries(
  UPDATED_KEYS.map((key) => [
    key,
    sql`coalesce(${selectExcluded(departments[key])}, ${departments[key]})`,
  ]),
);

const STORED_VALUES = UPDATED_KEYS.map((key) => departments[key]);

/** Sorted by id, so that concurrent upserts lock rows in the same order. */
function mergeRepeatedDepartments(reportedDepartments: Department[]): Department[] {
  const departmentsById = new Map<string, Department>();
  for (const department of reportedDepartments) {
    const previous = departmentsById.get(department.id);
    departmentsById.set(department.id, {
      ...department,
      municipality: department.municipality ?? previous?.municipality ?? null,
      districtId: department.districtId ?? previous?.districtId ?? null,
    });
  }
  return [...departmentsById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** The last name of an id wins. Null never erases a known municipality or district. */
export async function upsertDepartments(
  executor: QueryExecutor,
  reportedDepartments: Department[],
): Promise<void> {
  const rows = mergeRepeatedDepartments(reportedDepartments).map((department) => ({
    ...department,
    searchName: createSearchText(department.name),
    searchMunicipality: department.municipality && createSearchText(department.municipality),
  }));
  if (rows.length === 0) return;
  await executor
    .insert(departments)
    .select(selectRows(departments, rows))
    .onConflictDoUpdate({
      target: departments.id,
      set: UPDATED_VALUES,
      setWhere: sql`${STORED_VALUES} is distinct from ${Object.values(UPDATED_VALUES)}`,
    });
}
