import { strFromU8 } from 'fflate';

import { BackupError } from './backupFault';

// fflate reads an archive either whole or without its central directory. Neither can validate a
// large backup in bounded memory. Field offsets follow section 4.3 of the ZIP specification.

export interface ByteSource {
  size: number;
  /** Resolves to fewer than `length` bytes at the end of the source. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
/** In the order of the ZIP64 extra field, which holds only the marked values. */
const ZIP64_VALUE_KEYS = ['size', 'compressedSize', 'headerOffset'] as const;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_BYTES_PER_DIRECTORY_ENTRY = 1024;

class ByteView {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readUint(offset: number, byteCount: 2 | 4 | 8): number {
    if (offset + byteCount > this.bytes.length) {
      throw new BackupError('damagedArchive', `offset ${offset} is outside its record`);
    }
    if (byteCount === 2) return this.view.getUint16(offset, true);
    const lowBits = this.view.getUint32(offset, true);
    return byteCount === 4 ? lowBits : lowBits + this.view.getUint32(offset + 4, true) * 2 ** 32;
  }
}

async function readView(source: ByteSource, offset: number, length: number): Promise<ByteView> {
  if (offset + length > source.size) {
    throw new BackupError('damagedArchive', `${length} bytes at ${offset} exceed ${source.size}`);
  }
  return new ByteView(await source.read(offset, length));
}

/** Returns -1 when `tail` holds no end record. */
function findEndRecord(tail: ByteView): number {
  let offset = tail.bytes.length - END_RECORD.size;
  while (offset >= 0 && tail.readUint(offset, 4) !== END_RECORD.signature) offset -= 1;
  return Math.max(offset, -1);
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const maxTailSize = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES;
  const tailSize = Math.min(source.size, maxTailSize);
  const tail = await readView(source, source.size - tailSize, tailSize);
  const endOffset = findEndRecord(tail);
  if (endOffset === -1) throw new BackupError('damagedArchive', 'the end record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.readUint(locatorOffset, 4) === ZIP64_LOCATOR.signature) {
    const record = await readView(
      source,
      tail.readUint(locatorOffset + 8, 8),
      ZIP64_END_RECORD_SIZE,
    );
    return {
      entryCount: record.readUint(32, 8),
      size: record.readUint(40, 8),
      offset: record.readUint(48, 8),
    };
  }
  return {
    entryCount: tail.readUint(endOffset + 10, 2),
    size: tail.readUint(endOffset + 12, 4),
    offset: tail.readUint(endOffset + 16, 4),
  };
}

/** The offset of the first value. Each extra field starts with a 2-byte id and a 2-byte size. */
function findZip64Values(extraFields: ByteView): number {
  let offset = 0;
  while (extraFields.readUint(offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.readUint(offset + 2, 2);
  }
  return offset + 4;
}

function applyZip64Field(entry: ZipEntry, extraFields: ByteView): void {
  const markedKeys = ZIP64_VALUE_KEYS.filter((key) => entry[key] === ZIP64_MARKER);
  if (markedKeys.length === 0) return;
  const valuesOffset = findZip64Values(extraFields);
  for (const [index, key] of markedKeys.entries()) {
    entry[key] = extraFields.readUint(valuesOffset + index * 8, 8);
  }
}

function parseEntries(directory: ByteView, entryCount: number): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (directory.readUint(offset, 4) !== DIRECTORY_HEADER.signature) {
      throw new BackupError('damagedArchive', `entry ${entries.length} has no header`);
    }
    const nameStart = offset + DIRECTORY_HEADER.size;
    const extraStart = nameStart + directory.readUint(offset + 28, 2);
    const commentStart = extraStart + directory.readUint(offset + 30, 2);
    const entry = {
      // Latin-1 decodes any bytes, and every name of the backup layout is ASCII.
      name: strFromU8(directory.bytes.subarray(nameStart, extraStart), true),
      isEncrypted: (directory.readUint(offset + 8, 2) & 1) === 1,
      method: directory.readUint(offset + 10, 2),
      crc: directory.readUint(offset + 16, 4),
      compressedSize: directory.readUint(offset + 20, 4),
      size: directory.readUint(offset + 24, 4),
      headerOffset: directory.readUint(offset + 42, 4),
    };
    applyZip64Field(entry, new ByteView(directory.bytes.subarray(extraStart, commentStart)));
    entries.push(entry);
    offset = commentStart + directory.readUint(offset + 32, 2);
  }
  return entries;
}

/** Lists the entries without reading their data. Rejects with a `BackupError` for a bad archive. */
export async function readZipDirectory(
  source: ByteSource,
  maxEntryCount: number,
): Promise<ZipEntry[]> {
  if (source.size < 4 || (await readView(source, 0, 4)).readUint(0, 4) !== LOCAL_HEADER.signature) {
    throw new BackupError('notBackup', 'the file does not start with a ZIP entry');
  }
  const { entryCount, size, offset } = await locateDirectory(source);
  if (entryCount > maxEntryCount) {
    throw new BackupError('tooManyEntries', `entryCount ${entryCount} exceeds ${maxEntryCount}`);
  }
  if (size > maxEntryCount * MAX_BYTES_PER_DIRECTORY_ENTRY) {
    throw new BackupError('damagedArchive', `the central directory claims ${size} bytes`);
  }
  return parseEntries(await readView(source, offset, size), entryCount);
}

/** Rejects with a `BackupError` when the data lies outside the archive. */
export async function readCompressedData(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.size);
  const headerSize = LOCAL_HEADER.size + header.readUint(26, 2) + header.readUint(28, 2);
  return (await readView(source, entry.headerOffset + headerSize, entry.compressedSize)).bytes;
}
