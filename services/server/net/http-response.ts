import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { Dispatcher } from 'undici';
import { messageOf } from '../errors';
import { failureOfStatus, UpstreamError } from './upstream-error';

/** A reply whose body must be read or discarded. Reading fails with an `UpstreamError`. */
export class HttpResponse {
  readonly status: number;
  private readonly host: string;

  constructor(
    /** The upstream address that answered, after redirects; never the mirror's. */
    readonly url: string,
    private readonly raw: Dispatcher.ResponseData,
    private readonly maxBytes: number,
    private readonly signal: AbortSignal,
  ) {
    this.status = raw.statusCode;
    this.host = new URL(url).host;
  }

  get headers(): Record<string, string | string[] | undefined> {
    return this.raw.headers;
  }

  header(name: string): string | undefined {
    const value = this.raw.headers[name.toLowerCase()];
    return Array.isArray(value) ? value.join(', ') : value;
  }

  /** This response when its status is 2xx. */
  async ok(): Promise<this> {
    if (this.status >= 200 && this.status < 300) return this;
    await this.discard();
    throw new UpstreamError(failureOfStatus(this.status), `${this.host} answered ${this.status}`);
  }

  /** The body piece by piece. `gunzip` is for a .gz file; the size limit counts unpacked bytes. */
  async *chunks({ gunzip = false } = {}): AsyncGenerator<Buffer> {
    const packed = gunzip || this.header('content-encoding') === 'gzip';
    const body: Readable = packed
      ? pipeline(this.raw.body, createGunzip({ chunkSize: 1 << 17 }), () => {})
      : this.raw.body;
    let size = 0;
    try {
      for await (const chunk of body as AsyncIterable<Buffer>) {
        size += chunk.length;
        if (size > this.maxBytes) break;
        yield chunk;
      }
    } catch (error) {
      this.signal.throwIfAborted();
      throw new UpstreamError(
        'bad-response',
        `The reply from ${this.host} was cut off or damaged: ${messageOf(error)}`,
      );
    }
    if (size > this.maxBytes) {
      const limit = Math.ceil(this.maxBytes / 2 ** 20);
      throw new UpstreamError(
        'bad-response',
        `The reply from ${this.host} is over the limit of ${limit} MB`,
      );
    }
  }

  async text(): Promise<string> {
    return new TextDecoder().decode(await buffer(this.chunks()));
  }

  async json(): Promise<unknown> {
    const text = await this.text();
    try {
      return JSON.parse(text);
    } catch {
      const problem = text.trim() ? 'is not complete JSON' : 'is empty';
      throw new UpstreamError('bad-response', `The reply from ${this.host} ${problem}`);
    }
  }

  async discard(): Promise<void> {
    await this.raw.body.dump();
  }
}
