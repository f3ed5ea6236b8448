import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts a content hash into the name of every file in these directories. */
const HASHED_PATH_PATTERN = /^\/(_expo\/static|assets)\//;

/** Serves a file's `.br` or `.gz` sibling where one exists and the client accepts it. */
export function createStaticFileHandler(webDirectory: string): RequestHandler {
  return expressStaticGzip(webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders: (response) => {
        const isHashed = HASHED_PATH_PATTERN.test(response.req.url ?? '');
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
}
