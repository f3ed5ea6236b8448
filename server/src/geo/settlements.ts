import type { StateCode } from '../states/states.js';
import { foldName } from '../text/names.js';
import { findNamesakeDistrictIds, getDistrictIds } from './districts.js';
import { GAZETTEER, type GazetteerEntry } from './gazetteer.js';
import { createFullKey, createNameKeys, type NameKeys } from './nameKeys.js';

export interface Settlement {
  /** The official name of the municipality that the settlement belongs to. */
  municipality: string;
  districtId: string;
  lat: number;
  lon: number;
  /** True if the name matched only a village, and no form of the municipality's own name. */
  isVillage: boolean;
}

interface IndexedEntry extends GazetteerEntry, NameKeys {
  /** `fullKey`, and the key of the name written without spaces, which retains the connectors. */
  wholeNameKeys: string[];
}

const OFFICIAL_NAMES = new Map(
  GAZETTEER.settlements
    .filter((entry) => entry.isMunicipality)
    .map((entry) => [entry.municipalityCode, entry.name]),
);

const OFFICIAL_NAME_KEYS = new Set([...OFFICIAL_NAMES.values()].map(createFullKey));

const ENTRIES_BY_KEY = indexEntries(GAZETTEER.settlements);

function indexEntries(entries: GazetteerEntry[]): Map<string, IndexedEntry[]> {
  const index = new Map<string, IndexedEntry[]>();
  for (const entry of entries) {
    const keys = createNameKeys(entry.name);
    const wholeNameKeys = [keys.fullKey, foldName(entry.name)];
    for (const key of new Set([...wholeNameKeys, ...keys.shortKeys])) {
      index.set(key, [...(index.get(key) ?? []), { ...entry, ...keys, wholeNameKeys }]);
    }
  }
  return index;
}

function findEntries(key: string, districtIds: string[]): IndexedEntry[] {
  return (ENTRIES_BY_KEY.get(key) ?? []).filter((entry) => districtIds.includes(entry.districtId));
}

/** The entries that share a part of a name, as "Schwechat" does with "Schwechat-Rannersdorf". */
function findPartialMatches(
  { fullKey, shortKeys, qualifier }: NameKeys,
  districtIds: string[],
): IndexedEntry[] {
  // "Haag am Hausruck" is a municipality of its own, not a form of "Haag".
  if (OFFICIAL_NAME_KEYS.has(fullKey)) return [];
  const entries = shortKeys.flatMap((key) => findEntries(key, districtIds));
  if (qualifier === '') return entries;
  const qualifiedEntries = entries.filter((entry) => entry.qualifier !== '');
  // Official names often omit a customary qualifier: Neudörfl "an der Leitha".
  if (qualifiedEntries.length === 0) {
    return entries.some((entry) => entry.isMunicipality) ? entries : [];
  }
  // Two qualifiers denote two settlements, unless one abbreviates the other: "i.T.", "in Tirol".
  return qualifiedEntries.filter(
    (entry) => entry.qualifier.startsWith(qualifier) || qualifier.startsWith(entry.qualifier),
  );
}

/** Returns null unless all `candidates` lie in one municipality. */
function selectSettlement(candidates: IndexedEntry[]): Settlement | null {
  const entry = candidates.find((candidate) => candidate.isMunicipality) ?? candidates[0];
  if (!entry || candidates.some((other) => other.municipalityCode !== entry.municipalityCode)) {
    return null;
  }
  const { municipalityCode, name, districtId, lat, lon, isMunicipality, shortKeys } = entry;
  const municipality = OFFICIAL_NAMES.get(municipalityCode) ?? name;
  const sharesOfficialName = createNameKeys(municipality).shortKeys.some((key) =>
    shortKeys.includes(key),
  );
  return { municipality, districtId, lat, lon, isVillage: !isMunicipality && !sharesOfficialName };
}

/** True for the whole official name of a municipality in any covered state. */
export function isMunicipalityName(name: string): boolean {
  return OFFICIAL_NAME_KEYS.has(createFullKey(name));
}

/** The only municipality in `districtIds` whose whole official name is `name`, in any spelling. */
export function findMunicipality(name: string, districtIds: string[]): Settlement | null {
  const fullKey = createFullKey(name);
  return selectSettlement(
    findEntries(fullKey, districtIds).filter(
      (entry) => entry.isMunicipality && entry.wholeNameKeys.includes(fullKey),
    ),
  );
}

/**
 * Like `findMunicipality`, and also accepts an unambiguous village, short form or part of a name.
 * Those recur in villages that the gazetteer lacks, so `districtIds` must not be a whole state.
 */
export function findLocalSettlement(name: string, districtIds: string[]): Settlement | null {
  const municipality = findMunicipality(name, districtIds);
  if (municipality) return municipality;
  const keys = createNameKeys(name);
  const entries = findEntries(keys.fullKey, districtIds);
  return selectSettlement(entries.length > 0 ? entries : findPartialMatches(keys, districtIds));
}

/**
 * A municipality's whole name counts anywhere in the state. Other names count only in
 * `areaDistrictIds` or, if that is empty, in a district that is named after them ("Tulln").
 */
export function resolveSettlement(
  name: string,
  stateCode: StateCode,
  areaDistrictIds: string[],
): Settlement | null {
  const municipality = findMunicipality(name, getDistrictIds(stateCode));
  if (!municipality) {
    const hasArea = areaDistrictIds.length > 0;
    return findLocalSettlement(
      name,
      hasArea ? areaDistrictIds : findNamesakeDistrictIds(name, stateCode),
    );
  }
  if (areaDistrictIds.includes(municipality.districtId)) return municipality;
  const hasNamesakeInArea = findEntries(createFullKey(name), areaDistrictIds).length > 0;
  return hasNamesakeInArea ? null : municipality;
}
