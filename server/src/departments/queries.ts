import { and, eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { departments } from '../db/schema/departments.js';
import { foldName } from '../text/names.js';
import { splitAtConnector } from '../text/nameWords.js';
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

const NAME_WORDS = sql`concat(' ', ${searchName})`;
const NAME_AND_MUNICIPALITY_WORDS = sql`concat(' ', ${searchName}, ' ', ${searchMunicipality})`;

function matchWordPrefixes(text: SQL, words: string[]): SQL | undefined {
  return and(...words.map((word) => like(text, `% ${word}%`)));
}

/** Sources shorten official names: "Tulln an der Donau" to "Tulln/Donau" or "Tulln-Stadt". */
function matchShortenedNames(words: string[]): (SQL | undefined)[] {
  const { baseWords, qualifierWords } = splitAtConnector(words);
  if (qualifierWords.length === 0) return [];
  return [
    matchWordPrefixes(NAME_WORDS, [...baseWords, ...qualifierWords]),
    like(sql`concat(${searchName}, ' ')`, `${baseWords.join(' ')} %`),
  ];
}

/** From the best kind of match to the worst. `searchText` holds no LIKE metacharacter. */
function buildMatchConditions(searchText: string): (SQL | undefined)[] {
  const words = searchText.split(' ');
  const joinedWords = words.join('');
  const joinedName = sql`replace(${searchName}, ' ', '')`;
  return [
    eq(joinedName, joinedWords),
    like(joinedName, `${joinedWords}%`),
    matchWordPrefixes(NAME_WORDS, words),
    matchWordPrefixes(NAME_AND_MUNICIPALITY_WORDS, words),
    like(joinedName, `%${joinedWords}%`),
    // Folding shortens words, so a partly typed one ("Sank") can match only the original name.
    like(sql`lower(${name} collate "C")`, `%${searchText}%`),
    ...matchShortenedNames(words),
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
