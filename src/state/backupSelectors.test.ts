import { selectVisitCountSinceBackup } from './backupSelectors';
import { addPhoto } from './photoThunks';
import { buildTreatment } from '../../test/builders';
import { launchStore } from '../../test/launchStore';

it('counts a visit that gained a photo after the last backup', async () => {
  const { store, services } = await launchStore({
    isPremium: true,
    treatments: [buildTreatment({ id: 'visit' }), buildTreatment()],
    settings: { lastBackupAt: '2027-01-09T00:00:00.000Z' },
  });
  const { uri } = await services.imagePicker.pickImage('library');

  await store.dispatch(addPhoto({ uri, treatmentId: 'visit', zoneId: null, kind: 'after' }));

  expect(selectVisitCountSinceBackup(store.getState())).toBe(1);
});
