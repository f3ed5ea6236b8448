import { foldName, foldWords } from './names.js';

/** They introduce a qualifier: "Krems an der Donau", "Hainburg a.d. Donau". */
const CONNECTORS = new Set(foldWords('a am an auf b bei beim d dem den der i im in o ob'));

const ABBREVIATIONS = new Map(
  Object.entries({
    Bgld: 'Burgenland',
    Dt: 'Deutsch',
    Gr: 'Groß',
    Kl: 'Klein',
    Ma: 'Maria',
    NÖ: 'Niederösterreich',
    OÖ: 'Oberösterreich',
    T: 'Tirol',
    Wr: 'Wiener',
  }).map(([abbreviation, word]) => [foldName(abbreviation), foldName(word)]),
);

export function expandAbbreviation(foldedWord: string): string {
  return ABBREVIATIONS.get(foldedWord) ?? foldedWord;
}

/** Splits a settlement name at its first connector. Neither part contains a connector. */
export function splitAtConnector(foldedWords: string[]): {
  baseWords: string[];
  qualifierWords: string[];
} {
  const connectorIndex = foldedWords.findIndex((word, index) => index > 0 && CONNECTORS.has(word));
  if (connectorIndex === -1) return { baseWords: foldedWords, qualifierWords: [] };
  return {
    baseWords: foldedWords.slice(0, connectorIndex),
    qualifierWords: foldedWords.slice(connectorIndex).filter((word) => !CONNECTORS.has(word)),
  };
}
