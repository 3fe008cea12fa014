import { selectZoneStatuses } from './selectors';
import { deleteVisit, endCountdowns, saveVisit } from './visitThunks';
import { buildDraft } from '../../test/buildDraft';
import { buildTreatment, buildTreatments } from '../../test/builders';
import { launchStore } from '../../test/launchStore';

const PREMIUM_REQUIRED = { ok: false, failure: 'premiumRequired' };
const PROFILE_DRAFT = buildDraft({ rows: [{ zoneIds: ['underChin'] }] });

it('refuses a fourth visit on free', async () => {
  const { store } = await launchStore({ treatments: buildTreatments({ count: 3 }) });

  expect(await store.dispatch(saveVisit('new', buildDraft()))).toEqual(PREMIUM_REQUIRED);
});

it('allows an edit above the free cap', async () => {
  const treatments = buildTreatments({ count: 5 });
  const { store } = await launchStore({ treatments });

  expect(await store.dispatch(saveVisit(treatments[0].id, buildDraft()))).toEqual({ ok: true });
});

it('refuses a new profile zone on free', async () => {
  const { store } = await launchStore();

  expect(await store.dispatch(saveVisit('new', PROFILE_DRAFT))).toEqual(PREMIUM_REQUIRED);
});

it('allows a profile zone that the edited visit already has', async () => {
  const treatments = [buildTreatment({ id: 'visit', zones: ['underChin'] })];
  const { store } = await launchStore({ treatments });

  expect(await store.dispatch(saveVisit('visit', PROFILE_DRAFT))).toEqual({ ok: true });
});

it('refuses a provider that no longer exists', async () => {
  const { store } = await launchStore();

  const result = await store.dispatch(saveVisit('new', buildDraft({ providerId: 'deleted' })));

  expect(result).toEqual({ ok: false, failure: 'invalidInput' });
});

it('stores no provider that was added and then deselected', async () => {
  const { store } = await launchStore();

  await store.dispatch(
    saveVisit('new', buildDraft({ newProviders: [{ id: 'a', name: 'Unused' }] })),
  );

  expect(store.getState().document.providers).toEqual([]);
});

it.each(['2026-12-30', '2027-01-11'])(
  'refuses %s as the end of a 10-day countdown',
  async (date) => {
    const { store } = await launchStore({ treatments: [buildTreatment({ daysAgo: 10 })] });

    const result = await store.dispatch(endCountdowns(selectZoneStatuses(store.getState()), date));

    expect(result).toEqual({ ok: false, failure: 'invalidInput' });
  },
);

describe('a countdown with a touch-up', () => {
  async function endCountdown(endedOn) {
    const touchUp = buildTreatment({ id: 'touchUp', date: '2027-01-05', isTouchUp: true });
    const { store } = await launchStore({ treatments: [buildTreatment({ daysAgo: 20 }), touchUp] });
    await store.dispatch(endCountdowns(selectZoneStatuses(store.getState()), endedOn));
    return store;
  }

  it('stays ended after the touch-up is deleted', async () => {
    const store = await endCountdown('2027-01-10');

    await store.dispatch(deleteVisit('touchUp'));

    expect(selectZoneStatuses(store.getState())[0].state).toBe('wornOff');
  });

  it('keeps the touch-up when it ends on the touch-up’s date', async () => {
    const store = await endCountdown('2027-01-05');

    expect(selectZoneStatuses(store.getState())[0].records).toHaveLength(2);
  });
});
