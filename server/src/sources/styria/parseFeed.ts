import { z } from 'zod';
import { createSlug } from '../../text/names.js';
import { parseViennaDate } from '../../time/vienna.js';
import type { Feed, IncidentClassification, ReportedIncident } from '../adapter.js';
import { detectDrill } from '../common/drills.js';
import {
  optionalCode,
  optionalPointGeometry,
  optionalText,
  requiredText,
} from '../common/fields.js';
import { createLocation, validatePoint, type Point } from '../common/location.js';
import { createPlausibleInstant } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { findTypeRule } from '../common/typeRules.js';
import { SourceError } from '../sourceError.js';
import { normalizeNumber, parseDepartment } from './departments.js';
import { AREA_DISTRICT_IDS } from './districts.js';
import { assignSourceIds } from './sourceIds.js';
import { TYPE_RULES } from './typeRules.js';

const STATE_BOUNDS = { south: 46.5, north: 47.9, west: 13.4, east: 16.3 };
/** The "T03V" of "T03V-VU mit Verletzten". */
const TYPE_CODE = /^[A-Z]\d{2}[A-Z]?\b/;
const ENDED_DEPARTMENT_COUNT = /^(ABGESCHLOSSEN|0)$/;

const envelopeSchema = z.object({ features: z.array(z.unknown()) });

const rowSchema = z.object({
  geometry: optionalPointGeometry,
  properties: z.object({
    Datum: requiredText,
    Feuerwehr: optionalText,
    Instanznummer: optionalText,
    Typ: optionalText,
    Art: optionalText,
    'Wehren im Einsatz': optionalCode,
    Bereich: optionalCode,
  }),
});

type Row = z.output<typeof rowSchema>;

function classifyRow(
  { Typ, Art }: Row['properties'],
  reportWarning: WarningReporter,
): IncidentClassification {
  const code = Typ?.toUpperCase().match(TYPE_CODE)?.[0] ?? null;
  const hasLabel = /\p{L}/u.test(Typ?.slice(code?.length) ?? '');
  const rule = findTypeRule(TYPE_RULES, { code, category: Art }, reportWarning);
  return {
    type: rule?.type ?? 'other',
    typeCode: code,
    typeText: hasLabel ? Typ : (Art ?? code),
    ...detectDrill([Typ, Art]),
  };
}

/** The point may be the scene, which could identify a household. Two decimals are about 1 km. */
function roundPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

function convertRow(
  { geometry, properties }: Row,
  fetchedAt: Date,
  reportWarning: WarningReporter,
): ReportedIncident {
  const date = parseViennaDate(properties.Datum);
  if (date === null || !createPlausibleInstant(Date.parse(date), fetchedAt)) {
    throw new SourceError('`Datum` is no plausible date');
  }
  const { Feuerwehr: name, Instanznummer: number } = properties;
  const classification = classifyRow(properties, reportWarning);
  const districtId = AREA_DISTRICT_IDS.get(properties.Bereich ?? '') ?? null;
  const department = name === null ? null : parseDepartment({ name, number }, districtId);
  const publishedPoint = validatePoint(geometry, STATE_BOUNDS);
  const point = publishedPoint && roundPoint(publishedPoint);
  const key = [
    date,
    createSlug(number === null ? (name ?? '') : normalizeNumber(number)),
    classification.typeCode ?? createSlug(classification.typeText ?? ''),
    point ? `${point.lat},${point.lon}` : '',
  ];

  return {
    sourceId: key.join('|'),
    ...classification,
    ...createLocation(
      { municipality: department?.municipality ?? null, locationText: null },
      districtId,
      point,
    ),
    status: ENDED_DEPARTMENT_COUNT.test(properties['Wehren im Einsatz'] ?? '') ? 'ended' : 'active',
    alarmTime: { kind: 'date', date },
    endedAt: null,
    departments: department ? [department] : [],
  };
}

/** The source ids are those for an empty store; `assignSourceIds` adapts them to stored ones. */
export function parseFeed(body: string, fetchedAt: Date): Feed {
  const { features } = parseEnvelope(body, envelopeSchema);
  const feed = parseRows(features, rowSchema, (row, reportWarning) =>
    convertRow(row, fetchedAt, reportWarning),
  );
  return { ...feed, incidents: assignSourceIds(feed.incidents, []), sourceUpdatedAt: null };
}
