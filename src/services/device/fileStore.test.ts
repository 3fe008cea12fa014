import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from './fileStore';

jest.mock('expo-document-picker');

// jest-expo backs expo-file-system with that package's own in-memory file system.
const BYTES = Uint8Array.of(1, 2, 3, 4);
const PRIVATE_URI = expect.stringMatching(/^file:\/\/\/mock\/document\/private\/?$/);

let excludeFromBackup;
let files;

function addCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file.uri;
}

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  excludeFromBackup = jest.fn();
  files = createDeviceFileStore(excludeFromBackup);
});

afterEach(() => jest.restoreAllMocks());

describe('backup exclusion', () => {
  it('excludes the private directory at launch', () => {
    expect(excludeFromBackup.mock.calls).toEqual([[PRIVATE_URI]]);
  });

  it.each([
    ['writePrivateFile', () => files.writePrivateFile('recovery.json', BYTES)],
    ['moveToPrivate', () => files.moveToPrivate(addCacheFile('a.jpg'), 'images/a.jpg')],
  ])('excludes it again after %s', async (_methodName, saveFile) => {
    await saveFile();

    expect(excludeFromBackup.mock.calls).toEqual([[PRIVATE_URI], [PRIVATE_URI]]);
  });
});

describe('private files', () => {
  it('resolves a path against the document directory', () => {
    expect(files.getPrivateUri('images/a.jpg')).toBe('file:///mock/document/private/images/a.jpg');
  });

  it('keeps files across launches', async () => {
    await files.writePrivateFile('images/a.jpg', BYTES);

    const relaunchedFiles = createDeviceFileStore(excludeFromBackup);

    expect(await relaunchedFiles.readPrivateFile('images/a.jpg')).toEqual(BYTES);
  });

  it('lists relative paths at any depth', async () => {
    await files.writePrivateFile('images/a.jpg', BYTES);
    await files.writePrivateFile('recovery.json', BYTES);

    expect((await files.listPrivateFiles()).sort()).toEqual(['images/a.jpg', 'recovery.json']);
  });

  it('replaces a longer file completely', async () => {
    await files.writePrivateFile('recovery.json', BYTES);

    await files.writePrivateFile('recovery.json', Uint8Array.of(9));

    expect(await files.readPrivateFile('recovery.json')).toEqual(Uint8Array.of(9));
  });

  it('keeps only the previous file when a write fails', async () => {
    await files.writePrivateFile('recovery.json', BYTES);
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));

    await expect(files.writePrivateFile('recovery.json', Uint8Array.of(9))).rejects.toThrow();

    expect(await files.listPrivateFiles()).toEqual(['recovery.json']);
    expect(await files.readPrivateFile('recovery.json')).toEqual(BYTES);
  });

  it('reads a missing file as null', async () => {
    expect(await files.readPrivateFile('images/missing.jpg')).toBeNull();
  });

  it('leaves no cache copy after moveToPrivate', async () => {
    const uri = addCacheFile('a.jpg');

    await files.moveToPrivate(uri, 'images/a.jpg');

    expect(new File(uri).exists).toBe(false);
  });

  it('deletes a file idempotently', async () => {
    await files.writePrivateFile('images/a.jpg', BYTES);

    await files.deletePrivateFile('images/a.jpg');
    await files.deletePrivateFile('images/a.jpg');

    expect(await files.listPrivateFiles()).toEqual([]);
  });
});

describe('cache files', () => {
  it('replaces an export with the appended chunks', async () => {
    addCacheFile('exports/log.csv');

    const writer = await files.createExportFile('log.csv');
    await writer.write(Uint8Array.of(7));
    await writer.write(Uint8Array.of(8));
    await writer.close();

    expect(await new File(writer.uri).bytes()).toEqual(Uint8Array.of(7, 8));
  });

  it('renames a printed file for sharing', async () => {
    const uri = await files.moveToExports(addCacheFile('Print/1.pdf'), 'summary.pdf');

    expect(uri).toBe('file:///mock/cache/exports/summary.pdf');
    expect(await new File(uri).bytes()).toEqual(BYTES);
  });

  it('reads a byte range', async () => {
    const reader = await files.openFile(addCacheFile('backup.zip'));

    expect([reader.size, await reader.read(1, 2)]).toEqual([4, Uint8Array.of(2, 3)]);
  });

  it('deletes a file idempotently', async () => {
    const uri = addCacheFile('a.jpg');

    await files.deleteCacheFile(uri);
    await files.deleteCacheFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it('clears everything except the bundled fonts', async () => {
    ['exports/log.csv', 'ImagePicker/a.jpg', 'b.jpg', 'ExponentAsset-1.ttf'].forEach(addCacheFile);

    await files.clearCache();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-1.ttf']);
  });

  it('clears the remaining entries when one cannot be deleted', async () => {
    ['Busy/a', 'exports/log.csv'].forEach(addCacheFile);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('EBUSY');
    });

    await expect(files.clearCache()).rejects.toThrow('EBUSY');

    expect(Paths.cache.list()).toHaveLength(1);
  });
});

describe('pickFile', () => {
  it('resolves to the URI of the cached copy', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.zip' }] });

    expect(await files.pickFile()).toBe('file:///a.zip');
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});
