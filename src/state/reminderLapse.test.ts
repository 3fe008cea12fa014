import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { selectZoneReminder } from './reminderSelectors';
import { buildTreatment } from '../../test/builders';
import { flushPromises, launchStore } from '../../test/launchStore';

const CHECK_DELAY_MS = 5000;

// Their reminders are on 2028-02-04, 2028-02-14 and 2028-02-24.
const VISITS = [
  buildTreatment({ date: '2027-11-20', zones: ['forehead'] }),
  buildTreatment({ date: '2027-11-30', zones: ['glabella'] }),
  buildTreatment({ date: '2027-12-10', zones: ['chin'] }),
];

/** The cached subscription expired on 2028-01-10, and the store answers after a delay. */
async function relaunchWithExpiredCache({ isRenewed }) {
  const { services } = await launchStore({ treatments: VISITS, isPremium: true });
  services.system.setNow('2028-01-20T12:00:00');
  if (isRenewed) services.billing.grantPremium();
  else services.billing.endSubscription();
  services.billing.delayNextCall(CHECK_DELAY_MS);
  return launchStore({ services });
}

async function finishCheck() {
  await jest.advanceTimersByTimeAsync(CHECK_DELAY_MS);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('cancels no notification when the store confirms a renewal', async () => {
  const { services } = await relaunchWithExpiredCache({ isRenewed: true });
  const pendingCountDuringCheck = services.notifications.pending.length;

  await finishCheck();

  expect([pendingCountDuringCheck, services.notifications.pending.length]).toEqual([3, 3]);
});

it('keeps only the soonest notification once the store confirms a lapse', async () => {
  const { services } = await relaunchWithExpiredCache({ isRenewed: false });

  await finishCheck();

  expect(services.notifications.pending).toMatchObject([{ date: '2028-02-04' }]);
});

it('cancels the notification of a visit that is deleted during the check', async () => {
  const { store, services } = await relaunchWithExpiredCache({ isRenewed: true });

  await store.dispatch(commitChange(() => documentActions.visitDeleted(VISITS[2].id)));
  await flushPromises();

  expect(services.notifications.pending).toMatchObject([
    { date: '2028-02-04' },
    { date: '2028-02-14' },
  ]);
});

it.each([
  ['forehead', '2028-02-04'],
  ['glabella', null],
  ['lips', null],
])('gives the zone %s the scheduled date %s after a lapse', async (zoneId, expectedDate) => {
  const { store } = await relaunchWithExpiredCache({ isRenewed: false });

  await finishCheck();

  const reminder = selectZoneReminder(store.getState(), zoneId);
  expect(reminder?.state === 'scheduled' ? reminder.fireDate : null).toBe(expectedDate);
});
