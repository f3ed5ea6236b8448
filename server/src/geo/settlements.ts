import { foldName } from '../text/names.js';
import { GAZETTEER, type GazetteerEntry } from './gazetteer.js';
import { createFullKey, createNameKeys, type NameKeys } from './nameKeys.js';

export interface Settlement {
  /** The official name of the municipality if the gazetteer has it, else the settlement's name. */
  municipality: string;
  districtId: string;
  lat: number;
  lon: number;
}

type IndexedEntry = GazetteerEntry & NameKeys;

const OFFICIAL_NAMES = new Map(
  GAZETTEER.settlements
    .filter((entry) => entry.isMunicipality)
    .map((entry) => [entry.municipalityCode, entry.name]),
);

const ENTRIES_BY_KEY = indexEntries(GAZETTEER.settlements);

/** Indexes each entry under its full key and its short keys. */
function indexEntries(entries: GazetteerEntry[]): Map<string, IndexedEntry[]> {
  const index = new Map<string, IndexedEntry[]>();
  for (const entry of entries) {
    const indexedEntry = { ...entry, ...createNameKeys(entry.name) };
    for (const key of new Set([indexedEntry.fullKey, ...indexedEntry.shortKeys])) {
      index.set(key, [...(index.get(key) ?? []), indexedEntry]);
    }
  }
  return index;
}

function findEntries(key: string, districtIds: string[]): IndexedEntry[] {
  return (ENTRIES_BY_KEY.get(key) ?? []).filter((entry) => districtIds.includes(entry.districtId));
}

/** Returns null unless all `candidates` for the name `name` lie in one municipality. */
function selectSettlement(candidates: IndexedEntry[], name: string): Settlement | null {
  const entry = candidates.find((candidate) => candidate.isMunicipality) ?? candidates[0];
  if (!entry || candidates.some((other) => other.municipalityCode !== entry.municipalityCode)) {
    return null;
  }
  const municipality =
    OFFICIAL_NAMES.get(entry.municipalityCode) ??
    (foldName(entry.name) === foldName(name) ? entry.name : name);
  return { municipality, districtId: entry.districtId, lat: entry.lat, lon: entry.lon };
}

/** The only municipality in `districtIds` whose whole official name is `name`, in any spelling. */
export function findMunicipality(name: string, districtIds: string[]): Settlement | null {
  const fullKey = createFullKey(name);
  const municipalities = findEntries(fullKey, districtIds).filter(
    (entry) => entry.isMunicipality && entry.fullKey === fullKey,
  );
  return selectSettlement(municipalities, name);
}

/**
 * Like `findMunicipality`, and also accepts the whole name of a village or the short form of an
 * official name ("Tulln"), if it is unambiguous.
 */
export function findSettlement(name: string, districtIds: string[]): Settlement | null {
  const fullKey = createFullKey(name);
  const candidates = findEntries(fullKey, districtIds);
  if (!candidates.some((entry) => entry.isMunicipality || entry.fullKey === fullKey)) return null;
  return findMunicipality(name, districtIds) ?? selectSettlement(candidates, name);
}

/**
 * Like `findSettlement`, and also accepts a `name` that shares only a part with a gazetteer entry,
 * as "Hohenau an der March" does with "Hohenau". Parts repeat throughout a state, so `districtIds`
 * must be the area that the source itself gives for the location.
 */
export function findLocalSettlement(name: string, districtIds: string[]): Settlement | null {
  const { fullKey, shortKeys, hasQualifier } = createNameKeys(name);
  const candidates = findEntries(fullKey, districtIds);
  if (candidates.length > 0) {
    return findMunicipality(name, districtIds) ?? selectSettlement(candidates, name);
  }
  const partialMatches = shortKeys.flatMap((key) => findEntries(key, districtIds));
  // Two different qualifiers denote two settlements: St. Georgen "am Reith" and "am Ybbsfelde".
  if (hasQualifier && partialMatches.some((entry) => entry.hasQualifier)) return null;
  return selectSettlement(partialMatches, name);
}
