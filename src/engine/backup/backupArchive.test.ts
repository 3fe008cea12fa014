import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createHash } from 'node:crypto';

import { readBackupArchive, writeBackupArchive } from './backupArchive';
import { createZipWriter } from './zipWriter';
import { buildZip, createByteSource, readVersion1Fixture } from '../../../test/backupFiles';
import { buildDocument, buildPhoto, buildTreatment } from '../../../test/builders';
import { buildLogOfSize } from '../../../test/buildLargeLog';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';

function buildPhotoLog(photoCount) {
  const photos = Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ id: `${index}`, treatmentId: 'v' }),
  );
  return buildDocument({ treatments: [buildTreatment({ id: 'v' })], photos });
}

const DOCUMENT = buildPhotoLog(1);
const ENTRIES = { 'evenfall.json': DOCUMENT, 'images/0.jpg': 'jpeg' };

const readArchive = (bytes) => readBackupArchive(createByteSource(bytes));

async function writeArchive(document, readImage = async (path) => strToU8(path), options = {}) {
  const chunks = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk), new Date(2027, 0, 10));
  const omittedCount = await writeBackupArchive(zip, { document, readImage }, options);
  return { omittedCount, bytes: new Uint8Array(Buffer.concat(chunks)) };
}

/** Overwrites the byte at `fieldOffset` in the first central directory header. */
function patchDirectory(bytes, fieldOffset, value) {
  const patched = Buffer.from(bytes);
  patched[patched.indexOf(DIRECTORY_SIGNATURE) + fieldOffset] = value;
  return new Uint8Array(patched);
}

