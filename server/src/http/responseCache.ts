import { PreparedBody } from './preparedBody.js';

export const CACHE_TTL_MS = 1000;

interface CacheEntry<Content> {
  body: Promise<PreparedBody<Content>>;
  createdAt: number;
}

/** For responses that are the same for everyone. */
export class ResponseCache<Content> {
  /** Oldest first. */
  private readonly entries = new Map<string, CacheEntry<Content>>();

  /** All requests for `key` within a second share one call of `loadContent`, even a failed one. */
  getBody(key: string, loadContent: () => Promise<Content>): Promise<PreparedBody<Content>> {
    const now = Date.now();
    this.deleteExpiredEntries(now);
    const entry = this.entries.get(key);
    if (entry) return entry.body;
    const body = loadContent().then((content) => PreparedBody.fromJson(content));
    this.entries.set(key, { body, createdAt: now });
    return body;
  }

  private deleteExpiredEntries(now: number): void {
    for (const [key, { createdAt }] of this.entries) {
      // The absolute value also expires an entry when the system clock is set back.
      if (Math.abs(now - createdAt) < CACHE_TTL_MS) return;
      this.entries.delete(key);
    }
  }
}
