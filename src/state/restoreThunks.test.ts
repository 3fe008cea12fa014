import { strFromU8, strToU8 } from 'fflate';

import { createBackup, shareBackup } from './backupThunks';
import { deleteAllData } from './deleteAllThunks';
import { inspectBackup, restoreBackup } from './restoreThunks';
import { selectAccess } from './selectors';
import { DOCUMENT_KEY } from './storageKeys';
import {
  buildZip,
  createBackupBytes,
  readStoredLog,
  readVersion1Fixture,
  stageBackupFile,
} from '../../test/backupFiles';
import { buildDocument, buildPhoto, buildTreatment, buildTreatments } from '../../test/builders';
import { createTestServices, readStoredDocument } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';

const PHOTO_LOG = {
  treatments: [buildTreatment({ id: 'visit', daysAgo: 10, receiptImageUri: 'images/receipt.jpg' })],
  photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
};
const PHOTO_ENTRIES = {
  'evenfall.json': buildDocument(PHOTO_LOG),
  'images/photo.jpg': 'backup photo',
  'images/receipt.jpg': 'backup receipt',
};

async function restoreBytes({ store, services }, bytes, options) {
  const result = await store.dispatch(restoreBackup(stageBackupFile(services, bytes), options));
  await flushPromises();
  return result;
}

function createAbortedOptions() {
  const controller = new AbortController();
  controller.abort();
  return { signal: controller.signal };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('Back up, Delete all data, Restore', () => {
  async function runRoundTrip(readState) {
    const app = await launchStore({ isPremium: true });
    await restoreBytes(app, readVersion1Fixture('backup.zip'));
    const backup = (await app.store.dispatch(createBackup())).value;
    await app.store.dispatch(shareBackup(backup));
    const bytes = app.services.files.cacheFiles.get(backup.uri);
    const before = readState(app.services);
    await app.store.dispatch(deleteAllData());
    await flushPromises();
    const deleted = readState(app.services);
    await restoreBytes(app, bytes);
    return { before, deleted, after: readState(app.services) };
  }

  it.each([
    ['records and image bytes', readStoredLog],
    ['reminders', ({ notifications }) => notifications.pending],
    ['widget data', ({ widgetSnapshot }) => widgetSnapshot.lastSnapshot],
  ])('removes and then returns identical %s', async (_description, readState) => {
    const { before, deleted, after } = await runRoundTrip(readState);

    expect(deleted).not.toEqual(before);
    expect(after).toEqual(before);
  });
});

describe('inspectBackup', () => {
  const inspectFixture = ({ store, services }) =>
    store.dispatch(inspectBackup(stageBackupFile(services, readVersion1Fixture('backup.zip'))));

  it('describes the backup', async () => {
    const result = await inspectFixture(await launchStore(PHOTO_LOG));

    expect(result.value).toEqual({
      createdAt: '2026-12-20T18:00:00.000Z',
      missingImageCount: 0,
      summary: {
        visitCount: 3,
        photoCount: 2,
        receiptCount: 1,
        providerCount: 1,
        lastVisitDate: '2026-12-14',
      },
    });
  });

  it('changes nothing', async () => {
    const app = await launchStore(PHOTO_LOG);
    const before = readStoredLog(app.services);

    await inspectFixture(app);

    expect(readStoredLog(app.services)).toEqual(before);
  });
});

describe('restoreBackup', () => {
  it('restores every record of the version 1 fixture', async () => {
    const app = await launchStore();

    await restoreBytes(app, readVersion1Fixture('backup.zip'));

    const { document, images } = readStoredLog(app.services);
    const expectedDocument = JSON.parse(strFromU8(readVersion1Fixture('document.json')));
    expect(document).toEqual({
      ...expectedDocument,
      settings: expect.objectContaining({ currency: 'EUR' }),
    });
    expect(Object.keys(images)).toEqual([
      'images/after.jpg',
      'images/before.jpg',
      'images/receipt.jpg',
    ]);
  });

  it.each([true, false])('keeps appLockEnabled %s whatever the backup says', async (isEnabled) => {
    const app = await launchStore({ settings: { appLockEnabled: isEnabled } });
    const backup = buildDocument({ settings: { appLockEnabled: !isEnabled } });

    await restoreBytes(app, buildZip({ 'evenfall.json': backup }));

    expect(readStoredDocument(app.services).settings.appLockEnabled).toBe(isEnabled);
  });

  it('restores more than 3 visits on free, and blocks only new ones', async () => {
    const app = await launchStore();
    const backup = buildDocument({ treatments: buildTreatments({ count: 5 }) });

    await restoreBytes(app, buildZip({ 'evenfall.json': backup }));

    expect(readStoredDocument(app.services).treatments).toHaveLength(5);
    expect(selectAccess(app.store.getState())).toMatchObject({
      isPremium: false,
      canCreateTreatment: false,
    });
  });

  it('restores the rest when images are missing, and counts them', async () => {
    const app = await launchStore();

    const result = await restoreBytes(app, buildZip({ 'evenfall.json': buildDocument(PHOTO_LOG) }));

    expect(result.value.missingImageCount).toBe(2);
    expect(readStoredDocument(app.services)).toMatchObject({
      photos: [],
      treatments: [{ id: 'visit', receiptImageUri: null }],
    });
  });

  it('keeps an image that the backup lacks but the phone has', async () => {
    const app = await launchStore(PHOTO_LOG);
    const { images } = readStoredLog(app.services);

    await restoreBytes(app, buildZip({ 'evenfall.json': buildDocument(PHOTO_LOG) }));

    expect(readStoredLog(app.services).images).toEqual(images);
  });

  it('stores an image under a new path when a different file has its name', async () => {
    const app = await launchStore(PHOTO_LOG);

    await restoreBytes(app, buildZip(PHOTO_ENTRIES));

    const { document, images } = readStoredLog(app.services);
    expect(images).toEqual({
      [document.photos[0].fileUri]: 'backup photo',
      [document.treatments[0].receiptImageUri]: 'backup receipt',
    });
  });

  it('writes no image that the phone already has', async () => {
    const app = await launchStore(PHOTO_LOG);
    const bytes = await createBackupBytes(app);
    jest.spyOn(app.services.files, 'writePrivateFile');

    await restoreBytes(app, bytes);

    expect(app.services.files.writePrivateFile).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', buildZip(PHOTO_ENTRIES), createAbortedOptions()],
    ['notBackup', strToU8('%PDF-1.7'), {}],
    ['unexpectedEntry', buildZip({ ...PHOTO_ENTRIES, '../a.jpg': '' }), {}],
  ])('changes nothing after the fault %s', async (fault, bytes, options) => {
    const app = await launchStore(PHOTO_LOG);
    const before = readStoredLog(app.services);

    expect(await restoreBytes(app, bytes, options)).toEqual({ ok: false, fault });
    expect(readStoredLog(app.services)).toEqual(before);
  });

  it('replaces an unreadable document and keeps the lock of the recovery copy', async () => {
    const services = createTestServices();
    const recoveryCopy = buildDocument({ settings: { appLockEnabled: true } });
    services.files.privateFiles.set('recovery.json', strToU8(JSON.stringify(recoveryCopy)));
    services.storage.values.set(DOCUMENT_KEY, '{"damaged');

    await restoreBytes(await launchStore({ services }), buildZip(PHOTO_ENTRIES));

    expect(readStoredDocument(services)).toMatchObject({
      photos: [{ id: 'photo' }],
      settings: { appLockEnabled: true },
    });
  });
});
