import { createFakeFileStore, type FakeFileStore } from '../fakeFileStore';

export function createBrowserFileStore(_options: { isPersistent: boolean }): FakeFileStore {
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
  return files;
}
