import { commitChange, replaceUnreadableDocument } from './commit';
import { documentActions } from './documentSlice';
import { updateSettings } from './settingsThunks';
import { DOCUMENT_KEY } from './storageKeys';
import { buildPhoto, buildProvider, buildTreatment } from '../../test/builders';
import { buildLargeLog, buildLogOfSize } from '../../test/buildLargeLog';
import { createTestServices, readStoredDocument } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';
import { listImageFiles } from '../../test/listImageFiles';

const saveProvider = (name) =>
  commitChange(() => documentActions.providerSaved(buildProvider({ name })));
const listNames = ({ providers }) => providers.map(({ name }) => name);
const failNextWrite = ({ storage }) =>
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

const PHOTO_LOG = {
  treatments: [buildTreatment({ id: 'visit' })],
  photos: [buildPhoto({ id: 'photo', treatmentId: 'visit' })],
};

it('applies overlapping changes in submission order', async () => {
  const { store, services } = await launchStore();
  const slowChange = commitChange(async () => {
    await flushPromises();
    return documentActions.providerSaved(buildProvider({ name: 'First' }));
  });

  await Promise.all([store.dispatch(slowChange), store.dispatch(saveProvider('Second'))]);

  expect(listNames(readStoredDocument(services))).toEqual(['First', 'Second']);
});

it('leaves the store unchanged until the write has finished', async () => {
  const { store, services } = await launchStore();
  jest.spyOn(services.storage, 'setItem').mockReturnValue(new Promise(() => {}));

  store.dispatch(saveProvider('Pending'));
  await flushPromises();

  expect(store.getState().document.providers).toEqual([]);
});

it('reports a failed write and leaves the store unchanged', async () => {
  const { store, services } = await launchStore();
  failNextWrite(services);

  const result = await store.dispatch(saveProvider('Lost'));

  expect(result).toEqual({ ok: false, failure: 'writeFailed' });
  expect(store.getState().document.providers).toEqual([]);
});

it('does not carry a failed change into the next write', async () => {
  const { store, services } = await launchStore();
  failNextWrite(services);

  await Promise.all([store.dispatch(saveProvider('Lost')), store.dispatch(saveProvider('Kept'))]);

  expect(listNames(readStoredDocument(services))).toEqual(['Kept']);
});

it('reports a rejected preparation as a failed write', async () => {
  const { store } = await launchStore();

  const result = await store.dispatch(commitChange(() => Promise.reject(new Error('EIO'))));

  expect(result).toEqual({ ok: false, failure: 'writeFailed' });
});

it('deletes the images of deleted records', async () => {
  const { store, services } = await launchStore(PHOTO_LOG);

  await store.dispatch(commitChange(() => documentActions.visitDeleted('visit')));

  expect(listImageFiles(services)).toEqual([]);
});

it('keeps the images when the deletion is not stored', async () => {
  const { store, services } = await launchStore(PHOTO_LOG);
  failNextWrite(services);

  await store.dispatch(commitChange(() => documentActions.visitDeleted('visit')));

  expect(listImageFiles(services)).toEqual(['images/photo.jpg']);
});

it('refuses a change that exceeds the size limit', async () => {
  const { store, services } = await launchStore(buildLogOfSize(1_799_500));

  const result = await store.dispatch(saveProvider('One too many'));

  expect(result).toEqual({ ok: false, failure: 'documentTooLarge' });
  expect(readStoredDocument(services).providers).toHaveLength(1);
});

it('lets a full log change its settings', async () => {
  const { store } = await launchStore(buildLogOfSize(1_799_500));

  const result = await store.dispatch(updateSettings({ lastBackupAt: '2027-01-10T20:00:00.000Z' }));

  expect(result).toEqual({ ok: true });
});

it('stores 500 visits of 5 zones with 2 photos each', async () => {
  const { store } = await launchStore(buildLargeLog(500));

  expect(await store.dispatch(saveProvider('Fits'))).toEqual({ ok: true });
});

it('writes nothing after a failed load', async () => {
  const services = createTestServices();
  services.storage.values.set(DOCUMENT_KEY, '{"schemaVer');
  const { store } = await launchStore({ services });

  await store.dispatch(saveProvider('Refused'));

  expect(services.storage.values.get(DOCUMENT_KEY)).toBe('{"schemaVer');
});

it('never replaces a loaded document as if it were unreadable', async () => {
  const { store, services } = await launchStore(PHOTO_LOG);
  const emptiedDocument = { ...store.getState().document, photos: [] };

  await store.dispatch(replaceUnreadableDocument(async () => emptiedDocument));

  expect(readStoredDocument(services).photos).toHaveLength(1);
});
