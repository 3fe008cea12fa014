import { unzipSync } from 'fflate';

import { createBackup, shareBackup } from './backupThunks';
import { deleteAllData } from './deleteAllThunks';
import { restoreBackup } from './restoreThunks';
import { createBackupBytes, stageBackupFile } from '../../test/backupFiles';
import { buildPhoto, buildTreatment } from '../../test/builders';
import { buildLogOfSize } from '../../test/buildLargeLog';
import { readStoredDocument } from '../../test/createTestServices';
import { launchStore } from '../../test/launchStore';

const NOW = '2027-01-10T20:00:00.000Z';
const PHOTO_LOG = {
  treatments: [buildTreatment({ id: 'visit', daysAgo: 10, receiptImageUri: 'images/receipt.jpg' })],
  photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('backing up', () => {
  it('shares a dated ZIP', async () => {
    const { store, services } = await launchStore({ ...PHOTO_LOG, now: NOW });

    await store.dispatch(shareBackup((await store.dispatch(createBackup())).value));

    expect(services.sharing.requests).toEqual([
      { uri: 'file:///cache/Evenfall-backup-2027-01-10.zip', mimeType: 'application/zip' },
    ]);
  });

  it('stores lastBackupAt after the share', async () => {
    const { store, services } = await launchStore({ ...PHOTO_LOG, now: NOW });

    await store.dispatch(shareBackup((await store.dispatch(createBackup())).value));

    expect(readStoredDocument(services).settings.lastBackupAt).toBe(NOW);
  });

  it('stores no lastBackupAt when the share sheet fails', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('unavailable'));

    await store.dispatch(shareBackup((await store.dispatch(createBackup())).value));

    expect(readStoredDocument(services).settings.lastBackupAt).toBeNull();
  });

  it('leaves no partial file when it is cancelled', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);
    const controller = new AbortController();
    controller.abort();

    const result = await store.dispatch(createBackup({ signal: controller.signal }));

    expect([result.fault, services.files.cacheFiles.size]).toEqual(['cancelled', 0]);
  });

  it('includes every image although a deletion starts meanwhile', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);
    jest.spyOn(services.files, 'clearCache').mockResolvedValue();

    const [bytes] = await Promise.all([
      createBackupBytes({ store, services }),
      store.dispatch(deleteAllData()),
    ]);

    expect(Object.keys(unzipSync(bytes))).toHaveLength(3);
  });

  it('writes a restorable backup of a full log', async () => {
    const bytes = await createBackupBytes(await launchStore(buildLogOfSize(1_799_500)));
    const { store, services } = await launchStore();

    const result = await store.dispatch(restoreBackup(stageBackupFile(services, bytes)));

    expect(result.ok).toBe(true);
  });
});
