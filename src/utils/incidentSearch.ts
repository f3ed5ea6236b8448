import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { Incident } from '@/services/api';
import { getDistrictName } from './districts';

/** Rows label a district with these, but they distinguish no incident. */
const IGNORED_WORD = /^(bezirk|district)$/i;

/** Lower case, without accents. An umlaut has two spellings: "o" and "oe". */
function listSpellings(text: string): string[] {
  const decomposedText = text.toLowerCase().normalize('NFD').replace(/ß/g, 'ss');
  return ['', 'e'].map((umlautSuffix) =>
    decomposedText.replace(/\u0308/g, umlautSuffix).replace(/[\u0300-\u036f]/g, ''),
  );
}

function buildSearchText(incident: Incident): string {
  const { type, municipality, departments } = incident;
  const fields = [
    municipality,
    incident.locationText,
    getDistrictName(incident.districtId),
    incident.typeText,
    incident.typeCode,
    de.incident.type[type],
    en.incident.type[type],
    // Without a municipality, the department is the closest hint at the location.
    municipality === null ? departments[0]?.name : null,
  ];
  return listSpellings(fields.join(' '))
    .join(' ')
    .replace(/\b(st|sankt)\b/g, 'st sankt')
    .replace(/\b(wr|wiener)\b/g, 'wr wiener');
}

const searchTextCache = new WeakMap<Incident, string>();

function getSearchText(incident: Incident): string {
  const searchText = searchTextCache.get(incident) ?? buildSearchText(incident);
  searchTextCache.set(incident, searchText);
  return searchText;
}

/** The incidents whose location or type contains every word of `query`. */
export function searchIncidents(incidents: Incident[], query: string): Incident[] {
  if (query.trim() === '') return incidents;
  const spellingsByWord = query
    .split(/[\s.,/()-]+/)
    .filter((word) => !IGNORED_WORD.test(word))
    .map(listSpellings);
  return incidents.filter((incident) => {
    const searchText = getSearchText(incident);
    return spellingsByWord.every((spellings) =>
      spellings.some((spelling) => searchText.includes(spelling)),
    );
  });
}
