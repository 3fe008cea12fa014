import { selectAccess, selectVisits } from './selectors';
import { ENTITLEMENT_KEY } from './storageKeys';
import { buildTreatment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';

// Three reminder dates: 2027-07-16, 07-26 and 08-05.
const TREATMENTS = [
  buildTreatment({ date: '2027-05-01', zones: ['forehead'] }),
  buildTreatment({ date: '2027-05-11', zones: ['glabella'] }),
  buildTreatment({ date: '2027-05-21', zones: ['chin'] }),
];

/** A subscription that expires at 2027-06-01T12:00Z, with its reminders already scheduled. */
async function createSubscriberServices() {
  const services = createTestServices({ now: '2027-05-22T12:00:00Z', treatments: TREATMENTS });
  services.billing.grantPremium();
  services.billing.entitlement.expiresAt = '2027-06-01T12:00:00.000Z';
  await launchStore({ services });
  return services;
}

async function launchOffline(now) {
  const services = await createSubscriberServices();
  services.billing.isOffline = true;
  services.system.setNow(now);
  return launchStore({ services });
}

const listReminderDates = (services) => services.notifications.pending.map(({ date }) => date);

describe('an unreachable store', () => {
  it.each(['2027-06-02T12:00:00Z', '2027-06-04T12:00:00Z'])(
    'keeps premium and three reminders at %s',
    async (now) => {
      const { store, services } = await launchOffline(now);

      expect(selectAccess(store.getState()).isPremium).toBe(true);
      expect(listReminderDates(services)).toEqual(['2027-07-16', '2027-07-26', '2027-08-05']);
    },
  );

  it('leaves the free plan, one reminder and every record 1 second after the grace', async () => {
    const { store, services } = await launchOffline('2027-06-04T12:00:01Z');

    expect(selectAccess(store.getState()).isPremium).toBe(false);
    expect(listReminderDates(services)).toEqual(['2027-07-16']);
    expect(selectVisits(store.getState())).toHaveLength(3);
  });

  it('does not rewrite the cache', async () => {
    const { services } = await launchOffline('2027-06-02T12:00:00Z');

    const cached = JSON.parse(services.storage.values.get(ENTITLEMENT_KEY));
    expect(cached.checkedAt).toBe('2027-05-22T12:00:00.000Z');
  });
});

it('cancels no reminder while a slow store confirms a renewal', async () => {
  jest.useFakeTimers();
  const services = await createSubscriberServices();
  const cancel = jest.spyOn(services.notifications, 'cancel');
  services.system.setNow('2027-06-20T12:00:00Z');
  services.billing.grantPremium();
  services.billing.delayNextCall(5000);

  const { store } = await launchStore({ services });
  await jest.advanceTimersByTimeAsync(5000);
  await flushPromises();

  expect(selectAccess(store.getState()).isPremium).toBe(true);
  expect(cancel).not.toHaveBeenCalled();
});
