import type { Size } from './geometry';

export const LABEL_LINE_HEIGHT = 1.15;

// Advance widths of Montserrat Medium in em, by character class.
const NARROW_CHARACTERS = ' \u00a0·./-1Ifijlrt';
const WIDE_CHARACTERS = 'MWmw';
const CHARACTER_WIDTHS = { narrow: 0.35, lowercase: 0.65, uppercase: 0.74, wide: 1.04 };
const BOLD_WIDTH_FACTOR = 1.04;

const MIN_WRAPPED_LINE_LENGTH = 4;

export interface LabelText {
  lines: string[];
  fontSize: number;
  isBold: boolean;
}

function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return CHARACTER_WIDTHS.narrow;
  if (WIDE_CHARACTERS.includes(character)) return CHARACTER_WIDTHS.wide;
  return character === character.toLowerCase()
    ? CHARACTER_WIDTHS.lowercase
    : CHARACTER_WIDTHS.uppercase;
}

/** An estimate, because React Native cannot measure text before rendering it. */
export function estimateTextSize({ lines, fontSize, isBold }: LabelText): Size {
  const lineWidths = lines.map((line) =>
    [...line].reduce((width, character) => width + getCharacterWidth(character), 0),
  );
  return {
    width: Math.max(...lineWidths) * fontSize * (isBold ? BOLD_WIDTH_FACTOR : 1),
    height: lines.length * fontSize * LABEL_LINE_HEIGHT,
  };
}

/** The short forms that are customary in Austria: "Wr. Neustadt", "Bruck/Leitha". */
export function abbreviateName(name: string): string {
  return name.replace('Wiener ', 'Wr. ').replace(' an der ', '/');
}

/** The ways to set `name`: on one line, then broken at the separator nearest its middle. */
export function listLineBreaks(name: string): string[][] {
  const [breakIndex] = [...name.matchAll(/[ /-]/g)]
    .map(({ index }) => index + 1)
    .filter((index) => Math.min(index - 1, name.length - index) >= MIN_WRAPPED_LINE_LENGTH)
    .sort(
      (first, second) => Math.abs(first - name.length / 2) - Math.abs(second - name.length / 2),
    );
  if (breakIndex === undefined) return [[name]];
  return [[name], [name.slice(0, breakIndex).trimEnd(), name.slice(breakIndex)]];
}
