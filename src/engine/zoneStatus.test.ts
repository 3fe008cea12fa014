import { formatDose } from './doseText';
import { getObservedDurationDays } from './zoneDetail';
import { getZoneState, groupCountdownsForList, groupUpcomingCountdowns } from './zoneStatus';
import { buildTreatment, deriveLog, TODAY } from '../../test/builders';
import { setTimeZone } from '../../test/timeZone';

const getStatus = (treatments, fields = {}) => deriveLog({ treatments, ...fields }).statuses[0];
const listZoneIds = (groups) => groups.map((group) => group.map(({ zoneId }) => zoneId));

it.each([
  [53, 'fresh'],
  [54, 'fading'],
  [89, 'fading'],
  [90, 'wornOff'],
])('after %d of 90 days the state is %s', (elapsedDays, expectedState) => {
  expect(getZoneState(elapsedDays, 90)).toBe(expectedState);
});

describe('duration', () => {
  it.each([
    ['forehead', 'botox', 90],
    ['lips', 'botox', 90],
    ['lips', 'restylaneKysse', 180],
    ['chin', 'restylaneKysse', 365],
    ['lips', 'sculptra', 540],
  ])('in %s with %s defaults to %d days', (zoneId, productId, expectedDays) => {
    const status = getStatus([buildTreatment({ zones: [{ zoneId, productId }] })]);

    expect(status.durationDays).toBe(expectedDays);
  });

  it.each([
    ['forehead', 'neurotoxin', 60],
    ['forehead', 'filler', 90],
    ['chin', 'neurotoxin', 90],
  ])('with an override for %s and %s is %d days', (zoneId, category, expectedDays) => {
    const durationOverrides = [{ zoneId, category, days: 60 }];

    expect(getStatus([buildTreatment()], { durationOverrides }).durationDays).toBe(expectedDays);
  });
});

it.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Kiritimati', 'America/Santiago'])(
  'counts calendar days across a daylight saving change in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    const status = getStatus([buildTreatment({ date: '2027-01-15' })], { today: '2027-04-14' });

    expect(status).toMatchObject({ wearOffDate: '2027-04-15', daysLeft: 1 });
  },
);

it('counts no negative elapsed days for a visit dated after today', () => {
  expect(getStatus([buildTreatment({ daysAgo: -1 })]).daysLeft).toBe(90);
});

it('orders visits of one date by createdAt', () => {
  const later = buildTreatment({ id: 'later', createdAt: '2027-01-10T18:00:00.000Z' });
  const earlier = buildTreatment({ id: 'earlier', createdAt: '2027-01-10T09:00:00.000Z' });

  expect(getStatus([later, earlier]).records[0].treatmentId).toBe('later');
});

describe('a touch-up', () => {
  const buildTouchUp = (zone = {}) =>
    buildTreatment({ id: 'touchUp', isTouchUp: true, zones: [{ amount: 4, ...zone }] });

  it('continues a countdown on its last day', () => {
    expect(getStatus([buildTreatment({ daysAgo: 89 }), buildTouchUp()]).daysLeft).toBe(1);
  });

  it('starts a countdown on the wear-off date', () => {
    expect(getStatus([buildTreatment({ daysAgo: 90 }), buildTouchUp()]).daysLeft).toBe(90);
  });

  it('starts a countdown after a reported end', () => {
    const original = buildTreatment({ daysAgo: 30, zones: [{ endedOn: '2027-01-01' }] });

    expect(getStatus([original, buildTouchUp()]).daysLeft).toBe(90);
  });

  it('starts a countdown in another category', () => {
    const treatments = [buildTreatment({ daysAgo: 14 }), buildTouchUp({ productId: 'juvederm' })];

    expect(getStatus(treatments).daysLeft).toBe(365);
  });

  it('counts as a normal visit when it started a countdown', () => {
    expect(deriveLog({ treatments: [buildTouchUp()] }).timeline.touchUpVisitIds.size).toBe(0);
  });

  it.each([
    [{ amount: 4 }, '20 + 4 units'],
    [{ amount: null }, '20 units + amount unknown'],
  ])('of %j reads "%s"', (zone, expectedText) => {
    const { records } = getStatus([buildTreatment({ daysAgo: 14 }), buildTouchUp(zone)]);

    expect(formatDose(records, 'en-US')).toBe(expectedText);
  });
});

it('does not list a worn-off category as also active', () => {
  const filler = buildTreatment({ zones: [{ productId: 'juvederm' }] });

  expect(getStatus([buildTreatment({ daysAgo: 90 }), filler]).alsoActive).toEqual([]);
});

describe('groups', () => {
  const { statuses } = deriveLog({
    treatments: [
      buildTreatment({ daysAgo: 200, zones: ['nose'] }),
      buildTreatment({ daysAgo: 100, zones: ['neck'] }),
      buildTreatment({ daysAgo: 70, zones: ['chin', 'glabella'] }),
      buildTreatment({ daysAgo: 10, zones: ['browL', 'browR'] }),
      buildTreatment({ daysAgo: 20, zones: [{ zoneId: 'lips', endedOn: TODAY }] }),
    ],
  });

  it('lists upcoming ties together and omits worn-off and ended zones', () => {
    expect(listZoneIds(groupUpcomingCountdowns(statuses, TODAY))).toEqual([
      ['glabella', 'chin'],
      ['browL', 'browR'],
    ]);
  });

  it('lists running zones soonest first, then worn-off zones latest first', () => {
    expect(listZoneIds(groupCountdownsForList(statuses))).toEqual([
      ['glabella'],
      ['chin'],
      ['browL', 'browR'],
      ['lips'],
      ['neck'],
      ['nose'],
    ]);
  });
});

it.each([
  [13, null],
  [14, 14],
  [90, null],
  [1095, 1095],
  [1096, null],
])('after an end on day %d offers %s as the duration', (daysAgo, expectedDays) => {
  const status = getStatus([buildTreatment({ daysAgo })]);

  expect(getObservedDurationDays(status, TODAY)).toBe(expectedDays);
});
