import { createFakeFileStore, type FakeFileStore } from '../fakeFileStore';
import { openFileDatabase } from './browserFileDatabase';

function openFileInput(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Mirrors the private files in IndexedDB. `getPrivateUri` finds them after `listPrivateFiles`. */
function persistPrivateFiles(files: FakeFileStore): void {
  const { listPrivateFiles, readPrivateFile, moveToPrivate, privateFiles } = files;
  const database = openFileDatabase();
  const loading = database
    .readFiles()
    .then((storedFiles) => storedFiles.forEach(({ path, bytes }) => privateFiles.set(path, bytes)));

  files.listPrivateFiles = () => loading.then(listPrivateFiles);
  files.readPrivateFile = (path) => loading.then(() => readPrivateFile(path));
  files.writePrivateFile = async (path, bytes) => {
    await database.writeFile({ path, bytes });
    privateFiles.set(path, bytes);
  };
  files.moveToPrivate = async (sourceUri, path) => {
    const bytes = files.cacheFiles.get(sourceUri);
    if (bytes) await database.writeFile({ path, bytes });
    await moveToPrivate(sourceUri, path);
  };
  files.deletePrivateFile = async (path) => {
    await database.deleteFile(path);
    privateFiles.delete(path);
  };
}

export function createBrowserFileStore({ isPersistent }: { isPersistent: boolean }): FakeFileStore {
  const files = createFakeFileStore();
  const objectUrls = new WeakMap<Uint8Array, string>();
  const getFileUri = files.getPrivateUri;
  files.getPrivateUri = (path) => {
    const bytes = files.privateFiles.get(path);
    if (!bytes) return 'data:,' + getFileUri(path);
    const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    objectUrls.set(bytes, url);
    return url;
  };
  files.pickFile = async () => {
    const file = await openFileInput();
    return (
      file && files.addCacheFile(`picked/${file.name}`, new Uint8Array(await file.arrayBuffer()))
    );
  };
  if (isPersistent) persistPrivateFiles(files);
  return files;
}
