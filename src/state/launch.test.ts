import { strFromU8, strToU8, unzipSync } from 'fflate';

import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { launchApp } from './launch';
import { readRecoveryCopy } from './recoveryCopy';
import { shareUnreadableData, startFresh } from './recoveryThunks';
import { selectProducts, selectVisits } from './selectors';
import { updateSettings } from './settingsThunks';
import { DOCUMENT_KEY } from './storageKeys';
import { readVersion1Fixture } from '../../test/backupFiles';
import { buildPhoto, buildProvider, buildTreatment } from '../../test/builders';
import { createTestServices, readStoredDocument } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';

const PHOTO_LOG = {
  treatments: [buildTreatment({ id: 'visit' })],
  photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
};

const listPrivatePaths = ({ files }) => [...files.privateFiles.keys()].sort();
const waitForRecoveryCopy = () => jest.advanceTimersByTimeAsync(500);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  ['rejects', 'unreadable', () => Promise.reject(new Error('SQLITE_IOERR'))],
  ['returns truncated JSON', 'invalid', async () => '{"schemaVersion":1,"sett'],
  ['returns null although files exist', 'missing', async () => null],
  ['returns a newer schema', 'newerSchema', async () => '{"schemaVersion":2}'],
])('when the first storage read %s', (_description, fault, readValue) => {
  async function launchWithFault() {
    const services = createTestServices(PHOTO_LOG);
    services.files.privateFiles.set('images/orphan.jpg', Uint8Array.of(1));
    services.files.addCacheFile('export.csv', Uint8Array.of(1));
    jest.spyOn(services.storage, 'getItem').mockImplementationOnce(readValue);
    jest.spyOn(services.storage, 'setItem');
    const app = await launchStore({ services });
    await waitForRecoveryCopy();
    return app;
  }

  it(`fails with the fault ${fault}`, async () => {
    const { store } = await launchWithFault();

    expect(store.getState().load).toEqual({ status: 'failed', fault });
  });

  it('writes nothing and deletes no file', async () => {
    const { services } = await launchWithFault();

    expect(services.storage.setItem).not.toHaveBeenCalled();
    expect(listPrivatePaths(services)).toEqual(['images/orphan.jpg', 'images/photo.jpg']);
    expect(services.files.cacheFiles.size).toBe(1);
  });

  it('loads the log on a retry', async () => {
    const { store } = await launchWithFault();

    await store.dispatch(launchApp());

    expect(selectVisits(store.getState())).toHaveLength(1);
  });
});

describe('a successful launch', () => {
  it('treats a second launch without onboarding as a fresh install', async () => {
    const { services } = await launchStore({ isFreshInstall: true });
    await waitForRecoveryCopy();

    const { store } = await launchStore({ services });

    expect(store.getState().load).toEqual({ status: 'ready' });
  });

  it('deletes unreferenced and temporary files', async () => {
    const services = createTestServices(PHOTO_LOG);
    for (const path of ['images/orphan.jpg', 'recovery.json.tmp', 'recovery.json']) {
      services.files.privateFiles.set(path, Uint8Array.of(1));
    }

    await launchStore({ services });

    expect(listPrivatePaths(services)).toEqual(['images/photo.jpg', 'recovery.json']);
  });

  it('clears the cache', async () => {
    const services = createTestServices(PHOTO_LOG);
    services.files.addCacheFile('export.csv', Uint8Array.of(1));

    await launchStore({ services });

    expect(services.files.cacheFiles.size).toBe(0);
  });

  it('keeps delivered reminders', async () => {
    const services = createTestServices(PHOTO_LOG);
    services.notifications.deliveredCount = 1;

    await launchStore({ services });

    expect(services.notifications.deliveredCount).toBe(1);
  });

  // The fixture stores no built-in product, so each catalogue update runs this test against it.
  it('joins stored visits and a custom product to the catalogue without duplicates', async () => {
    const services = createTestServices();
    services.storage.values.set(DOCUMENT_KEY, strFromU8(readVersion1Fixture('document.json')));
    const { store } = await launchStore({ services });

    await store.dispatch(updateSettings({ currency: 'GBP' }));

    const listBrandNames = (products) => products.map(({ brandName }) => brandName);
    const usedProducts = selectVisits(store.getState()).map(({ records }) => records[0].product);
    const brandNames = listBrandNames([...selectProducts(store.getState()).values()]);
    expect(listBrandNames(usedProducts)).toEqual(['Botox', 'Botox', 'Aurelle Soft']);
    expect(brandNames).toEqual([...new Set(brandNames)]);
    expect(listBrandNames(readStoredDocument(services).customProducts)).toEqual(['Aurelle Soft']);
  });
});

describe('the recovery copy', () => {
  it('equals the stored document after a change', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);

    await store.dispatch(updateSettings({ currency: 'EUR' }));
    await waitForRecoveryCopy();

    expect(await readRecoveryCopy(services.files)).toEqual(readStoredDocument(services));
  });

  it('is written once after a burst of changes, not during them', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);
    jest.spyOn(services.files, 'writePrivateFile');

    await store.dispatch(updateSettings({ currency: 'EUR' }));
    await store.dispatch(updateSettings({ currency: 'GBP' }));
    await flushPromises();
    const writeCountDuringChanges = services.files.writePrivateFile.mock.calls.length;
    await waitForRecoveryCopy();

    expect(writeCountDuringChanges).toBe(0);
    expect(services.files.writePrivateFile).toHaveBeenCalledTimes(1);
  });

  it('is not replaced by a document that would fail to load', async () => {
    const { store, services } = await launchStore(PHOTO_LOG);
    await waitForRecoveryCopy();

    await store.dispatch(
      commitChange(() => documentActions.providerSaved(buildProvider({ name: '' }))),
    );
    await waitForRecoveryCopy();

    expect((await readRecoveryCopy(services.files)).providers).toEqual([]);
  });

  it('is ignored when it is damaged', async () => {
    const { files } = createTestServices();
    files.privateFiles.set('recovery.json', strToU8('{"schemaVersion":1'));

    expect(await readRecoveryCopy(files)).toBeNull();
  });
});

describe('after a failed load', () => {
  async function launchDamagedLog(settings) {
    const { services } = await launchStore({ ...PHOTO_LOG, settings });
    await waitForRecoveryCopy();
    services.storage.values.set(DOCUMENT_KEY, '{"damaged');
    return launchStore({ services });
  }

  it('shares the stored value unchanged, with every private file', async () => {
    const { store, services } = await launchDamagedLog();

    await store.dispatch(shareUnreadableData());

    const entries = unzipSync(services.files.cacheFiles.get(services.sharing.requests[0].uri));
    expect(Object.keys(entries)).toEqual(['stored-value.txt', 'images/photo.jpg', 'recovery.json']);
    expect(strFromU8(entries['stored-value.txt'])).toBe('{"damaged');
  });

  it('deletes every file after a fresh start', async () => {
    const { store, services } = await launchDamagedLog();

    await store.dispatch(startFresh());
    await launchStore({ services });

    expect(listPrivatePaths(services)).toEqual([]);
  });

  it('keeps the app lock on after a fresh start', async () => {
    const { store, services } = await launchDamagedLog({ appLockEnabled: true });

    await store.dispatch(startFresh());

    expect(readStoredDocument(services).settings.appLockEnabled).toBe(true);
  });
});
