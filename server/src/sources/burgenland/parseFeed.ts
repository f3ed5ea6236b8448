import { z } from 'zod';
import type { Feed, ReportedIncident } from '../adapter.js';
import { createNamedDepartment, deduplicateDepartments } from '../common/departments.js';
import { detectDrill } from '../common/drills.js';
import {
  optionalCode,
  optionalFlag,
  optionalNumber,
  optionalText,
  textList,
} from '../common/fields.js';
import { listDistrictIds, resolveLocation } from '../common/location.js';
import { mergeRepeatedIds } from '../common/mergeRepeatedIds.js';
import { createPlausibleInstant } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { DEFAULT_LABEL, findTypeRule } from '../common/typeRules.js';
import { SourceError } from '../sourceError.js';
import { AREA_DISTRICT_IDS } from './districts.js';
import { TYPE_RULES } from './typeRules.js';

/** Converts Unix seconds to milliseconds. The source writes a missing time as 0. */
const unixTime = optionalNumber.transform((seconds) => (seconds ?? 0) * 1000);

const envelopeSchema = z.object({ operations: z.array(z.unknown()) });

const rowSchema = z.object({
  id: optionalText,
  code: optionalCode,
  place_of_operation: optionalText,
  district: optionalCode,
  start_time: unixTime,
  end_time: unixTime,
  fire_services: textList,
  info: optionalFlag,
});

/** Returns null for a notice, which is no incident. */
function convertRow(
  row: z.output<typeof rowSchema>,
  fetchedAt: Date,
  reportWarning: WarningReporter,
): ReportedIncident | null {
  if (row.info || row.code === 'INFO') return null;
  if (row.id === null) throw new SourceError('`id` is missing or invalid');
  const alarmAt = createPlausibleInstant(row.start_time, fetchedAt);
  if (!alarmAt) throw new SourceError('`start_time` is no plausible time');
  const rule = findTypeRule(TYPE_RULES, row, reportWarning);
  const areaDistrictIds = AREA_DISTRICT_IDS.get(row.district ?? '') ?? [];
  const location = resolveLocation(row.place_of_operation, 'B', areaDistrictIds);

  return {
    sourceId: row.id,
    type: rule?.type ?? 'other',
    typeCode: row.code,
    typeText: rule?.label ? `${row.code} ${rule.label}` : (row.code ?? DEFAULT_LABEL),
    ...detectDrill([row.code]),
    ...location,
    status: row.end_time > 0 ? 'ended' : 'active',
    alarmTime: { kind: 'instant', instant: alarmAt },
    endedAt: createPlausibleInstant(row.end_time, fetchedAt),
    departments: deduplicateDepartments(
      row.fire_services.map((name) => createNamedDepartment('B', name, listDistrictIds(location))),
    ),
  };
}

export function parseFeed(body: string, fetchedAt: Date): Feed {
  const { operations } = parseEnvelope(body, envelopeSchema);
  const feed = parseRows(operations, rowSchema, (row, reportWarning) =>
    convertRow(row, fetchedAt, reportWarning),
  );
  return { ...feed, incidents: mergeRepeatedIds(feed.incidents), sourceUpdatedAt: null };
}
