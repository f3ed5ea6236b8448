import { z } from 'zod';
import type { Feed, IncidentLocation, ReportedIncident } from '../adapter.js';
import { detectDrill } from '../common/drills.js';
import { optionalCode, optionalText, requiredText } from '../common/fields.js';
import { resolveLocation } from '../common/location.js';
import { mergeRepeatedIds } from '../common/mergeRepeatedIds.js';
import { parseLocalAlarmTime } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { findTypeRule } from '../common/typeRules.js';
import { SourceError } from '../sourceError.js';
import { listNamesakeZoneCodes } from './repeatedNames.js';
import { TYPE_RULES } from './typeRules.js';
import { findDistrictZone, parseZone, type Zone } from './zones.js';

export interface LowerAustriaIncident extends ReportedIncident {
  /** The argument of the detail request. */
  detailToken: string | null;
  zone: Zone | null;
}

const TEST_LOCATION = /^(demoviertel|demogemeinde|sirenenstadt)$/i;

const envelopeSchema = z.object({ Einsatz: z.array(z.unknown()) });

const rowSchema = z
  .object({
    n: optionalText,
    i: optionalText,
    a: optionalCode,
    m: optionalText,
    o: optionalText,
    b: optionalText,
    d: requiredText,
    t: requiredText,
  })
  .transform((row) => ({
    number: row.n,
    detailToken: row.i,
    code: row.a,
    text: row.m,
    location: row.o,
    zone: parseZone(row.b),
    localTime: `${row.d} ${row.t}`,
  }));

type Row = z.output<typeof rowSchema>;

function hasTestLocation(row: Row): boolean {
  return TEST_LOCATION.test(row.location ?? '');
}

function locateRow(row: Row): IncidentLocation {
  const districtIds = row.zone?.districtIds ?? [];
  return hasTestLocation(row)
    ? { ...resolveLocation(null, 'NO', districtIds), locationText: row.location }
    : resolveLocation(row.location, 'NO', districtIds, {
        resolvesVillages: true,
        existsInArea: (name) => listNamesakeZoneCodes(name).includes(row.zone?.code ?? ''),
      });
}

function convertRow(
  row: Row,
  fetchedAt: Date,
  reportWarning: WarningReporter,
): LowerAustriaIncident {
  const sourceId = row.number ?? row.detailToken;
  if (sourceId === null) throw new SourceError('`n` and `i` are missing');
  const alarmTime = parseLocalAlarmTime(row.localTime, fetchedAt);
  if (alarmTime.kind === 'missing') throw new SourceError('`d` and `t` are no plausible time');
  const rule = findTypeRule(TYPE_RULES, row, reportWarning);
  const location = locateRow(row);

  return {
    sourceId,
    type: rule?.type ?? 'other',
    typeCode: row.code,
    typeText: row.text ?? row.code,
    ...detectDrill([row.text], rule?.isDrill ?? hasTestLocation(row)),
    ...location,
    status: 'active',
    alarmTime,
    endedAt: null,
    departments: null,
    detailToken: row.detailToken,
    // Incidents of the state's control center have no zone, which department ids can depend on.
    zone: row.zone ?? findDistrictZone(location.districtId),
  };
}

export function parseFeed(body: string, fetchedAt: Date): Feed<LowerAustriaIncident> {
  const rows = parseEnvelope(body, envelopeSchema).Einsatz;
  const feed = parseRows(rows, rowSchema, (row, reportWarning) =>
    convertRow(row, fetchedAt, reportWarning),
  );
  return { ...feed, incidents: mergeRepeatedIds(feed.incidents), sourceUpdatedAt: null };
}
