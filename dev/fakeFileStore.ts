import type { FileStore } from '@/services/fileStore';

export interface FakeFileStore extends FileStore {
  /** By relative path. */
  privateFiles: Map<string, Uint8Array>;
  /** By URI. */
  cacheFiles: Map<string, Uint8Array>;
  /** What `pickFile` resolves to. */
  pickedUri: string | null;
  /** Adds a file to the cache, as a picker or printer does, and returns its URI. */
  addCacheFile(fileName: string, bytes: Uint8Array): string;
}

export function createFakeFileStore(): FakeFileStore {
  const privateFiles = new Map<string, Uint8Array>();
  const cacheFiles = new Map<string, Uint8Array>();

  function readCacheFile(uri: string): Uint8Array {
    const bytes = cacheFiles.get(uri);
    if (!bytes) throw new Error(`uri "${uri}" does not exist`);
    return bytes;
  }

  function addCacheFile(fileName: string, bytes: Uint8Array): string {
    const uri = `file:///cache/${fileName}`;
    cacheFiles.set(uri, bytes);
    return uri;
  }

  const fake: FakeFileStore = {
    privateFiles,
    cacheFiles,
    pickedUri: null,
    addCacheFile,
    getPrivateUri: (path) => `file:///private/${path}`,
    listPrivateFiles: async () => [...privateFiles.keys()],
    readPrivateFile: async (path) => privateFiles.get(path) ?? null,
    async writePrivateFile(path, bytes) {
      privateFiles.set(path, bytes);
    },
    async moveToPrivate(sourceUri, path) {
      privateFiles.set(path, readCacheFile(sourceUri));
      cacheFiles.delete(sourceUri);
    },
    async deletePrivateFile(path) {
      privateFiles.delete(path);
    },
    async createExportFile(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        uri: addCacheFile(fileName, new Uint8Array()),
        async write(bytes) {
          chunks.push(bytes.slice());
        },
        async close() {
          const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
          let offset = 0;
          for (const chunk of chunks) {
            bytes.set(chunk, offset);
            offset += chunk.length;
          }
          addCacheFile(fileName, bytes);
        },
      };
    },
    async moveToExports(sourceUri, fileName) {
      const bytes = readCacheFile(sourceUri);
      cacheFiles.delete(sourceUri);
      return addCacheFile(fileName, bytes);
    },
    pickFile: async () => fake.pickedUri,
    async openFile(uri) {
      const bytes = readCacheFile(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
    },
    async deleteCacheFile(uri) {
      cacheFiles.delete(uri);
    },
    clearCache: async () => cacheFiles.clear(),
  };
  return fake;
}
