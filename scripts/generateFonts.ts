// Writes the Montserrat subsets in assets/fonts.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'node_modules/@expo-google-fonts/montserrat';
const OUTPUT_DIRECTORY = 'assets/fonts';
const WEIGHTS = { Medium: '500Medium', Bold: '700Bold' };

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const GERMAN_LETTERS = 'ÄÖÜäöüßẞéÉèàç';
const NEIGHBOR_LANGUAGE_LETTERS = 'áíóúýőűčćđěřšžČŠŽ';
const PUNCTUATION = '\u00a0\u00ad–„“”‚‘’…·©°§';
const CHARACTERS = PRINTABLE_ASCII + GERMAN_LETTERS + NEIGHBOR_LANGUAGE_LETTERS + PUNCTUATION;

for (const [name, weight] of Object.entries(WEIGHTS)) {
  const font = await readFile(`${SOURCE_DIRECTORY}/${weight}/Montserrat_${weight}.ttf`);
  const subset = await subsetFont(font, CHARACTERS, {
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
  await writeFile(`${OUTPUT_DIRECTORY}/Montserrat-${name}.ttf`, subset);
}
await copyFile(`${SOURCE_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`);
