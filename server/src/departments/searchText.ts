import { foldWords, stripDepartmentPrefix } from '../text/names.js';
import { expandAbbreviation } from '../text/nameWords.js';

const GENERIC_WORDS = new Set(foldWords('FF FW Freiwillige Feuerwehr'));
/** "F.F.", after folding. */
const DOTTED_PREFIX = /^f f /;
/** "a.d." for "an der" and "i.d." for "in der", after folding. */
const ABBREVIATED_PREPOSITION = /\b([ai]) d\b/g;

/** The distinguishing words of a name or query: lower-case ASCII, separated by single spaces. */
export function createSearchText(text: string): string {
  return (
    foldWords(stripDepartmentPrefix(text))
      .filter((word) => !GENERIC_WORDS.has(word))
      // The last word may be partly typed: "Gr" also starts "Grein".
      .map((word, index, words) => (index < words.length - 1 ? expandAbbreviation(word) : word))
      .join(' ')
      .replace(DOTTED_PREFIX, '')
      .replace(ABBREVIATED_PREPOSITION, '$1n der')
  );
}
