const SOFT_HYPHEN = '\u00ad';
const ZERO_WIDTH_SPACE = '\u200b';
export const NO_BREAK_SPACE = '\u00a0';

/** The text column beside a badge in a window of 320 px. */
const MIN_COLUMN_WIDTH = 214;
/** The font's average character width, as a multiple of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Later parts of the long German compounds in the sources' wording and in the translations. */
const COMPOUND_PARTS = `
  absturz alarm änderung anlage ansammlung arbeit austritt behörde bekämpfung beratung bergung
  brand container dienst einsatz einsätze einstellung einsturz entwicklung erklärung evakuierung
  fahrt fahrzeug funktion gebrechen gefahr gruppe haus inhaber karambolage kennung kirchen maschine
  melde neuburg nummer öffnung österreich programm quelle reinigung rettung schaden schaft schutz
  sicherheit speicher storno system teilung transport übersicht übertrag überwachung übung unfall
  verband verbände versorgung verstopfung verunreinigung wache wehr zentrale
`;

// The parts are consumed, so that one inside another ("reinigung") adds no second hyphen.
const COMPOUND_PART_PATTERN = new RegExp(COMPOUND_PARTS.trim().split(/\s+/).join('|'), 'g');

/** A URL, host name or email address, which must stay valid when it is copied. */
function isAddress(word: string): boolean {
  return /:\/\/|\.[a-z]{2}/.test(word);
}

function addWordBreaks(word: string): string {
  return word
    .replace(COMPOUND_PART_PATTERN, (part, offset) => (offset < 3 ? part : SOFT_HYPHEN + part))
    .replace(/\//g, `/${ZERO_WIDTH_SPACE}`);
}

/**
 * Marks where a word may break if it could be wider than its column at `fontSize`, and keeps a dash
 * on the line of the preceding word. Without a mark, such a word breaks at an arbitrary letter.
 */
export function addLineBreakHints(text: string, fontSize: number): string {
  const maxWordLength = MIN_COLUMN_WIDTH / (fontSize * CHARACTER_WIDTH_RATIO);
  const isTooLong = (word: string): boolean =>
    word.split('-').some(({ length }) => length > maxWordLength);
  return text
    .replace(/\S+/g, (word) => (isTooLong(word) && !isAddress(word) ? addWordBreaks(word) : word))
    .replace(/ - /g, `${NO_BREAK_SPACE}- `);
}
