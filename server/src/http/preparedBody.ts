import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import createEtag from 'etag';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_BYTES = 1024;
/** Each chunk of output costs a round trip to the thread pool. */
const CHUNK_SIZE = 128 * 1024;
/** At this quality, Brotli is as fast as gzip and its output about a fifth smaller. */
const BROTLI_PARAMETERS = { [constants.BROTLI_PARAM_QUALITY]: 4 };

/** In order of preference. */
const ENCODINGS = ['br', 'gzip'] as const;
type Encoding = (typeof ENCODINGS)[number];

const COMPRESSORS: Record<Encoding, (bytes: Buffer) => Promise<Buffer>> = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { chunkSize: CHUNK_SIZE, params: BROTLI_PARAMETERS }),
  gzip: (bytes) => promisify(gzip)(bytes, { chunkSize: CHUNK_SIZE }),
};

/** A body that is serialized, hashed and compressed at most once, however often it is sent. */
export class PreparedBody<Content> {
  /** Lets the compiler check a prepared body against a route's response schema. */
  declare private readonly content: Content;
  private readonly bytes: Buffer;
  private readonly etag: string;
  private readonly compressedBytes: Partial<Record<Encoding, Promise<Buffer>>> = {};

  private constructor(
    text: string,
    private readonly contentType: string,
  ) {
    this.bytes = Buffer.from(text);
    // Weak, because all encodings share it.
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
    const acceptedEncodings = request.acceptsEncodings();
    const encoding = ENCODINGS.find((name) => acceptedEncodings.includes(name));
    if (encoding && bytes.length >= MIN_COMPRESSED_BYTES) {
      bytes = await (this.compressedBytes[encoding] ??= COMPRESSORS[encoding](bytes));
      headers['Content-Encoding'] = encoding;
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
