import { selectZonePhotoCount } from './photoSelectors';
import { addPhoto, deletePhoto, deleteReceiptImage, updatePhoto } from './photoThunks';
import { buildPhoto, buildTreatment } from '../../test/builders';
import { readStoredDocument } from '../../test/createTestServices';
import { launchStore } from '../../test/launchStore';

const NOW = '2027-01-10T12:00:00.000Z';
const treatments = [buildTreatment({ id: 'visit', daysAgo: 14 })];
const photos = [buildPhoto({ id: 'photo', treatmentId: 'visit' })];
const rejectWithFullDisk = () => Promise.reject(new Error('no space left on device'));

const listFiles = ({ files }) =>
  [...files.privateFiles.keys(), ...files.cacheFiles.keys()].filter((name) =>
    name.endsWith('.jpg'),
  );

describe('addPhoto', () => {
  async function launchWithPickedImage({ isPremium = true } = {}) {
    const { store, services } = await launchStore({ treatments, isPremium, now: NOW });
    const uri = services.files.addCacheFile('picked.jpg', Uint8Array.of(1));
    const addPickedPhoto = (fields) =>
      store.dispatch(
        addPhoto({ uri, treatmentId: 'visit', zoneId: null, kind: 'after', ...fields }),
      );
    return { services, addPickedPhoto };
  }

  it('stores a row with a relative path', async () => {
    const { services, addPickedPhoto } = await launchWithPickedImage();

    await addPickedPhoto({ zoneId: 'forehead' });

    expect(readStoredDocument(services).photos).toEqual([
      {
        id: 'id-1',
        treatmentId: 'visit',
        zoneId: 'forehead',
        kind: 'after',
        takenAt: NOW,
        fileUri: 'images/id-1.jpg',
      },
    ]);
  });

  it('moves the image into the private directory and leaves no cache copy', async () => {
    const { services, addPickedPhoto } = await launchWithPickedImage();

    await addPickedPhoto();

    expect(listFiles(services)).toEqual(['images/id-1.jpg']);
  });

  it('keeps the image’s capture time', async () => {
    const { services, addPickedPhoto } = await launchWithPickedImage();

    await addPickedPhoto({ takenAt: '2027-01-03T08:00:00.000Z' });

    expect(readStoredDocument(services).photos[0].takenAt).toBe('2027-01-03T08:00:00.000Z');
  });

  it('replaces a capture time in the future with the current time', async () => {
    const { services, addPickedPhoto } = await launchWithPickedImage();

    await addPickedPhoto({ takenAt: '2031-01-01T00:00:00.000Z' });

    expect(readStoredDocument(services).photos[0].takenAt).toBe(NOW);
  });

  describe('leaves no row and no file', () => {
    function expectNothingKept(services) {
      expect(readStoredDocument(services).photos).toEqual([]);
      expect(listFiles(services)).toEqual([]);
    }

    it('without premium', async () => {
      const { services, addPickedPhoto } = await launchWithPickedImage({ isPremium: false });

      expect(await addPickedPhoto()).toEqual({ ok: false, failure: 'premiumRequired' });
      expectNothingKept(services);
    });

    it('when the visit does not exist', async () => {
      const { services, addPickedPhoto } = await launchWithPickedImage();

      const result = await addPickedPhoto({ treatmentId: 'deleted' });

      expect(result).toEqual({ ok: false, failure: 'invalidInput' });
      expectNothingKept(services);
    });

    it('when moving the image fails', async () => {
      const { services, addPickedPhoto } = await launchWithPickedImage();
      services.files.moveToPrivate = rejectWithFullDisk;

      expect(await addPickedPhoto()).toEqual({ ok: false, failure: 'writeFailed' });
      expectNothingKept(services);
    });

    it('when writing the document fails', async () => {
      const { services, addPickedPhoto } = await launchWithPickedImage();
      services.storage.setItem = rejectWithFullDisk;

      expect(await addPickedPhoto()).toEqual({ ok: false, failure: 'writeFailed' });
      expectNothingKept(services);
    });
  });
});

describe('without premium', () => {
  it('retags a photo', async () => {
    const { store, services } = await launchStore({ treatments, photos });

    await store.dispatch(updatePhoto('photo', { kind: 'after', zoneId: 'forehead' }));

    expect(readStoredDocument(services).photos).toMatchObject([
      { id: 'photo', kind: 'after', zoneId: 'forehead' },
    ]);
  });

  it('deletes a photo’s row and file', async () => {
    const { store, services } = await launchStore({ treatments, photos });

    await store.dispatch(deletePhoto('photo'));

    expect(readStoredDocument(services).photos).toEqual([]);
    expect(listFiles(services)).toEqual([]);
  });

  it('deletes a receipt image and keeps the visit’s zones', async () => {
    const { store, services } = await launchStore({
      treatments: [buildTreatment({ id: 'visit', receiptImageUri: 'images/receipt.jpg' })],
    });

    await store.dispatch(deleteReceiptImage('visit'));

    expect(readStoredDocument(services)).toMatchObject({
      treatments: [{ receiptImageUri: null }],
      zoneTreatments: [{ zoneId: 'forehead' }],
    });
    expect(listFiles(services)).toEqual([]);
  });
});

it('refuses to retag a photo that does not exist', async () => {
  const { store } = await launchStore({ treatments });

  const result = await store.dispatch(updatePhoto('deleted', { kind: 'after' }));

  expect(result).toEqual({ ok: false, failure: 'invalidInput' });
});

it('counts a zone’s tagged photos and the untagged photos of its visits', async () => {
  const { store } = await launchStore({
    treatments: [buildTreatment({ id: 'visit', zones: ['forehead', 'glabella'] })],
    photos: [null, 'forehead', 'glabella'].map((zoneId) =>
      buildPhoto({ treatmentId: 'visit', zoneId }),
    ),
  });

  expect(selectZonePhotoCount(store.getState(), 'forehead')).toBe(2);
});
