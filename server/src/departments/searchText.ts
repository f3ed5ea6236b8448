import { foldWords, stripDepartmentPrefix } from '../text/names.js';

const GENERIC_WORDS = new Set(foldWords('FF FW Freiwillige Feuerwehr'));

/** The distinguishing words of a name or query: lower-case ASCII, separated by single spaces. */
export function createSearchText(text: string): string {
  return foldWords(stripDepartmentPrefix(text))
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(' ');
}
