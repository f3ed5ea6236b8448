import { readFileSync } from 'node:fs';
import path from 'node:path';
import { de } from '../../src/locales/de';
import germanPermissions from '../../src/locales/de/permissions.json';
import { en } from '../../src/locales/en';
import englishPermissions from '../../src/locales/en/permissions.json';

function flattenTranslations(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : flattenTranslations(value, `${keyPrefix}${name}.`),
  );
}

export const TRANSLATIONS = {
  de: flattenTranslations({ ...de, permissions: germanPermissions }),
  en: flattenTranslations({ ...en, permissions: englishPermissions }),
};

const storeListing = readFileSync(path.join(__dirname, '../../docs/store-listing.md'), 'utf8');

/** The fields under one language's heading: `### KEY (MAX_LENGTH)`, then a fenced text. */
function parseStoreTexts(heading) {
  const section = storeListing.split(/^## /m).find((part) => part.startsWith(heading));
  return [...section.matchAll(/^### (.+) \((\d+)\)\n+```text\n([^`]+)\n```/gm)].map(
    ([, key, maxLength, text]) => ({ key, maxLength: Number(maxLength), text }),
  );
}

export const STORE_TEXTS = { de: parseStoreTexts('German'), en: parseStoreTexts('English') };
