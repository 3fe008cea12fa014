import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { restoreBackup } from './restoreThunks';
import { selectUpcomingGroups } from './selectors';
import { DOCUMENT_KEY } from './storageKeys';
import {
  buildZip,
  readStoredLog,
  readVersion1Fixture,
  stageBackupFile,
} from '../../test/backupFiles';
import { buildPhoto, buildTreatment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { launchStore } from '../../test/launchStore';

const RUN_OPTIONS = { numRuns: 300 };
const BACKUP = readVersion1Fixture('backup.zip');
const BACKUP_ENTRIES = unzipSync(BACKUP);
const DOCUMENT_BYTES = BACKUP_ENTRIES['evenfall.json'];
const CURRENT_LOG = {
  treatments: [buildTreatment({ id: 'current' })],
  photos: [buildPhoto({ id: 'current', treatmentId: 'current' })],
};

/** `bytes` truncated, with a range replaced, or with up to 3 bits flipped. */
function corruptBytes(bytes) {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const flipBits = (flips) =>
    flips.reduce(
      (flipped, [index, bit]) => flipped.with(index, flipped[index] ^ (1 << bit)),
      bytes,
    );
  const replaceRange = ([start, length, replacement]) =>
    Uint8Array.from([...bytes.slice(0, start), ...replacement, ...bytes.slice(start + length)]);
  return fc.oneof(
    offset.map((length) => bytes.slice(0, length)),
    fc.tuple(offset, fc.nat(64), fc.uint8Array({ maxLength: 64 })).map(replaceRange),
    fc.array(fc.tuple(offset, fc.nat(7)), { minLength: 1, maxLength: 3 }).map(flipBits),
  );
}

/** Well-formed JSON in which one value, at any depth, is replaced or removed. */
const mutatedJson = fc
  .tuple(fc.noBias(fc.nat(130)), fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }))
  .map(([targetIndex, replacement]) => {
    let index = 0;
    const replaceTarget = (key, value) =>
      key !== '' && index++ === targetIndex ? replacement : value;
    return JSON.stringify(JSON.parse(strFromU8(DOCUMENT_BYTES), replaceTarget));
  });

const corruptedJson = fc.oneof(
  corruptBytes(DOCUMENT_BYTES).map((bytes) => strFromU8(bytes)),
  mutatedJson,
);

async function restoreOverCurrentLog(bytes) {
  const { store, services } = await launchStore(CURRENT_LOG);
  const before = readStoredLog(services);
  const result = await store.dispatch(restoreBackup(stageBackupFile(services, bytes)));
  return { result, services, before, after: readStoredLog(services) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('either loads a corrupted document or leaves storage and files untouched', async () => {
  const statuses = new Set();
  const property = fc.asyncProperty(corruptedJson, async (json) => {
    const services = createTestServices({ isPremium: true });
    services.storage.values.set(DOCUMENT_KEY, json);
    const privateFiles = new Map([
      ['recovery.json', DOCUMENT_BYTES],
      ['images/after.jpg', BACKUP_ENTRIES['images/after.jpg']],
    ]);
    privateFiles.forEach((bytes, path) => services.files.privateFiles.set(path, bytes));

    const { store } = await launchStore({ services });
    await jest.runOnlyPendingTimersAsync();

    const { status } = store.getState().load;
    statuses.add(status);
    expect(services.storage.values.get(DOCUMENT_KEY)).toBe(json);
    if (status === 'ready') expect(() => selectUpcomingGroups(store.getState())).not.toThrow();
    else expect(services.files.privateFiles).toEqual(privateFiles);
  });

  await fc.assert(property, RUN_OPTIONS);
  expect([...statuses].sort()).toEqual(['failed', 'ready']);
});

it('either restores only intact data from a corrupted archive or changes nothing', async () => {
  const { after: intact } = await restoreOverCurrentLog(BACKUP);
  const outcomes = new Set();
  const property = fc.asyncProperty(corruptBytes(BACKUP), async (bytes) => {
    const { result, before, after } = await restoreOverCurrentLog(bytes);

    outcomes.add(result.ok);
    if (result.ok) {
      expect(after.document.zoneTreatments).toEqual(intact.document.zoneTreatments);
      expect(intact.images).toMatchObject(after.images);
      expect(Object.keys(after.images).length + result.value.missingImageCount).toBe(3);
    } else {
      // The fake file store never fails, so this fault would reveal an unexpected exception.
      expect(result.fault).not.toBe('fileAccessFailed');
      expect(after).toEqual(before);
    }
  });

  await fc.assert(property, RUN_OPTIONS);
  expect(outcomes.size).toBe(2);
});

it('never stores a document from a backup that the next launch would refuse', async () => {
  const property = fc.asyncProperty(corruptedJson, async (json) => {
    const bytes = buildZip({ ...BACKUP_ENTRIES, 'evenfall.json': json });
    const { services } = await restoreOverCurrentLog(bytes);

    const { store } = await launchStore({ services });

    expect(store.getState().load.status).toBe('ready');
  });

  await fc.assert(property, RUN_OPTIONS);
});
