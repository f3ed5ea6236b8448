import { foldWords, stripDepartmentPrefix } from '../text/names.js';

const GENERIC_WORDS = new Set(foldWords('FF FW Freiwillige Feuerwehr'));
/** "a.d." for "an der" and "i.d." for "in der", after folding. */
const ABBREVIATED_PREPOSITION = /\b([ai]) d\b/g;

/** The distinguishing words of a name or query: lower-case ASCII, separated by single spaces. */
export function createSearchText(text: string): string {
  return foldWords(stripDepartmentPrefix(text))
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(' ')
    .replace(ABBREVIATED_PREPOSITION, '$1n der');
}
