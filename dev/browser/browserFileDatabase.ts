const DATABASE_NAME = 'evenfall';
const STORE_NAME = 'privateFiles';

interface StoredFile {
  path: string;
  bytes: Uint8Array;
}

interface FileDatabase {
  readFiles(): Promise<StoredFile[]>;
  writeFile(file: StoredFile): Promise<unknown>;
  deleteFile(path: string): Promise<unknown>;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Keeps the preview's private files in IndexedDB, so that they survive a reload. */
export function openFileDatabase(): FileDatabase {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  const database = waitForRequest(openRequest);

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }

  return {
    readFiles: () => runRequest((store) => store.getAll()),
    writeFile: (file) => runRequest((store) => store.put(file)),
    deleteFile: (path) => runRequest((store) => store.delete(path)),
  };
}
