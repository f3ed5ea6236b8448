import path from 'node:path';
import { generateSW } from 'workbox-build';
import openApiDocument from '../../server/openapi.json' with { type: 'json' };

const API_SEGMENTS = new Set(
  Object.keys(openApiDocument.paths).map((route) => route.split('/')[1]),
);
const API_URL_PATTERN = new RegExp(`^/(${[...API_SEGMENTS].join('|')})([/?]|$)`);
/** A dot in the path, as in /openapi.json and /.well-known/. */
const FILE_URL_PATTERN = /^[^?]*\./;

/** The worker answers every page URL from the precached shell and never caches the API. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,svg,png,webmanifest}'],
    // Only link previews and the installation use these.
    globIgnores: ['link-preview.png', 'icons/*-512.png'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_URL_PATTERN, FILE_URL_PATTERN],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns about a file that it leaves out, which would break the offline start.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
