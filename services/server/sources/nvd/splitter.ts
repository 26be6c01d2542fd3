import { UpstreamError } from '../../net/upstream-error';
import { MB } from '../shared/download';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

/** The most that is held at once: one record, or all the text around the records. */
const MAX_HELD_BYTES = 16 * MB;

/**
 * Cuts `{…, "list": [{…}, {…}]}` into the text of each inner object as the bytes arrive. Handing
 * each to `JSON.parse` is several times faster than a streaming parser, in as little memory.
 */
export class RecordSplitter {
  /** The text around the records, with `0` in place of each: valid JSON once the file is whole. */
  envelope = '';
  private depth = 0;
  private inString = false;
  /** 1 when the last chunk ended on a backslash. */
  private skip = 0;
  private held: Buffer[] = [];
  private heldBytes = 0;

  /** The records that end in this chunk. */
  push(chunk: Buffer): string[] {
    const records: string[] = [];
    const { length } = chunk;
    let { depth, inString } = this;
    let start = 0;
    let at = this.skip;
    while (at < length) {
      if (inString) {
        while (at < length) {
          const byte = chunk[at++];
          if (byte === BACKSLASH) at++;
          else if (byte === QUOTE) {
            inString = false;
            break;
          }
        }
        continue;
      }
      const byte = chunk[at++];
      if (byte === QUOTE) inString = true;
      else if (byte === OPEN_OBJECT && ++depth === 2) {
        this.envelope += `${this.take(chunk, start, at - 1)}0`;
        start = at - 1;
      } else if (byte === CLOSE_OBJECT && --depth === 1) {
        records.push(this.take(chunk, start, at));
        start = at;
      }
    }
    this.depth = depth;
    this.inString = inString;
    this.skip = at - length;
    this.held.push(chunk.subarray(start));
    this.heldBytes += length - start;
    if (Math.max(this.heldBytes, this.envelope.length) > MAX_HELD_BYTES) {
      throw new UpstreamError('bad-response', `A record is over ${MAX_HELD_BYTES / MB} MB`);
    }
    return records;
  }

  /** The whole envelope, after the last chunk. */
  end(): string {
    return (this.envelope + this.take(Buffer.alloc(0), 0, 0)).trim();
  }

  private take(chunk: Buffer, start: number, end: number): string {
    if (this.held.length === 0) return chunk.toString('utf8', start, end);
    const text = Buffer.concat([...this.held, chunk.subarray(start, end)]).toString();
    this.held = [];
    this.heldBytes = 0;
    return text;
  }
}
