import { type Column, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Keeps a multi-row insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 500;

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function matchAny(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The value that an upsert proposed for `column`. */
export function selectExcluded(column: Column): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}

export function* splitIntoBatches<Row>(rows: Row[]): Generator<Row[]> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += INSERT_BATCH_SIZE) {
    yield rows.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
  }
}
