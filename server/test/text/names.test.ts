import { expect, test } from 'vitest';
import { createSlug, foldName, stripDepartmentPrefix } from '../../src/text/names.js';

test.each([
  ['letter case', 'ST. PöLTEN', 'St. Pölten'],
  ['padding', '  Retz\t', 'Retz'],
  ['ß and ss', 'Gross-Siegharts', 'Groß-Siegharts'],
  ['capital ẞ', 'GROẞRAMING', 'Großraming'],
  ['ü and ue', 'Gmuend', 'Gmünd'],
  ['ü and u', 'Gmund', 'Gmünd'],
  ['decomposed umlauts', 'Gmünd'.normalize('NFD'), 'Gmünd'],
  ['Sankt and St.', 'Sankt Valentin', 'St.Valentin'],
  ['hyphens and spaces', 'Deutsch Wagram', 'Deutsch-Wagram'],
  ['other accents', 'České Velenice', 'Ceske Velenice'],
])('foldName ignores %s', (_difference, variant, name) => {
  expect(foldName(variant)).toBe(foldName(name));
});

test('foldName distinguishes different names', () => {
  expect(foldName('Baden')).not.toBe(foldName('Gaaden'));
});

test('foldName of punctuation alone is empty', () => {
  expect(foldName('%_\0')).toBe('');
});

test.each(['FF Retz', 'ff  Retz', 'FW Retz', 'Feuerwehr Retz', ' Freiwillige Feuerwehr Retz'])(
  'stripDepartmentPrefix removes the prefix of "%s"',
  (name) => {
    expect(stripDepartmentPrefix(name)).toBe('Retz');
  },
);

test('stripDepartmentPrefix retains a prefix that no name follows', () => {
  expect(stripDepartmentPrefix('FF ')).toBe('FF');
});

test('createSlug gives lower-case ASCII words joined by hyphens', () => {
  expect(createSlug('Sankt Ägyd/Groß-Höhe (2. Zug)')).toBe('st-aegyd-gross-hoehe-2-zug');
});
