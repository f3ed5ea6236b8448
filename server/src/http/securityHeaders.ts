import type { RequestHandler } from 'express';
import helmet from 'helmet';

function isHttps(publicUrl: string): boolean {
  return publicUrl.startsWith('https:');
}

/** For every response. A browser that opens one as a document may load and run nothing. */
export function createBaseSecurityHeaders(publicUrl: string): RequestHandler {
  // One middleware, because helmet's one for each header slows down the state routes.
  const headers = new Map([
    ['Content-Security-Policy', "default-src 'none';frame-ancestors 'none'"],
    ['X-Content-Type-Options', 'nosniff'],
  ]);
  if (isHttps(publicUrl)) headers.set('Strict-Transport-Security', 'max-age=31536000');
  return (_request, response, next) => {
    response.setHeaders(headers);
    next();
  };
}

/** For the browser version, in addition to the base headers, whose policy it replaces. */
export function createPageSecurityHeaders(publicUrl: string): RequestHandler[] {
  return [
    helmet.contentSecurityPolicy({
      // The defaults allow foreign fonts and styles, and break plain HTTP by upgrading requests.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
    helmet.crossOriginResourcePolicy(),
    helmet.referrerPolicy(),
    helmet.xFrameOptions({ action: 'deny' }),
    // Over plain HTTP, browsers log a console error for an opener policy.
    ...(isHttps(publicUrl) ? [helmet.crossOriginOpenerPolicy()] : []),
  ];
}
