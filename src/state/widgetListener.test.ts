import { buildWidgetTimeline } from '@/engine/widgetTimeline';

import { refreshClock } from './clockSlice';
import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { appForegrounded } from './events';
import { updateDuration, updateSettings } from './settingsThunks';
import { DOCUMENT_KEY } from './storageKeys';
import { buildProvider, buildTreatment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, launchStore } from '../../test/launchStore';

const FOREHEAD_VISIT = buildTreatment({ daysAgo: 70 });
const LIP_FILLER = { zoneId: 'lips', productId: 'restylaneKysse', amount: 1 };

/** Launches a premium user's store, by default with a forehead that wears off on 30 January. */
async function launchPremiumStore(options = {}) {
  const { store, services } = await launchStore({
    isPremium: true,
    treatments: [FOREHEAD_VISIT],
    ...options,
  });
  async function dispatch(action) {
    await store.dispatch(action);
    await flushPromises();
  }
  return {
    services,
    dispatch,
    commit: (action) => dispatch(commitChange(() => action)),
    widget: services.widgetSnapshot,
  };
}

describe('at launch', () => {
  it('writes the zone, its date and the days left for a premium user', async () => {
    const { widget } = await launchPremiumStore();

    expect(widget.lastSnapshot).toEqual({
      status: 'active',
      writtenOn: '2027-01-10',
      locale: 'en-US',
      premiumThrough: expect.stringMatching(/^2028-01-/),
      upcoming: [
        { zoneLabel: 'Forehead', wearOffDate: '2027-01-30', daysLeft: 20, durationDays: 90 },
      ],
    });
  });

  it('writes no treatment data for a free user', async () => {
    const { services } = await launchStore({ treatments: [FOREHEAD_VISIT] });

    expect(services.widgetSnapshot.lastSnapshot).toEqual({ status: 'locked' });
  });

  it('writes nothing when the stored document is invalid', async () => {
    const services = createTestServices({ isPremium: true });
    services.storage.values.set(DOCUMENT_KEY, '{');

    await launchStore({ services });

    expect(services.widgetSnapshot.lastSnapshot).toBeNull();
  });

  it('lists zones that wear off on the same date together', async () => {
    const treatments = [buildTreatment({ zones: ['crowsFeetR', 'crowsFeetL', 'forehead'] })];

    const { widget } = await launchPremiumStore({ treatments });

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ zoneLabel: 'Forehead, Crow’s feet' }]);
  });

  it('follows the newest record of a zone that has another category active', async () => {
    const treatments = [
      buildTreatment({ daysAgo: 360, zones: [{ ...LIP_FILLER, zoneId: 'chin' }] }),
      buildTreatment({ daysAgo: 10, zones: ['chin'] }),
    ];

    const { widget } = await launchPremiumStore({ treatments });

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ zoneLabel: 'Chin', daysLeft: 80 }]);
  });
});

