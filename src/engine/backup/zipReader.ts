import { inflateSync } from 'fflate';

import { BackupError } from './backupFault';
import { readCompressedData, type ByteSource, type ZipEntry } from './zipDirectory';
import { computeCrc, DEFLATE_METHOD } from './zipWriter';

const STORED_METHOD = 0;

export function assertReadable({ name, isEncrypted, method }: ZipEntry): void {
  if (isEncrypted) throw new BackupError('encrypted', `entry "${name}" needs a password`);
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new BackupError('unsupportedCompression', `entry "${name}" uses method ${method}`);
  }
}

/** Returns null when `data` is malformed. The output never exceeds `size` bytes. */
function inflateData(data: Uint8Array, size: number): Uint8Array | null {
  try {
    return inflateSync(data, { out: new Uint8Array(size) });
  } catch {
    return null;
  }
}

/** Resolves to null when the entry is damaged. Rejects only when `source` does. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array | null> {
  const data = await readCompressedData(source, entry).catch((error: unknown) => {
    if (error instanceof BackupError) return null;
    throw error;
  });
  const bytes = data && entry.method === DEFLATE_METHOD ? inflateData(data, entry.size) : data;
  return bytes?.length === entry.size && computeCrc(bytes) === entry.crc ? bytes : null;
}
