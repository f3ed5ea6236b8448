import path from 'node:path';
import { openSync } from 'fontkit';
import { FONT_FAMILY } from '../../src/theme/typography';
import { TRANSLATIONS } from './texts';

const ALL_TRANSLATIONS = Object.values(TRANSLATIONS).flat();

const listKeys = (language) => TRANSLATIONS[language].map(({ key }) => key).sort();

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    TRANSLATIONS[language].map(({ key, text }) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test('both languages have the same keys', () => {
  expect(listKeys('en')).toEqual(listKeys('de'));
});

test('both languages have the same placeholders', () => {
  expect(getPlaceholdersByKey('en')).toEqual(getPlaceholdersByKey('de'));
});

test('no translation is empty', () => {
  expect(ALL_TRANSLATIONS.filter(({ text }) => text.trim() === '')).toEqual([]);
});

test('every plural has both forms', () => {
  const listBaseKeys = (suffix) =>
    listKeys('de')
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));

  expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
});

test.each(Object.values(FONT_FAMILY))('%s has every character of the translations', (fontName) => {
  const font = openSync(path.join(__dirname, `../../assets/fonts/${fontName}.ttf`));
  const characters = new Set(ALL_TRANSLATIONS.flatMap(({ text }) => [...text]));
  // The line break and the soft hyphen control the layout and need no glyph.
  characters.delete('\n');
  characters.delete('\u00ad');

  const missingCharacters = [...characters].filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );

  expect(missingCharacters).toEqual([]);
});
