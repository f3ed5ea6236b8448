import type { ErrorRequestHandler, IRouter, RequestHandler } from 'express';
import helmet from 'helmet';

function isHttps(publicUrl: string): boolean {
  return publicUrl.startsWith('https:');
}

/** For every response. A browser that opens one as a document may load and run nothing. */
export function getBaseSecurityHeaders(publicUrl: string): Record<string, string> {
  return {
    'Content-Security-Policy': "default-src 'none';frame-ancestors 'none'",
    'X-Content-Type-Options': 'nosniff',
    ...(isHttps(publicUrl) && { 'Strict-Transport-Security': 'max-age=31536000' }),
  };
}

/** Sets the base headers for the following routes, and for the errors of the preceding ones. */
export function addBaseSecurityHeaders(router: IRouter, publicUrl: string): void {
  const headers = getBaseSecurityHeaders(publicUrl);
  router.use((_request, response, next) => {
    response.set(headers);
    next();
  });
  router.use(((error, _request, response, next) => {
    response.set(headers);
    next(error);
  }) satisfies ErrorRequestHandler);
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
