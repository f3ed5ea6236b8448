import { type Column, getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function matchAny(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The value that an upsert proposed for `column`. */
export function selectExcluded(column: Column): SQL {
  return sql`excluded.${sql.identifier(toSnakeCase(column.name))}`;
}

/**
 * The source of a bulk insert, with `rows` as one JSON parameter. `values(rows)` is several times
 * slower and fails beyond 65,535 values.
 */
export function selectRows<Target extends Table>(
  table: Target,
  rows: Target['$inferSelect'][],
): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as input${columnDefinitions}`;
}

/** Formats an instant as `Date.toISOString` does. */
export function formatInstant(column: Column): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
