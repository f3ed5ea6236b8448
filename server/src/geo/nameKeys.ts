import { foldName, foldWords } from '../text/names.js';
import { expandAbbreviation, splitAtConnector } from '../text/nameWords.js';

function createWordSet(words: string): Set<string> {
  return new Set(foldWords(words));
}

/** They can be omitted without naming another settlement: "Bad Vöslau", "Aschbach-Markt". */
const OPTIONAL_WORDS = createWordSet('Bad Dorf Kurort Markt Stadt Stift Nord Süd Ost West');
/** A hyphen beside them joins no double name: "Klein-Pöchlarn" and "Gresten-Land" are no towns. */
const DEPENDENT_PARTS = createWordSet(
  'Alt Deutsch Groß Klein Land Maria Neu Nieder Ober Umgebung Unter Windisch',
);
/** They abbreviate a connector: "Krems/Donau", "Unterach (Attersee)", "Neudörfl, Leitha". */
const CONNECTOR_PUNCTUATION = /[/(,]/g;

/** The forms under which a settlement name is compared. */
export interface NameKeys {
  /** The whole name, without its connectors. */
  fullKey: string;
  /** Each part of a double name, or the single name, without qualifier and optional words. */
  shortKeys: string[];
  /** The words after the first connector, or an empty string. */
  qualifier: string;
}

function splitQualifier(name: string): { baseWords: string[]; qualifier: string } {
  const { baseWords, qualifierWords } = splitAtConnector(
    foldWords(name.replace(CONNECTOR_PUNCTUATION, ' an ')).map(expandAbbreviation),
  );
  // The dative ending is optional: "im Marchfeld", "im Marchfelde".
  return { baseWords, qualifier: qualifierWords.join('').replace(/e$/, '') };
}

function createShortKeys(name: string): string[] {
  const parts = name.split('-');
  if (parts.some((part) => DEPENDENT_PARTS.has(foldName(part)))) return [];
  return parts
    .map((part) => splitQualifier(part).baseWords.filter((word) => !OPTIONAL_WORDS.has(word)))
    .map((words) => words.join(''))
    .filter((key) => key !== '');
}

export function createFullKey(name: string): string {
  const { baseWords, qualifier } = splitQualifier(name);
  return baseWords.join('') + qualifier;
}

export function createNameKeys(name: string): NameKeys {
  return {
    fullKey: createFullKey(name),
    shortKeys: createShortKeys(name),
    qualifier: splitQualifier(name).qualifier,
  };
}
