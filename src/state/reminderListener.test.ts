import { refreshClock } from './clockSlice';
import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { entitlementChanged } from './entitlementSlice';
import { appForegrounded } from './events';
import { requestNotificationPermission } from './notificationsSlice';
import { selectReminders } from './reminderSelectors';
import { updateSettings } from './settingsThunks';
import { buildTreatment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';
import { setTimeZone } from '../../test/timeZone';

// Their reminders are on 2027-01-16 and 2027-02-25.
const FOREHEAD_VISIT = buildTreatment({ daysAgo: 70, zones: ['forehead'] });
const CHIN_VISIT = buildTreatment({ daysAgo: 30, zones: ['chin'] });
const TWO_VISITS = [FOREHEAD_VISIT, CHIN_VISIT];

const listPendingDates = (services) => services.notifications.pending.map(({ date }) => date);
const listPendingTimes = (services) => services.notifications.pending.map(({ fireAt }) => fireAt);

async function dispatchAndFlush(store, action) {
  const result = await store.dispatch(action);
  await flushPromises();
  return result;
}

async function foregroundApp(store) {
  store.dispatch(refreshClock());
  await dispatchAndFlush(store, appForegrounded());
}

describe('the free limit', () => {
  it('check 6: schedules exactly 1 notification, 14 days before the sooner wear-off', async () => {
    const { services } = await launchStore({ treatments: TWO_VISITS });

    expect(services.notifications.pending).toMatchObject([
      { zoneId: 'forehead', date: '2027-01-16', hour: 10 },
    ]);
  });

  it('moves the notification to a newly saved visit that is sooner', async () => {
    const { store, services } = await launchStore({ treatments: [CHIN_VISIT] });
    const { zones, ...treatment } = FOREHEAD_VISIT;
    const change = { treatment, zoneTreatments: zones, newProviders: [], newProducts: [] };

    await dispatchAndFlush(
      store,
      commitChange(() => documentActions.visitSaved(change)),
    );

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });

  it('schedules the next notification on the first foreground after one has fired', async () => {
    const { store, services } = await launchStore({ treatments: TWO_VISITS });
    services.system.setNow('2027-01-16T10:01:00');

    await foregroundApp(store);

    expect(listPendingDates(services)).toEqual(['2027-02-25']);
  });

  it('schedules every notification after a purchase', async () => {
    const { store, services } = await launchStore({ treatments: TWO_VISITS });
    const checkedAt = services.system.getNow().toISOString();

    await dispatchAndFlush(
      store,
      entitlementChanged({ isPremium: true, productId: 'annual', expiresAt: null, checkedAt }),
    );

    expect(listPendingDates(services)).toEqual(['2027-01-16', '2027-02-25']);
  });
});

describe('changes', () => {
  it('cancels the notification of a deleted visit', async () => {
    const { store, services } = await launchStore({ treatments: TWO_VISITS, isPremium: true });

    await dispatchAndFlush(
      store,
      commitChange(() => documentActions.visitDeleted(CHIN_VISIT.id)),
    );

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });

  it('cancels every notification when reminders are turned off', async () => {
    const { store, services } = await launchStore({ treatments: TWO_VISITS, isPremium: true });

    await dispatchAndFlush(store, updateSettings({ remindersEnabled: false }));

    expect(services.notifications.pending).toEqual([]);
  });

  it('removes zone names from pending notifications when the setting is turned off', async () => {
    const settings = { showZonesInReminders: true };
    const { store, services } = await launchStore({ treatments: [FOREHEAD_VISIT], settings });

    await dispatchAndFlush(store, updateSettings({ showZonesInReminders: false }));

    expect(services.notifications.pending).toMatchObject([{ title: 'A gentle reminder' }]);
  });

  it('keeps one request when the lead changes while a reschedule is in flight', async () => {
    const services = createTestServices({ treatments: [FOREHEAD_VISIT] });
    const { schedule } = services.notifications;
    let resumeScheduling;
    jest.spyOn(services.notifications, 'schedule').mockImplementationOnce(async (request) => {
      await new Promise((resolve) => (resumeScheduling = resolve));
      await schedule(request);
    });
    const { store } = await launchStore({ services });

    await dispatchAndFlush(store, updateSettings({ reminderLeadDays: 7 }));
    resumeScheduling();
    await flushPromises();

    expect(listPendingDates(services)).toEqual(['2027-01-23']);
  });
});

describe('time zones', () => {
  it('fires at 10:00 local time after the start of daylight saving time', async () => {
    setTimeZone('Europe/Berlin');
    const treatments = [buildTreatment({ date: '2027-01-15' })];

    const { services } = await launchStore({ treatments, now: '2027-01-15T12:00:00Z' });

    expect(listPendingTimes(services)).toEqual(['2027-04-01T08:00:00.000Z']);
  });

  async function launchOnTransitionDay() {
    setTimeZone('Europe/Berlin');
    const treatments = [buildTreatment({ date: '2027-01-11' })];
    return launchStore({ treatments, now: '2027-03-28T07:00:00Z' });
  }

  it('keeps one request after three reschedules on the transition day', async () => {
    const { store, services } = await launchOnTransitionDay();

    await foregroundApp(store);
    await foregroundApp(store);

    expect(listPendingTimes(services)).toEqual(['2027-03-28T08:00:00.000Z']);
  });

  it('neither schedules nor delivers a notification one minute after its time', async () => {
    const { store, services } = await launchOnTransitionDay();
    services.system.setNow('2027-03-28T08:01:00Z');

    await foregroundApp(store);

    expect(services.notifications).toMatchObject({ pending: [], deliveredCount: 0 });
  });

  it('moves the notification to 10:00 in the new time zone at the next launch', async () => {
    setTimeZone('Asia/Tokyo');
    const treatments = [buildTreatment({ date: '2027-03-01' })];
    const { services } = await launchStore({ treatments, now: '2027-03-02T12:00:00Z' });

    setTimeZone('America/New_York');
    await launchStore({ services });

    expect(listPendingTimes(services)).toEqual(['2027-05-16T14:00:00.000Z']);
  });
});

describe('the scheduler', () => {
  it('receives a listed request again at launch, in case its alarm was dropped', async () => {
    const { services } = await launchStore({ treatments: [FOREHEAD_VISIT] });
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await launchStore({ services });

    expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ date: '2027-01-16' }));
  });

  it.each(['getPermission', 'listPendingIds', 'cancel', 'schedule'])(
    'does not block a save when %s rejects',
    async (methodName) => {
      const { store, services } = await launchStore({ treatments: [FOREHEAD_VISIT] });
      jest.spyOn(services.notifications, methodName).mockRejectedValue(new Error('unavailable'));

      const result = await dispatchAndFlush(store, updateSettings({ reminderLeadDays: 7 }));

      expect(result).toEqual({ ok: true });
      expect(selectReminders(store.getState())).toMatchObject([{ fireDate: '2027-01-23' }]);
    },
  );

  it('receives a rejected request again on foreground', async () => {
    const services = createTestServices({ treatments: [FOREHEAD_VISIT] });
    const schedule = jest.spyOn(services.notifications, 'schedule');
    schedule.mockRejectedValue(new Error('unavailable'));
    const { store } = await launchStore({ services });
    schedule.mockRestore();

    await foregroundApp(store);

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });

  it('keeps its requests when the stored document cannot be read', async () => {
    const { services } = await launchStore({ treatments: [FOREHEAD_VISIT] });
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('unreadable'));

    await launchStore({ services });

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });
});

describe('permission', () => {
  function launchWithPermission(permission) {
    const services = createTestServices({ treatments: [FOREHEAD_VISIT] });
    services.notifications.permission = permission;
    return launchStore({ services });
  }

  it('schedules nothing while it is denied', async () => {
    const { services } = await launchWithPermission('denied');

    expect(services.notifications.pending).toEqual([]);
  });

  it('schedules on foreground after it was granted in the system settings', async () => {
    const { store, services } = await launchWithPermission('denied');
    services.notifications.permission = 'granted';

    await foregroundApp(store);

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });

  it('schedules as soon as the prompt is accepted', async () => {
    const { store, services } = await launchWithPermission('undetermined');

    await dispatchAndFlush(store, requestNotificationPermission());

    expect(listPendingDates(services)).toEqual(['2027-01-16']);
  });
});