describe('after a change', () => {
  function buildSaveAction({ zones, ...treatment }) {
    const change = { treatment, zoneTreatments: zones, newProviders: [], newProducts: [] };
    return documentActions.visitSaved(change);
  }

  function buildEndDateAction(endedOn) {
    const zoneTreatmentIds = [FOREHEAD_VISIT.zones[0].id];
    return documentActions.endDateChanged({ zoneTreatmentIds, endedOn });
  }

  it('adds a saved visit’s zone', async () => {
    const { widget, commit } = await launchPremiumStore();

    await commit(buildSaveAction(buildTreatment({ zones: [LIP_FILLER] })));

    expect(widget.lastSnapshot.upcoming).toMatchObject([
      { zoneLabel: 'Forehead', daysLeft: 20 },
      { zoneLabel: 'Lips', daysLeft: 180 },
    ]);
  });

  it('keeps the wear-off date after a touch-up', async () => {
    const { widget, commit } = await launchPremiumStore();

    await commit(buildSaveAction(buildTreatment({ isTouchUp: true })));

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ wearOffDate: '2027-01-30' }]);
  });

  it('counts from the touch-up once the original visit is deleted', async () => {
    const treatments = [FOREHEAD_VISIT, buildTreatment({ daysAgo: 56, isTouchUp: true })];
    const { widget, commit } = await launchPremiumStore({ treatments });

    await commit(documentActions.visitDeleted(FOREHEAD_VISIT.id));

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ wearOffDate: '2027-02-13' }]);
  });

  it('uses a changed duration', async () => {
    const { widget, dispatch } = await launchPremiumStore();

    await dispatch(updateDuration({ zoneIds: ['forehead'], category: 'neurotoxin', days: 75 }));

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ daysLeft: 5 }]);
  });

  it('drops a zone that the user marks as worn off', async () => {
    const { widget, commit } = await launchPremiumStore();

    await commit(buildEndDateAction('2027-01-10'));

    expect(widget.lastSnapshot.upcoming).toEqual([]);
  });

  it('restores the zone when the user undoes "It has worn off"', async () => {
    const { widget, commit } = await launchPremiumStore();
    await commit(buildEndDateAction('2027-01-10'));

    await commit(buildEndDateAction(null));

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ daysLeft: 20 }]);
  });

  it('omits zone names once app lock is on', async () => {
    const { widget, dispatch } = await launchPremiumStore();

    await dispatch(updateSettings({ appLockEnabled: true }));

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ zoneLabel: null, daysLeft: 20 }]);
  });

  it('holds no countdown after all data is deleted', async () => {
    const { widget, commit } = await launchPremiumStore();

    await commit(documentActions.recordsDeleted());

    expect(widget.lastSnapshot.upcoming).toEqual([]);
  });

  it('repeats a failed write at the next clock reading', async () => {
    const { widget, dispatch } = await launchPremiumStore();
    jest.spyOn(widget, 'write').mockRejectedValueOnce(new Error('disk is full'));
    await dispatch(updateSettings({ appLockEnabled: true }));

    await dispatch(refreshClock());

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ zoneLabel: null }]);
  });

  it('does not rewrite an unchanged snapshot', async () => {
    const { widget, commit } = await launchPremiumStore();
    const write = jest.spyOn(widget, 'write');

    await commit(documentActions.providerSaved(buildProvider()));

    expect(write).not.toHaveBeenCalled();
  });
});

describe('as time passes', () => {
  it.each([
    ['2026-05-11', 'Forehead', '19'],
    ['2026-05-30', 'Forehead', '0'],
    ['2026-05-31', 'Lips', '89'],
  ])(
    'shows on %s %s with %s days left, while the app stays closed',
    async (date, title, figure) => {
      const treatments = [buildTreatment({ date: '2026-03-01', zones: ['forehead', LIP_FILLER] })];

      const { widget } = await launchPremiumStore({ now: '2026-05-10T12:00:00', treatments });

      expect(buildWidgetTimeline(widget.lastSnapshot)).toContainEqual({
        date,
        content: expect.objectContaining({ title, figure }),
      });
    },
  );

  it('counts from the new date after midnight', async () => {
    const { widget, services, dispatch } = await launchPremiumStore();
    services.system.setNow('2027-01-11T00:00:01');

    await dispatch(refreshClock());

    expect(widget.lastSnapshot.upcoming).toMatchObject([{ daysLeft: 19 }]);
  });

  it('covers three days of grace after the entitlement expires', async () => {
    const { widget, services, dispatch } = await launchPremiumStore();
    services.billing.entitlement = {
      ...services.billing.entitlement,
      expiresAt: '2027-01-21T02:00:00.000Z',
    };

    await dispatch(appForegrounded());

    expect(widget.lastSnapshot.premiumThrough).toBe('2027-01-23');
  });

  it('overwrites the countdown when the subscription lapses', async () => {
    const { widget, services, dispatch } = await launchPremiumStore();
    services.billing.entitlement = { isPremium: false, productId: null, expiresAt: null };

    await dispatch(appForegrounded());

    expect(widget.lastSnapshot).toEqual({ status: 'locked' });
  });

  it('unlocks when the store reports a subscription', async () => {
    const { widget, services, dispatch } = await launchPremiumStore({ isPremium: false });
    services.billing.grantPremium();

    await dispatch(appForegrounded());

    expect(widget.lastSnapshot.status).toBe('active');
  });
});
