import { z } from 'zod';
import { getDistrictIds } from '../../geo/districts.js';
import type { Feed, IncidentLocation, ReportedIncident } from '../adapter.js';
import { createNamedDepartment, deduplicateDepartments } from '../common/departments.js';
import { detectDrill } from '../common/drills.js';
import {
  optionalCode,
  optionalFlag,
  optionalPointGeometry,
  optionalText,
  requiredText,
  textList,
} from '../common/fields.js';
import { listDistrictIds, resolveLocation, validatePoint } from '../common/location.js';
import { mergeRepeatedIds } from '../common/mergeRepeatedIds.js';
import { createPlausibleInstant } from '../common/publishedTime.js';
import { parseEnvelope, parseRows, type WarningReporter } from '../common/rows.js';
import { findTypeRule } from '../common/typeRules.js';
import { SourceError } from '../sourceError.js';
import { TYPE_RULES } from './typeRules.js';

const STATE_BOUNDS = { south: 46.8, north: 47.7, west: 9.4, east: 10.3 };
/** A fire service keyword, which can stand beside those of other services: "r2 t3". */
const FIRE_SERVICE_CODE = /\b[FT]\d+\b/;

const timestampSchema = z.iso.datetime({ offset: true });

const envelopeSchema = z.object({ features: z.array(z.unknown()), updatedAt: optionalText });

const rowSchema = z.object({
  id: requiredText,
  geometry: optionalPointGeometry,
  properties: z.object({
    alarmAt: requiredText,
    endedAt: optionalText,
    code: optionalCode,
    description: optionalText,
    isDrill: optionalFlag,
    municipality: optionalText,
    districtId: optionalText,
    isLocationExact: optionalFlag,
    departments: textList,
  }),
});

type Row = z.output<typeof rowSchema>;

function parseTimestamp(text: string | null, fetchedAt: Date): Date | null {
  const timestamp = timestampSchema.safeParse(text).data;
  return timestamp ? createPlausibleInstant(Date.parse(timestamp), fetchedAt) : null;
}

function locateRow({ geometry, properties }: Row): IncidentLocation {
  const districtIds = getDistrictIds('V').filter((id) => id === properties.districtId);
  const location = resolveLocation(properties.municipality, 'V', districtIds);
  const point = validatePoint(geometry, STATE_BOUNDS);
  if (!point) return location;
  const locationPrecision = properties.isLocationExact ? 'exact' : 'municipality';
  return { ...location, ...point, locationPrecision };
}

function convertRow(row: Row, fetchedAt: Date, reportWarning: WarningReporter): ReportedIncident {
  const { properties } = row;
  const alarmAt = parseTimestamp(properties.alarmAt, fetchedAt);
  if (!alarmAt) throw new SourceError('`alarmAt` is no plausible ISO 8601 time with an offset');
  const code = properties.code?.match(FIRE_SERVICE_CODE)?.[0] ?? properties.code;
  const rule = findTypeRule(TYPE_RULES, { code }, reportWarning);
  const location = locateRow(row);

  return {
    sourceId: row.id,
    type: rule?.type ?? 'other',
    typeCode: code,
    typeText: properties.description,
    ...detectDrill([properties.description], rule?.isDrill ?? properties.isDrill),
    ...location,
    status: properties.endedAt === null ? 'active' : 'ended',
    alarmTime: { kind: 'instant', instant: alarmAt },
    endedAt: parseTimestamp(properties.endedAt, fetchedAt),
    departments: deduplicateDepartments(
      properties.departments.map((name) =>
        createNamedDepartment('V', name, listDistrictIds(location)),
      ),
    ),
  };
}

export function parseFeed(body: string, fetchedAt: Date): Feed {
  const { features, updatedAt } = parseEnvelope(body, envelopeSchema);
  const feed = parseRows(features, rowSchema, (row, reportWarning) =>
    convertRow(row, fetchedAt, reportWarning),
  );
  return {
    ...feed,
    incidents: mergeRepeatedIds(feed.incidents),
    sourceUpdatedAt: parseTimestamp(updatedAt, fetchedAt),
  };
}
