import type { z } from 'zod';
import type { Feed, ReportedIncident } from '../adapter.js';
import { SourceError } from '../sourceError.js';

/** These limits bound the time for which parsing blocks the event loop. */
const MAX_ROW_COUNT = 20_000;
const MAX_DEPARTMENT_COUNT = 100_000;

const MAX_WARNING_COUNT = 50;

export type WarningReporter = (message: string) => void;

function describeInvalidField(error: z.ZodError): string {
  const [issue] = error.issues;
  const path = issue?.path.join('.');
  if (issue?.code === 'too_big') return `\`${path}\` exceeds ${issue.maximum} entries`;
  return path ? `\`${path}\` is missing or invalid` : 'it is not a JSON object';
}

/** Parses the JSON text `body` with `schema`. The error never quotes `body`. */
export function parseEnvelope<Envelope>(body: string, schema: z.ZodType<Envelope>): Envelope {
  let json: unknown;
  try {
    json = JSON.parse(body.trim());
  } catch {
    throw new SourceError('Response is not valid JSON');
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  throw new SourceError(`Response is unusable: ${describeInvalidField(result.error)}`);
}

/**
 * Validates each row with `schema` and converts it. `convertRow` returns null for a valid row that
 * is no incident, and throws `SourceError` to have an unusable row skipped with a warning.
 * Throws `SourceError` if there are unusable rows and no incident.
 */
export function parseRows<Row, Incident extends ReportedIncident>(
  rows: unknown[],
  schema: z.ZodType<Row>,
  convertRow: (row: Row, reportWarning: WarningReporter) => Incident | null,
): Omit<Feed<Incident>, 'sourceUpdatedAt'> {
  if (rows.length > MAX_ROW_COUNT) throw new SourceError(`Response exceeds ${MAX_ROW_COUNT} rows`);
  const incidents: Incident[] = [];
  const warnings: string[] = [];
  let skippedRowCount = 0;
  let departmentCount = 0;

  for (const [index, row] of rows.entries()) {
    const reportWarning: WarningReporter = (message) => {
      if (warnings.length < MAX_WARNING_COUNT) warnings.push(`Row ${index + 1} ${message}`);
    };
    try {
      const result = schema.safeParse(row);
      if (!result.success) throw new SourceError(describeInvalidField(result.error));
      const incident = convertRow(result.data, reportWarning);
      if (incident) incidents.push(incident);
      departmentCount += incident?.departments?.length ?? 0;
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      skippedRowCount += 1;
      reportWarning(`was skipped: ${error.message}`);
    }
    if (departmentCount > MAX_DEPARTMENT_COUNT) {
      throw new SourceError(`Response exceeds ${MAX_DEPARTMENT_COUNT} departments`);
    }
  }

  if (skippedRowCount > 0 && incidents.length === 0) {
    throw new SourceError(`Response has no usable row. ${warnings[0]}`);
  }
  return { incidents, warnings, skippedRowCount };
}
