import { deflateSync, Zip, ZipPassThrough, type ZipInputFile } from 'fflate';

export const DEFLATE_METHOD = 8;

export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** fflate exposes its CRC-32 only through an entry stream. */
export function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Passes each entry to `write` before it accepts the next, so memory holds one entry at a time. */
export function createZipWriter(
  write: (bytes: Uint8Array) => Promise<void>,
  modifiedAt: Date,
): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await write(chunk);
  }

  return {
    async addEntry(name, bytes) {
      // `Zip` retains every entry, and a `ZipDeflate` entry would keep its compressor's buffers.
      const entry: ZipInputFile = {
        filename: name,
        size: bytes.length,
        crc: computeCrc(bytes),
        compression: DEFLATE_METHOD,
        mtime: modifiedAt,
      };
      zip.add(entry);
      // Level 0 copies the bytes, since JPEG does not compress. Unlike the stored method, deflate
      // marks its own end, which streaming unzip tools need.
      entry.ondata?.(null, deflateSync(bytes, { level: 0 }), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
