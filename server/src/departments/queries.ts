import { and, eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { departments } from '../db/schema/departments.js';
import { foldName } from '../text/names.js';
import type { Department } from './schemas.js';
import { createSearchText } from './searchText.js';

const MAX_RESULT_COUNT = 50;

const { id, name, stateCode, municipality, districtId, searchName, searchMunicipality } =
  departments;
const PUBLIC_COLUMNS = { id, name, stateCode, municipality, districtId };

export async function findDepartment(
  database: Database,
  departmentId: string,
): Promise<Department | undefined> {
  const [department] = await database
    .select(PUBLIC_COLUMNS)
    .from(departments)
    .where(eq(id, departmentId));
  return department;
}

/** From the best kind of match to the worst. `searchText` holds no LIKE metacharacter. */
function buildMatchConditions(searchText: string): (SQL | undefined)[] {
  const words = searchText.split(' ');
  const joinedWords = words.join('');
  const joinedName = sql`replace(${searchName}, ' ', '')`;
  const matchWordPrefixes = (text: SQL): SQL | undefined =>
    and(...words.map((word) => like(text, `% ${word}%`)));
  return [
    eq(joinedName, joinedWords),
    like(joinedName, `${joinedWords}%`),
    matchWordPrefixes(sql`concat(' ', ${searchName})`),
    matchWordPrefixes(sql`concat(' ', ${searchName}, ' ', ${searchMunicipality})`),
    like(joinedName, `%${joinedWords}%`),
    // Folding shortens words, so a partly typed one ("Sank") can match only the original name.
    like(sql`lower(${name} collate "C")`, `%${searchText}%`),
  ];
}

/** Folding drops `%` and `_`, which would make them look like wildcards: they must occur. */
function matchLiteralSymbols(query: string): SQL[] {
  return ['%', '_']
    .filter((symbol) => query.includes(symbol))
    .map((symbol) => sql`strpos(${name}, ${symbol}) > 0`);
}

export async function searchDepartments(
  database: Database,
  query: string,
): Promise<{ departments: Department[]; hasMore: boolean }> {
  if (foldName(query) === '') return { departments: [], hasMore: false };
  const conditions = buildMatchConditions(createSearchText(query));
  const ranks = conditions.map((condition, rank) => sql`when ${condition} then ${rank}::integer`);
  const rows = await database
    .select(PUBLIC_COLUMNS)
    .from(departments)
    .where(and(or(...conditions), ...matchLiteralSymbols(query)))
    .orderBy(sql`case ${sql.join(ranks, sql` `)} end`, sql`${searchName} collate "C"`, id)
    .limit(MAX_RESULT_COUNT + 1);
  return { departments: rows.slice(0, MAX_RESULT_COUNT), hasMore: rows.length > MAX_RESULT_COUNT };
}
