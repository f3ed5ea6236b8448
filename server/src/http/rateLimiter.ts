import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ProblemError } from './problem.js';

/** Each limiter counts separately, per client address and in this process's memory. */
export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // These checks print client addresses, and any client can trigger them with a header.
    validate: false,
    handler: (_request, _response, next) => {
      next(new ProblemError(429, `The limit of ${limitPerMinute} requests a minute is exceeded.`));
    },
  });
}
