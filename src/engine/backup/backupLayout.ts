import * as v from 'valibot';

import { imagePathSchema } from '@/types/primitives';

import { BackupError } from './backupFault';
import type { ZipEntry } from './zipDirectory';
import { assertReadable } from './zipReader';

export const DOCUMENT_ENTRY_NAME = 'evenfall.json';
export const MAX_ENTRY_COUNT = 10_000;
export const MAX_ENTRY_BYTES = 25_000_000;
/** Deflate adds a few bytes to each block of data that does not compress. */
const MAX_COMPRESSED_BYTES = MAX_ENTRY_BYTES * 1.01;

/** Directories, and the files that Finder and Windows Explorer add to a directory. */
const IGNORED_NAME_PATTERN =
  /\/$|(^|\/)(__MACOSX\/.*|\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;
const ESCAPING_NAME_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

interface BackupLayout {
  documentEntry: ZipEntry;
  /** By private-directory path. */
  imageEntries: Map<string, ZipEntry>;
}

function isDocumentEntry({ name }: ZipEntry): boolean {
  return name.split('/').at(-1) === DOCUMENT_ENTRY_NAME;
}

function assertWithinSizeLimit({ name, size, compressedSize }: ZipEntry): void {
  if (size > MAX_ENTRY_BYTES || compressedSize > MAX_COMPRESSED_BYTES) {
    throw new BackupError('entryTooLarge', `entry "${name}" exceeds ${MAX_ENTRY_BYTES} bytes`);
  }
}

function rejectEntry({ name }: ZipEntry): never {
  throw new BackupError('unexpectedEntry', `entry "${name}" is outside the backup layout`);
}

/**
 * Throws a `BackupError` unless `zipEntries` form a backup. A backup that was extracted and zipped
 * again qualifies: it may have a root directory, backslashes and file manager metadata.
 */
export function resolveBackupLayout(zipEntries: readonly ZipEntry[]): BackupLayout {
  const allEntries = zipEntries.map((entry) => ({
    ...entry,
    name: entry.name.replace(/\\/g, '/'),
  }));
  const entries = allEntries.filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  const documentEntry = entries.find(isDocumentEntry);
  if (!documentEntry) throw new BackupError('notBackup', `no entry is ${DOCUMENT_ENTRY_NAME}`);
  allEntries.filter(({ name }) => ESCAPING_NAME_PATTERN.test(name)).forEach(rejectEntry);

  const rootPrefix = documentEntry.name.slice(0, -DOCUMENT_ENTRY_NAME.length);
  const imageEntries = new Map<string, ZipEntry>();
  for (const entry of entries.filter((candidate) => candidate !== documentEntry)) {
    const path = entry.name.slice(rootPrefix.length);
    const isImage = entry.name.startsWith(rootPrefix) && v.is(imagePathSchema, path);
    if (!isImage || imageEntries.has(path)) rejectEntry(entry);
    imageEntries.set(path, entry);
  }
  entries.forEach(assertWithinSizeLimit);
  entries.forEach(assertReadable);
  return { documentEntry, imageEntries };
}
