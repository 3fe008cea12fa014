import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createBackup } from '@/state/backupThunks';

import { readStoredDocument } from './createTestServices';
import { listImageFiles } from './listImageFiles';

/** A file that schema version 1 wrote. Every later release must open it unchanged. */
export function readVersion1Fixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/version1', fileName)));
}

/** A ZIP of `entries`, each a string, bytes or a JSON value. */
export function buildZip(entries) {
  const toBytes = (content) =>
    ArrayBuffer.isView(content)
      ? content
      : strToU8(typeof content === 'string' ? content : JSON.stringify(content));
  const pairs = Object.entries(entries).map(([name, content]) => [name, toBytes(content)]);
  return zipSync(Object.fromEntries(pairs), { mtime: '2027-01-01T12:00:00' });
}

export function createByteSource(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** Makes `bytes` the file that the picker returns, and returns its URI. */
export function stageBackupFile({ files }, bytes) {
  files.pickedUri = files.addCacheFile('picked.zip', bytes);
  return files.pickedUri;
}

export async function createBackupBytes({ store, services }) {
  const { value } = await store.dispatch(createBackup());
  return services.files.cacheFiles.get(value.uri);
}

/** The stored document, and each stored image as Latin-1 text by path. */
export function readStoredLog(services) {
  const readImage = (imagePath) =>
    Buffer.from(services.files.privateFiles.get(imagePath)).toString('latin1');
  return {
    document: readStoredDocument(services),
    images: Object.fromEntries(
      listImageFiles(services).map((imagePath) => [imagePath, readImage(imagePath)]),
    ),
  };
}
