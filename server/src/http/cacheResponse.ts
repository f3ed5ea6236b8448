import { PreparedBody } from './preparedBody.js';

const CACHE_TTL_MS = 1000;

/** All requests within one second share a single call of `loadContent`, whatever its outcome. */
export function cacheResponse<Content>(
  loadContent: () => Promise<Content>,
): () => Promise<PreparedBody<Content>> {
  let entry: { body: Promise<PreparedBody<Content>>; createdAt: number } | undefined;
  return () => {
    const now = Date.now();
    // The absolute value also expires the entry when the system clock is set back.
    if (!entry || Math.abs(now - entry.createdAt) >= CACHE_TTL_MS) {
      const body = loadContent().then((content) => PreparedBody.fromJson(content));
      entry = { body, createdAt: now };
    }
    return entry.body;
  };
}
