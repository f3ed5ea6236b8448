import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import createEtag from 'etag';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_BYTES = 1024;

const compressWithGzip = promisify(gzip);

/** A body that is serialized, hashed and compressed at most once, however often it is sent. */
export class PreparedBody<Content> {
  /** Lets the compiler check a prepared body against a route's response schema. */
  declare private readonly content: Content;
  private readonly bytes: Buffer;
  private readonly etag: string;
  private compressedBytes?: Promise<Buffer>;

  private constructor(
    text: string,
    private readonly contentType: string,
  ) {
    this.bytes = Buffer.from(text);
    // Weak, because both encodings share it.
    this.etag = createEtag(this.bytes, { weak: true });
  }

  static fromJson<Content>(content: Content): PreparedBody<Content> {
    return new PreparedBody(JSON.stringify(content), 'application/json; charset=utf-8');
  }

  static fromHtml(html: string): PreparedBody<string> {
    return new PreparedBody(html, 'text/html; charset=utf-8');
  }

  async send(
    request: Request,
    response: Response,
    routeHeaders: OutgoingHttpHeaders = {},
  ): Promise<void> {
    // Node writes headers fastest when `writeHead` receives all of them.
    const headers: OutgoingHttpHeaders = {
      ETag: this.etag,
      Vary: 'Accept-Encoding',
      ...routeHeaders,
    };
    if (response.statusCode === 200 && this.isCachedByClient(request)) {
      response.writeHead(304, headers).end();
      return;
    }
    let bytes = this.bytes;
    if (bytes.length >= MIN_COMPRESSED_BYTES && request.acceptsEncodings('gzip')) {
      bytes = await (this.compressedBytes ??= compressWithGzip(bytes));
      headers['Content-Encoding'] = 'gzip';
    }
    headers['Content-Type'] = this.contentType;
    headers['Content-Length'] = bytes.length;
    response.writeHead(response.statusCode, headers).end(bytes);
  }

  private isCachedByClient(request: Request): boolean {
    const cachedEtags = request.headers['if-none-match'];
    // `fetch` adds `Cache-Control: no-cache` to a conditional request, which disables `fresh`.
    return cachedEtags !== undefined && (cachedEtags === this.etag || request.fresh);
  }
}