describe('writeBackupArchive', () => {
  it('writes a ZIP of the document and its images that another reader opens', async () => {
    const entries = unzipSync((await writeArchive(DOCUMENT)).bytes);

    expect(Object.keys(entries)).toEqual(['evenfall.json', 'images/0.jpg']);
    expect(JSON.parse(strFromU8(entries['evenfall.json']))).toEqual(DOCUMENT);
  });

  it('writes each of 1,000 images before it reads the next', async () => {
    const IMAGE_BYTES = 10_000;
    let unwrittenBytes = 0;
    let maxUnwrittenBytes = 0;
    const write = async (chunk) =>
      void (unwrittenBytes = Math.max(0, unwrittenBytes - chunk.length));
    async function readImage() {
      unwrittenBytes += IMAGE_BYTES;
      maxUnwrittenBytes = Math.max(maxUnwrittenBytes, unwrittenBytes);
      return new Uint8Array(IMAGE_BYTES);
    }

    await writeBackupArchive(createZipWriter(write, new Date()), {
      document: buildPhotoLog(1000),
      readImage,
    });

    expect(maxUnwrittenBytes).toBe(10_000);
  });

  it('reports progress after each image', async () => {
    const onProgress = jest.fn();

    await writeArchive(buildPhotoLog(2), undefined, { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  it.each([
    ['is missing', null],
    ['exceeds 25 MB', new Uint8Array(25_000_001)],
  ])('omits and counts an image that %s', async (_description, image) => {
    const { bytes, omittedCount } = await writeArchive(DOCUMENT, async () => image);

    expect([omittedCount, Object.keys(unzipSync(bytes))]).toEqual([1, ['evenfall.json']]);
  });

  it.each([
    ['an image of exactly 25 MB', DOCUMENT, new Uint8Array(25_000_000)],
    ['9,999 images', buildPhotoLog(9999), Uint8Array.of(1)],
    ['an image that contains ZIP signatures', DOCUMENT, buildZip(ENTRIES)],
  ])('writes a restorable backup of %s', async (_description, document, image) => {
    const archive = await readArchive((await writeArchive(document, async () => image)).bytes);

    expect(Buffer.compare(await archive.readImage('images/0.jpg'), image)).toBe(0);
  });

  it.each([
    ['tooManyEntries', buildPhotoLog(10_000)],
    ['documentTooLarge', buildDocument(buildLogOfSize(1_799_501))],
    ['brokenReferences', { ...DOCUMENT, treatments: [] }],
  ])('refuses what restore would refuse as %s', async (fault, document) => {
    await expect(writeArchive(document)).rejects.toMatchObject({ fault });
  });
});

describe('readBackupArchive', () => {
  it.each(['backup.zip', 'rezippedAsZip64.zip'])('opens the version 1 fixture %s', async (name) => {
    const { document, readImage } = await readArchive(readVersion1Fixture(name));

    const imageHash = createHash('sha256')
      .update(await readImage('images/after.jpg'))
      .digest('hex');
    expect(document).toEqual(JSON.parse(strFromU8(readVersion1Fixture('document.json'))));
    expect(imageHash.slice(0, 12)).toBe('ddce8cc34260');
  });

  it.each([
    [
      'Finder',
      {
        'Backup 2/': '',
        'Backup 2/.DS_Store': 'metadata',
        '__MACOSX/Backup 2/._evenfall.json': 'metadata',
        'Backup 2/evenfall.json': DOCUMENT,
        'Backup 2/images/': '',
        'Backup 2/images/0.jpg': 'jpeg',
      },
    ],
    ['Windows Explorer', { ...ENTRIES, 'images/Thumbs.db': 'metadata', 'desktop.ini': 'metadata' }],
    ['PowerShell', { 'Sauvé\\evenfall.json': DOCUMENT, 'Sauvé\\images\\0.jpg': 'jpeg' }],
    [
      'an editor with a byte order mark',
      { ...ENTRIES, 'evenfall.json': `\uFEFF${JSON.stringify(DOCUMENT)}` },
    ],
  ])('opens a backup in the layout of %s', async (_toolName, entries) => {
    const { document, readImage } = await readArchive(buildZip(entries));

    expect([document, strFromU8(await readImage('images/0.jpg'))]).toEqual([DOCUMENT, 'jpeg']);
  });

  const buildZipWithEntry = (name, content = 'x') => buildZip({ ...ENTRIES, [name]: content });
  const manyEntries = Array.from({ length: 10_000 }, (_, index) => [`images/${index}.jpg`, '']);

  it.each([
    ['an empty file', 'notBackup', new Uint8Array()],
    ['a PDF', 'notBackup', strToU8('%PDF-1.7')],
    ['another ZIP', 'notBackup', buildZip({ 'word/document.xml': '<w/>' })],
    ['a truncated archive', 'damagedArchive', buildZip(ENTRIES).slice(0, -30)],
    [
      'a document with a wrong checksum',
      'damagedArchive',
      patchDirectory(buildZip({ 'evenfall.json': '{}' }), 16, 0),
    ],
    ['a newer schema', 'newerSchema', buildZipWithEntry('evenfall.json', { schemaVersion: 2 })],
    ['malformed JSON', 'invalid', buildZipWithEntry('evenfall.json', '{')],
    [
      'broken references',
      'brokenReferences',
      buildZipWithEntry('evenfall.json', { ...DOCUMENT, treatments: [] }),
    ],
    [
      'too many records',
      'documentTooLarge',
      buildZipWithEntry('evenfall.json', buildDocument(buildLogOfSize(1_799_501))),
    ],
    ['a parent path', 'unexpectedEntry', buildZipWithEntry('images/../../a.jpg')],
    ['an absolute path', 'unexpectedEntry', buildZipWithEntry('/images/a.jpg')],
    ['a parent root directory', 'unexpectedEntry', buildZip({ '../evenfall.json': DOCUMENT })],
    ['an unknown file', 'unexpectedEntry', buildZipWithEntry('notes.txt')],
    ['a second document', 'unexpectedEntry', buildZipWithEntry('old/evenfall.json', DOCUMENT)],
    ['a duplicate image', 'unexpectedEntry', buildZipWithEntry('images\\0.jpg')],
    [
      'an entry over 25 MB',
      'entryTooLarge',
      buildZipWithEntry('images/0.jpg', new Uint8Array(25_000_001)),
    ],
    [
      '10,001 entries',
      'tooManyEntries',
      buildZip({ ...ENTRIES, ...Object.fromEntries(manyEntries) }),
    ],
    ['a password', 'encrypted', patchDirectory(buildZip(ENTRIES), 8, 1)],
    ['Deflate64', 'unsupportedCompression', patchDirectory(buildZip(ENTRIES), 10, 9)],
  ])('refuses %s as %s', async (_description, fault, bytes) => {
    await expect(readArchive(bytes)).rejects.toMatchObject({ fault });
  });

  it('reads an image with a wrong checksum as null', async () => {
    const entries = {
      'evenfall.json': strToU8(JSON.stringify(DOCUMENT)),
      'images/0.jpg': strToU8('jpeg'),
    };
    const bytes = Buffer.from(zipSync(entries, { level: 0 }));
    bytes.write('JPEG', bytes.indexOf('jpeg'));

    const { readImage } = await readArchive(new Uint8Array(bytes));

    expect(await readImage('images/0.jpg')).toBeNull();
  });

  it('never reads more than one image at a time', async () => {
    const { bytes } = await writeArchive(buildPhotoLog(50), async () => new Uint8Array(100_000));
    const source = createByteSource(bytes);
    jest.spyOn(source, 'read');

    await (await readBackupArchive(source)).readImage('images/49.jpg');

    expect(Math.max(...source.read.mock.calls.map(([, length]) => length))).toBeLessThan(101_000);
  });
});
