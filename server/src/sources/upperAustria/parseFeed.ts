import { DateTime } from 'luxon';
import { z } from 'zod';
import { findLocalSettlement } from '../../geo/settlements.js';
import type {
  Feed,
  IncidentClassification,
  IncidentLocation,
  ReportedIncident,
} from '../adapter.js';
import { deduplicateDepartments } from '../common/departments.js';
import { detectDrill } from '../common/drills.js';
import {
  createListSchema,
  createOptionalObjectSchema,
  optionalCode,
  optionalFlag,
  optionalNumber,
  optionalText,
  requiredText,
} from '../common/fields.js';
import { createLocation, validatePoint } from '../common/location.js';
import { classifyLocationName } from '../common/locationName.js';
import { mergeRepeatedIds } from '../common/mergeRepeatedIds.js';
import { createPlausibleInstant } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { findTypeRule } from '../common/typeRules.js';
import { SourceError } from '../sourceError.js';
import { parseDepartment } from './departments.js';
import { getDistrictId } from './districts.js';
import { TYPE_RULES } from './typeRules.js';

const STATE_BOUNDS = { south: 47.3, north: 48.9, west: 12.6, east: 15.1 };
/** The "T0" of "T0-SICH-BAUM-U". */
const SHORT_CODE = /^[A-Z]\d(?=-)/;
/** Redundant, and Luxon rejects a timestamp whose weekday does not match its date. */
const WEEKDAY = /^[A-Za-z]+, /;

/** The source writes a list as an object with the keys "0", "1" and so on. */
function readIndexedList(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? Object.values(value) : value;
}

const departmentSchema = createOptionalObjectSchema({ fwnr: optionalText, fwname: optionalText });

const envelopeSchema = z.object({
  webext2: optionalFlag.pipe(z.literal(true)),
  pubDate: optionalText,
  einsaetze: z.preprocess(readIndexedList, z.array(z.unknown())).nullish(),
});

const rowSchema = z.object({
  einsatz: z.object({
    num1: requiredText,
    startzeit: requiredText,
    inzeit: optionalText,
    status: optionalCode,
    einsatzart: optionalCode,
    einsatztyp: createOptionalObjectSchema({ id: optionalCode, text: optionalText }),
    einsatzsubtyp: createOptionalObjectSchema({ id: optionalCode, text: optionalText }),
    // The other address fields once held streets and free text, so they are never read.
    adresse: createOptionalObjectSchema({ emun: optionalText }),
    wgs84: createOptionalObjectSchema({ lat: optionalNumber, lng: optionalNumber }),
    bezirk: createOptionalObjectSchema({ id: optionalNumber }),
    feuerwehrenarray: z.preprocess(readIndexedList, createListSchema(departmentSchema)).default([]),
  }),
});

type Row = z.output<typeof rowSchema>['einsatz'];

function parseTimestamp(text: string | null, fetchedAt: Date): Date | null {
  const time = DateTime.fromRFC2822(text?.replace(WEEKDAY, '') ?? '', { zone: 'utc' });
  return createPlausibleInstant(time.toMillis(), fetchedAt);
}

function classifyRow(row: Row, reportWarning: WarningReporter): IncidentClassification {
  const code = row.einsatztyp.id;
  const fields = { code, text: row.einsatzsubtyp.id, category: row.einsatzart };
  const rule = findTypeRule(TYPE_RULES, fields, reportWarning);
  const typeText = row.einsatzsubtyp.text ?? row.einsatztyp.text;
  return {
    type: rule?.type ?? 'other',
    typeCode: code?.match(SHORT_CODE)?.[0] ?? null,
    typeText,
    ...detectDrill([typeText], rule?.isDrill),
  };
}

/** The district is always the published one. The gazetteer only completes name and point. */
function locateRow({ bezirk, adresse, wgs84 }: Row): IncidentLocation {
  const districtId = getDistrictId(bezirk.id);
  const { municipality, locationText } = classifyLocationName(adresse.emun);
  const settlement =
    municipality && districtId ? findLocalSettlement(municipality, [districtId]) : null;
  return createLocation(
    { municipality: settlement?.municipality ?? municipality, locationText },
    districtId,
    validatePoint({ lat: wgs84.lat, lon: wgs84.lng }, STATE_BOUNDS) ?? settlement,
  );
}

function convertRow(row: Row, fetchedAt: Date, reportWarning: WarningReporter): ReportedIncident {
  const alarmAt = parseTimestamp(row.startzeit, fetchedAt);
  if (!alarmAt) throw new SourceError('`startzeit` is no plausible time');
  const endedAt = parseTimestamp(row.inzeit, fetchedAt);

  return {
    sourceId: row.num1,
    ...classifyRow(row, reportWarning),
    ...locateRow(row),
    status: endedAt || row.status === 'ABGESCHLOSSEN' ? 'ended' : 'active',
    alarmTime: { kind: 'instant', instant: alarmAt },
    endedAt,
    departments: deduplicateDepartments(
      row.feuerwehrenarray.map(({ fwnr, fwname }) =>
        fwnr && fwname ? parseDepartment(fwnr, fwname) : null,
      ),
    ),
  };
}

export function parseFeed(body: string, fetchedAt: Date): Feed {
  const { einsaetze, pubDate } = parseEnvelope(body, envelopeSchema);
  const feed = parseRows(einsaetze ?? [], rowSchema, ({ einsatz }, reportWarning) =>
    convertRow(einsatz, fetchedAt, reportWarning),
  );
  return {
    ...feed,
    incidents: mergeRepeatedIds(feed.incidents),
    sourceUpdatedAt: parseTimestamp(pubDate, fetchedAt),
  };
}
