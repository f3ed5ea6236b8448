import { rmSync } from 'node:fs';
import path from 'node:path';
import { exportApp } from '../common/expo';
import { WEB_DIRECTORY } from '../common/project';
import { addCompileHints } from './compileHints';
import { writeCompressedSiblings } from './compression';
import { addFontPreloads } from './fontPreloads';
import { generateServiceWorker } from './serviceWorker';

exportApp('web', WEB_DIRECTORY);
// Only over-the-air updates of phone builds use this file.
rmSync(path.join(WEB_DIRECTORY, 'metadata.json'));
addCompileHints(path.join(WEB_DIRECTORY, '_expo'));
addFontPreloads(WEB_DIRECTORY);
await generateServiceWorker(WEB_DIRECTORY);
writeCompressedSiblings(WEB_DIRECTORY);
