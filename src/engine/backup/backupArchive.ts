import type { LogDocument } from '@/types/document';
import { MAX_DOCUMENT_BYTES } from '@/types/limits';

import { getUniqueValues } from '../collections';
import { listImagePaths, parseDocument, serializeDocument } from '../document';
import { BackupError } from './backupFault';
import {
  DOCUMENT_ENTRY_NAME,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  resolveBackupLayout,
} from './backupLayout';
import { readZipDirectory, type ByteSource } from './zipDirectory';
import { readZipEntry } from './zipReader';
import type { ZipWriter } from './zipWriter';

/** Resolves to null when the image is missing or damaged. */
type ReadImage = (path: string) => Promise<Uint8Array | null>;

export interface BackupArchive {
  document: LogDocument;
  readImage: ReadImage;
}

export interface ProgressOptions {
  /** Aborting it rejects the operation with the fault `cancelled`. */
  signal?: AbortSignal;
  onProgress?(doneCount: number, totalCount: number): void;
}

/** Awaits `processPath` for one path at a time, and reports progress after each. */
export async function processPaths(
  paths: readonly string[],
  { signal, onProgress }: ProgressOptions,
  processPath: (path: string) => Promise<void>,
): Promise<void> {
  for (const [index, path] of paths.entries()) {
    await processPath(path);
    if (signal?.aborted) throw new BackupError('cancelled', `aborted after path "${path}"`);
    onProgress?.(index + 1, paths.length);
  }
}

export function listUniqueImagePaths(document: LogDocument): string[] {
  return getUniqueValues(listImagePaths(document));
}

/** Both directions apply this check, so no backup is written that restore would refuse. */
function parseRestorableDocument(json: string): LogDocument {
  const result = parseDocument(json);
  if (!result.ok) throw new BackupError(result.fault, `${DOCUMENT_ENTRY_NAME} was rejected`);
  if (serializeDocument(result.document) === null) {
    throw new BackupError('documentTooLarge', `the document exceeds ${MAX_DOCUMENT_BYTES} bytes`);
  }
  return result.document;
}

/** Resolves to the number of images that were left out because they are missing or too large. */
export async function writeBackupArchive(
  zip: ZipWriter,
  { document, readImage }: BackupArchive,
  options: ProgressOptions = {},
): Promise<number> {
  const json = JSON.stringify(document);
  const paths = listUniqueImagePaths(parseRestorableDocument(json));
  if (paths.length + 1 > MAX_ENTRY_COUNT) {
    throw new BackupError('tooManyEntries', `${paths.length} images exceed the entry limit`);
  }
  await zip.addEntry(DOCUMENT_ENTRY_NAME, new TextEncoder().encode(json));

  let omittedCount = 0;
  await processPaths(paths, options, async (path) => {
    const bytes = await readImage(path);
    if (bytes === null || bytes.length > MAX_ENTRY_BYTES) omittedCount += 1;
    else await zip.addEntry(path, bytes);
  });
  await zip.finish();
  return omittedCount;
}

/** Validates the layout and the document. Images are verified as `readImage` reads them. */
export async function readBackupArchive(source: ByteSource): Promise<BackupArchive> {
  const zipEntries = await readZipDirectory(source, MAX_ENTRY_COUNT);
  const { documentEntry, imageEntries } = resolveBackupLayout(zipEntries);
  const bytes = await readZipEntry(source, documentEntry);
  if (bytes === null) throw new BackupError('damagedArchive', `${DOCUMENT_ENTRY_NAME} is damaged`);
  return {
    document: parseRestorableDocument(new TextDecoder().decode(bytes)),
    async readImage(path) {
      const entry = imageEntries.get(path);
      return entry ? readZipEntry(source, entry) : null;
    },
  };
}
