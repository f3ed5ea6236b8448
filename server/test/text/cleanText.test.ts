import { expect, test } from 'vitest';
import { cleanText } from '../../src/text/cleanText.js';

test.each([
  ['padding', ' \tKaminbrand\u00a0', 'Kaminbrand'],
  ['NUL', 'Kamin\0brand', 'Kaminbrand'],
  ['line breaks and control characters', 'Brand\r\n\u001bim Freien', 'Brand im Freien'],
  ['unpaired surrogates', 'Brand\ud83d', 'Brand'],
  ['direction overrides', '\u202eBrand', 'Brand'],
  ['decomposed umlauts', 'O\u0308lspur', 'Ölspur'],
])('cleanText normalizes %s', (_kind, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test('blank text is null', () => {
  expect(cleanText(' \0\n')).toBeNull();
});

test('long text is truncated without splitting a surrogate pair', () => {
  expect(cleanText(`${'a'.repeat(299)}🔥${'b'.repeat(100_000)}`)).toBe('a'.repeat(299));
});
