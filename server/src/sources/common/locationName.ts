import { isMunicipalityName } from '../../geo/settlements.js';
import type { IncidentLocation } from '../adapter.js';

export type LocationName = Pick<IncidentLocation, 'municipality' | 'locationText'>;

const NO_NAME: LocationName = { municipality: null, locationText: null };

const PLACEHOLDER = /^(\P{L}*|none|null|unbekannt)$/iu;

const ROAD_NUMBER = /(?<!\p{L})[ABLS][ -]?\d+/iu;
/** Later in an address, the same form is a house or door number: "Siedlung A 12", "Top B2". */
const LEADING_ROAD_NUMBER = /^[ABLS][ -]?\d+/i;
const KILOMETER = /\bkm ?\d/i;

const STREET_PATTERNS = [
  // "Weinstraße" ends the names of municipalities; the other exceptions are long-distance roads.
  /(?<!wein|schnell|bundes|landes)str(aße|asse|\.)(?!\p{L})/iu,
  /(gasse|allee|hauptplatz|marktplatz|kirchenplatz)(?!\p{L})/iu,
  // These words also occur in village names, so they denote a street only before a number.
  /(weg|platz|ring|zeile) ?\d/i,
  /^(am|an der|auf der|im|in der|zum|zur) .*\d/i,
];

const NON_SETTLEMENT_PATTERNS = [
  // "FR Wien" (Fahrtrichtung) is a motorway direction, not a location in or near Vienna.
  /(^|[ (])(FR|Fahrtrichtung|Richtung)(?!\p{L})/iu,
  ROAD_NUMBER,
  /^(Bezirk|Bez\.) /i,
  /^(Nieder|Ober)österreich$|^(Steiermark|Tirol|Vorarlberg|Burgenland)$/i,
  /autobahn|(schnell|bundes|landes)str|tunnel|^(flughafen|industrie\S+|IZ|shopping) /i,
];

/** A decimal comma, as in "km 12,5", separates nothing. */
const PART_SEPARATOR = / ?,(?!\d) ?|(?<!\d),| - /;
/** Beside a settlement, these denote an address: "Gols, Birkenweg", "Anger 12, Gols". */
const POSSIBLE_ADDRESS = /\d|(weg|platz)$/i;
const POSTAL_CODE = /(?<=^|, )(A-)?\d{4} /;
const HOUSE_NUMBER = /[ ,]*(Nr\.? ?)?\d.*$/i;
/** Unlike `HOUSE_NUMBER`, it spares the numbers of roads and kilometers: "B 17", "A2 km 31". */
const FINAL_HOUSE_NUMBER = /(?<=\p{L}{3}) (Nr\.? ?)?\d\S*$/iu;

function isAddressPart(part: string, partIndex: number, parts: string[]): boolean {
  if (STREET_PATTERNS.some((pattern) => pattern.test(part))) return true;
  if (LEADING_ROAD_NUMBER.test(part) || KILOMETER.test(part)) return false;
  if (!POSSIBLE_ADDRESS.test(part)) return false;
  // The first part can also be the settlement ("Gols 12, Hinterhof") or a road near one ("Gols B51").
  return partIndex > 0 || (!ROAD_NUMBER.test(part) && parts.slice(1).some(isMunicipalityName));
}

/** Reduces "7122 Gols, Hauptstraße 5" to "Gols", and "B17 Triester Straße 12" to "B17". */
function removeAddressParts(publishedName: string): string {
  const text = publishedName.replace(POSTAL_CODE, '');
  const parts = text.split(PART_SEPARATOR);
  if (!parts.some(isAddressPart)) return text;
  const remainder = parts.filter((part, index) => !isAddressPart(part, index, parts)).join(', ');
  return remainder || (LEADING_ROAD_NUMBER.exec(text)?.[0] ?? '');
}

/**
 * Separates a possible settlement name from other published locations, which must not be
 * geocoded. Discards placeholders, streets and house numbers.
 */
export function classifyLocationName(publishedName: string | null): LocationName {
  const text = removeAddressParts(publishedName ?? '');
  if (NON_SETTLEMENT_PATTERNS.some((pattern) => pattern.test(text))) {
    return { municipality: null, locationText: text.replace(FINAL_HOUSE_NUMBER, '') };
  }
  const name = text.replace(HOUSE_NUMBER, '');
  return PLACEHOLDER.test(name) ? NO_NAME : { municipality: name, locationText: null };
}
