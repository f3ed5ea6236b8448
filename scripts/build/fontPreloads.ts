import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { listFiles } from '../common/listFiles';

/** The first render waits for the fonts, whose hashed file names are known only after the export. */
export function addFontPreloads(webDirectory: string): void {
  const links = listFiles(webDirectory, ['.ttf']).map((fontPath) => {
    const url = `/${path.relative(webDirectory, fontPath)}`;
    return `<link rel="preload" href="${url}" as="font" type="font/ttf" crossorigin />`;
  });
  const pagePath = path.join(webDirectory, 'index.html');
  const page = readFileSync(pagePath, 'utf8');
  writeFileSync(pagePath, page.replace('</head>', `${links.join('\n')}\n</head>`));
}
