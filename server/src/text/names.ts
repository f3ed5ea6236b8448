const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

const DEPARTMENT_PREFIX =
  /^(?:(?:freiwillige |freiw\. ?)?feuerwehr|ffw|ff|fw)\.?[ -]+(?:der )?(?=\S)/i;

/** Splits `text` into lower-case ASCII words: "Sankt Pölten-Süd" gives st, poelten, sued. */
export function splitWords(text: string): string[] {
  const words = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[a-z0-9]+/g);
  return (words ?? []).map((word) => (word === 'sankt' ? 'st' : word));
}

/** A URL-safe form of `name`. Department ids contain it, so its derivation must never change. */
export function createSlug(name: string): string {
  return splitWords(name).join('-');
}

/** Like `splitWords`, and also equates ü, ue and u (likewise ä and ö). */
export function foldWords(name: string): string[] {
  return splitWords(name).map((word) => word.replace(/([aou])e+/g, '$1'));
}

/**
 * A comparison key that ignores case, accents, spaces and punctuation, and equates ß with ss,
 * ü with ue and u, and "Sankt" with "St.". Empty if `name` has no Latin letter or digit.
 */
export function foldName(name: string): string {
  return foldWords(name).join('');
}

/** Removes a leading "FF", "FW" or "(Freiwillige) Feuerwehr" if a name follows it. */
export function stripDepartmentPrefix(name: string): string {
  return name.trim().replace(/\s+/g, ' ').replace(DEPARTMENT_PREFIX, '');
}
