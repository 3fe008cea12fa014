import * as fc from 'fast-check';

import { buildNotificationRequests } from '@/engine/reminders';

import { refreshClock } from './clockSlice';
import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { appForegrounded } from './events';
import { selectReminders } from './reminderSelectors';
import { selectAccess, selectSettings } from './selectors';
import { updateDuration, updateSettings } from './settingsThunks';
import { buildTreatment } from '../../test/builders';
import { flushPromises, launchStore } from '../../test/launchStore';

const HOUR_MS = 3_600_000;

// Few ids and zones, so that saves often edit a stored visit or supersede its zones.
const visitIds = fc.constantFrom('first', 'second', 'third', 'fourth');
const zoneIds = fc.constantFrom('forehead', 'lips', 'chin', 'cheekL');
const zones = fc.record({ zoneId: zoneIds, productId: fc.constantFrom('botox', 'juvederm') });

const steps = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('saveVisit'),
      id: visitIds,
      daysAgo: fc.integer({ min: 0, max: 120 }),
      isTouchUp: fc.boolean(),
      zones: fc.uniqueArray(zones, { minLength: 1, selector: (zone) => zone.zoneId }),
    }),
  },
  fc.record({ kind: fc.constant('deleteVisit'), id: visitIds }),
  fc.record({
    kind: fc.constant('changeSettings'),
    remindersEnabled: fc.constantFrom(true, true, false),
    reminderLeadDays: fc.integer({ min: 0, max: 60 }),
    showZonesInReminders: fc.boolean(),
  }),
  fc.record({
    kind: fc.constant('changeDuration'),
    zoneIds: fc.tuple(zoneIds),
    category: fc.constantFrom('neurotoxin', 'filler'),
    days: fc.option(fc.integer({ min: 14, max: 200 })),
  }),
  fc.record({
    kind: fc.constant('foregroundApp'),
    elapsedHours: fc.integer({ min: 0, max: 1000 }),
    isPremium: fc.boolean(),
  }),
);

const STEP_HANDLERS = {
  saveVisit({ store }, fields) {
    const { zones: zoneTreatments, ...treatment } = buildTreatment(fields);
    const change = { treatment, zoneTreatments, newProviders: [], newProducts: [] };
    store.dispatch(commitChange(() => documentActions.visitSaved(change)));
  },
  deleteVisit: ({ store }, { id }) =>
    store.dispatch(commitChange(() => documentActions.visitDeleted(id))),
  changeSettings: ({ store }, changes) => store.dispatch(updateSettings(changes)),
  changeDuration: ({ store }, change) => store.dispatch(updateDuration(change)),
  foregroundApp({ store, services: { billing, system } }, { elapsedHours, isPremium }) {
    system.setNow(system.getNow().getTime() + elapsedHours * HOUR_MS);
    if (isPremium) billing.grantPremium();
    else billing.endSubscription();
    store.dispatch(refreshClock());
    store.dispatch(appForegrounded());
  },
};

/** The steps of one batch start together, so that their reschedules overlap. */
function assertAfterEachBatch(checkApp) {
  const batches = fc.array(fc.array(steps, { minLength: 1, maxLength: 3 }), { minLength: 4 });
  return fc.assert(
    fc.asyncProperty(fc.boolean(), batches, async (isPremium, stepBatches) => {
      const app = await launchStore({ isPremium });
      for (const batch of stepBatches) {
        for (const { kind, ...fields } of batch) STEP_HANDLERS[kind](app, fields);
        await flushPromises();
        checkApp(app.store.getState(), app.services.notifications);
      }
    }),
    { numRuns: 50 },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the pending notifications equal to the plan after any changes', () =>
  assertAfterEachBatch((state, { pending }) => {
    const expectedRequests = buildNotificationRequests(selectReminders(state), {
      showZones: selectSettings(state).showZonesInReminders,
      locale: 'en-US',
    });

    expect(pending).toMatchObject(expectedRequests);
  }));

it('never exceeds the reminder limit', () =>
  assertAfterEachBatch((state, { pending }) => {
    expect(pending.length).toBeLessThanOrEqual(selectAccess(state).reminderLimit ?? 60);
  }));

it('never schedules a time that has passed', () =>
  assertAfterEachBatch((_state, { deliveredCount }) => {
    expect(deliveredCount).toBe(0);
  }));
