import { z } from 'zod';
import type { Feed, IncidentClassification, ReportedIncident } from '../adapter.js';
import { detectDrill } from '../common/drills.js';
import { optionalCode, optionalNumber, optionalText, requiredText } from '../common/fields.js';
import { listDistrictIds } from '../common/location.js';
import { mergeRepeatedIds } from '../common/mergeRepeatedIds.js';
import { parseLocalAlarmTime } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { DEFAULT_LABEL, findTypeRule } from '../common/typeRules.js';
import { parseDepartment } from './departments.js';
import { resolveCity } from './location.js';
import { TYPE_RULES } from './typeRules.js';

const MIN_MILLISECOND_TIMESTAMP = 1e12;
const MAX_TIMESTAMP_OFFSET_MS = 24 * 60 * 60 * 1000;

const envelopeSchema = z.object({
  DATA: z.array(z.unknown()),
  generationTimeStamp: optionalNumber,
});

const rowSchema = z.object({
  ID: requiredText,
  NAME_AT_ALARMTIME: optionalText,
  NAMEEVENTTYPE: optionalCode,
  STATUS: optionalCode,
  ALARMTIME: optionalText,
  // May be free text with personal data: it serves drill detection only and is never returned.
  INFO: optionalText,
  ZIPCODE: optionalText,
  CITY: optionalText,
});

type Row = z.output<typeof rowSchema>;

/** The unit of `timestamp` is undocumented, so it counts only if it is close to `fetchedAt`. */
function parseGenerationTime(timestamp: number | null, fetchedAt: Date): Date | null {
  if (timestamp === null) return null;
  const timeMs = timestamp >= MIN_MILLISECOND_TIMESTAMP ? timestamp : timestamp * 1000;
  return Math.abs(timeMs - fetchedAt.getTime()) <= MAX_TIMESTAMP_OFFSET_MS
    ? new Date(timeMs)
    : null;
}

function classifyRow(row: Row, reportWarning: WarningReporter): IncidentClassification {
  const code = row.NAMEEVENTTYPE?.split('-').at(-1)?.trim() || null;
  const rule = findTypeRule(TYPE_RULES, { code }, reportWarning);
  return {
    type: rule?.type ?? 'other',
    typeCode: code,
    typeText: rule?.label ?? (code ? `${DEFAULT_LABEL} (${code})` : DEFAULT_LABEL),
    ...detectDrill([row.NAMEEVENTTYPE, row.INFO], rule?.isDrill),
  };
}

function convertRow(row: Row, fetchedAt: Date, reportWarning: WarningReporter): ReportedIncident {
  const location = resolveCity(row.CITY, row.ZIPCODE);
  const department = parseDepartment(row.NAME_AT_ALARMTIME ?? '', listDistrictIds(location));
  return {
    sourceId: row.ID,
    ...classifyRow(row, reportWarning),
    ...location,
    status: row.STATUS === 'FINISHED' ? 'ended' : 'active',
    alarmTime: parseLocalAlarmTime(row.ALARMTIME, fetchedAt),
    endedAt: null,
    departments: department ? [department] : [],
  };
}

export function parseFeed(body: string, fetchedAt: Date): Feed {
  const { DATA, generationTimeStamp } = parseEnvelope(body, envelopeSchema);
  const feed = parseRows(DATA, rowSchema, (row, reportWarning) =>
    convertRow(row, fetchedAt, reportWarning),
  );
  return {
    ...feed,
    incidents: mergeRepeatedIds(feed.incidents),
    sourceUpdatedAt: parseGenerationTime(generationTimeStamp, fetchedAt),
  };
}
