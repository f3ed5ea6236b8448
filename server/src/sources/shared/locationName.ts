import type { IncidentLocation } from '../adapter.js';

export type LocationName = Pick<IncidentLocation, 'municipality' | 'locationText'>;

const NO_NAME: LocationName = { municipality: null, locationText: null };

const PLACEHOLDER = /^(\P{L}*|none|null|unbekannt)$/iu;

const NON_SETTLEMENT_PATTERNS = [
  // "FR Wien" (Fahrtrichtung) is a motorway direction, not a location in or near Vienna.
  /^(FR|Fahrtrichtung|Richtung)[ .]/i,
  /^[ABLS] ?\d/i,
  /^Bezirk /i,
  /^(Nieder|Ober)österreich$|^(Steiermark|Tirol|Vorarlberg|Burgenland)$/i,
  /autobahn|schnellstra(ß|ss)e|tunnel|^(flughafen|industrie\S+|IZ|shopping) /i,
];

const POSTAL_CODE = /^\d{4} /;
const HOUSE_NUMBER = /[ ,]*(Nr\.? ?)?\d.*$/i;
/** "Weinstraße" ends the names of municipalities. */
const STREET = /((?<!wein)stra(ß|ss)e|str\.|gasse)$/i;
/** These endings also occur in village names, so they denote a street only before a number. */
const NUMBERED_STREET = /(weg|platz|ring|allee|zeile) ?\d/i;

/**
 * Separates a possible settlement name from other published locations, which must not be
 * geocoded. Discards placeholders, streets and house numbers.
 */
export function classifyLocationName(publishedName: string | null): LocationName {
  if (publishedName === null) return NO_NAME;
  if (NON_SETTLEMENT_PATTERNS.some((pattern) => pattern.test(publishedName))) {
    return { municipality: null, locationText: publishedName };
  }
  const name = publishedName.replace(POSTAL_CODE, '').replace(HOUSE_NUMBER, '');
  if (PLACEHOLDER.test(name) || STREET.test(name) || NUMBERED_STREET.test(publishedName)) {
    return NO_NAME;
  }
  return { municipality: name, locationText: null };
}
