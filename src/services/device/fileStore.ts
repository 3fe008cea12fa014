import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileReader, FileStore, FileWriter } from '../fileStore';

const PRIVATE_DIRECTORY_NAME = 'private';
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-asset caches the app's fonts under this prefix, and reads them during launch. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

/** Most of expo-file-system is synchronous, so a loop over it would block rendering and touches. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((child) =>
      child instanceof Directory
        ? listFilePaths(child).map((path) => `${child.name}/${path}`)
        : child.name,
    );
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

async function moveFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function createFileWriter(file: File): FileWriter {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    uri: file.uri,
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

function createFileReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      await yieldToEventLoop();
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function clearCache(): Promise<void> {
  await yieldToEventLoop();
  const entries = Paths.cache.list().filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX));
  // Each deletion is its own promise, so that one failure does not skip the remaining entries.
  await Promise.all(entries.map(async (entry) => entry.delete()));
}

/** File operations can reset the iOS exclusion flag, so each save calls `excludeFromBackup`. */
export function createDeviceFileStore(excludeFromBackup: (uri: string) => void): FileStore {
  const privateDirectory = new Directory(Paths.document, PRIVATE_DIRECTORY_NAME);
  privateDirectory.create({ idempotent: true });
  excludeFromBackup(privateDirectory.uri);

  const getPrivateFile = (path: string): File => new File(privateDirectory, path);
  const getExportFile = (name: string): File => new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);

  async function moveToPrivate(sourceUri: string, path: string): Promise<void> {
    await moveFile(new File(sourceUri), getPrivateFile(path));
    excludeFromBackup(privateDirectory.uri);
  }

  return {
    getPrivateUri: (path) => getPrivateFile(path).uri,
    async listPrivateFiles() {
      await yieldToEventLoop();
      return listFilePaths(privateDirectory);
    },
    async readPrivateFile(path) {
      const file = getPrivateFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writePrivateFile(path, bytes) {
      const temporaryFile = getPrivateFile(`${path}.tmp`);
      try {
        const writer = createFileWriter(temporaryFile);
        await writer.write(bytes).finally(writer.close);
        await moveToPrivate(temporaryFile.uri, path);
      } finally {
        deleteFile(temporaryFile);
      }
    },
    moveToPrivate,
    deletePrivateFile: async (path) => deleteFile(getPrivateFile(path)),

    createExportFile: async (fileName) => createFileWriter(getExportFile(fileName)),
    async moveToExports(sourceUri, fileName) {
      const destination = getExportFile(fileName);
      await moveFile(new File(sourceUri), destination);
      return destination.uri;
    },
    async pickFile() {
      // File providers report a ZIP under several MIME types, so a filter would hide valid backups.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return assets?.[0]?.uri ?? null;
    },
    openFile: async (uri) => createFileReader(new File(uri)),
    deleteCacheFile: async (uri) => deleteFile(new File(uri)),
    clearCache,
  };
}
