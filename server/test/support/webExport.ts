import { brotliCompressSync, gzipSync } from 'node:zlib';
import { writeTemporaryFiles } from './temporaryFiles.js';

export const BUNDLE_PATH = '/_expo/static/js/web/index-0123abcd.js';
export const BUNDLE_SOURCE = 'console.log("bundle");';

/** Writes a minimal Expo web export and returns its directory. */
export function writeWebExport() {
  return writeTemporaryFiles({
    'index.html':
      '<html><head><title>Exported</title></head><body><div id="root"></div></body></html>',
    'manifest.json': '{}',
    'service-worker.js': '// service worker',
    'assets/font.0123abcd.ttf': 'font',
    [BUNDLE_PATH]: BUNDLE_SOURCE,
    [`${BUNDLE_PATH}.br`]: brotliCompressSync(BUNDLE_SOURCE),
    [`${BUNDLE_PATH}.gz`]: gzipSync(BUNDLE_SOURCE),
  });
}
