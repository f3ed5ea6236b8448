import { rmSync } from 'node:fs';
import path from 'node:path';
import { exportApp } from '../shared/expo';
import { WEB_DIRECTORY } from '../shared/project';
import { writeCompressedSiblings } from './compression';
import { addFontPreloads } from './fontPreloads';
import { generateServiceWorker } from './serviceWorker';

exportApp('web', WEB_DIRECTORY, { flags: process.argv.slice(2) });
// Only over-the-air updates of phone builds use this file.
rmSync(path.join(WEB_DIRECTORY, 'metadata.json'));
addFontPreloads(WEB_DIRECTORY);
await generateServiceWorker(WEB_DIRECTORY);
writeCompressedSiblings(WEB_DIRECTORY);
