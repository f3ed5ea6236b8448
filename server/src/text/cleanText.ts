const MAX_TEXT_LENGTH = 300;

/** NUL, format characters such as the soft hyphen, and unpaired surrogates. */
const INVISIBLE_CHARACTERS = /[\0\p{Cf}\p{Cs}]/gu;
const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;
const TRAILING_SURROGATE = /\p{Cs}$/u;

/**
 * Converts external text to a single trimmed NFC line of bounded length that PostgreSQL accepts.
 * Returns null if no visible character remains.
 */
export function cleanText(text: string): string | null {
  const line = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH)
    .replace(TRAILING_SURROGATE, '')
    .trimEnd()
    .normalize('NFC');
  return line === '' ? null : line;
}
