import { findDurationEntry, listDurationEntries, previewWearOffDate } from './durationEntries';
import { buildTreatment, deriveLog, TODAY } from '../../test/builders';

function listEntries(fields) {
  const { timeline, document } = deriveLog(fields);
  return listDurationEntries(timeline.latestCountdowns, document.durationOverrides);
}

it('covers each of the 30 zones once in each of the 3 categories', () => {
  const keys = listEntries().flatMap(({ zoneIds, category }) => zoneIds.map((id) => id + category));

  expect(keys).toHaveLength(90);
  expect(new Set(keys).size).toBe(90);
});

it.each([
  ['forehead', 'neurotoxin', 90],
  ['lips', 'filler', 180],
  ['cheekL', 'filler', 365],
  ['lips', 'biostimulator', 540],
])('gives %s with %s a default of %i days', (zoneId, category, expectedDays) => {
  expect(findDurationEntry(listEntries(), zoneId, category).defaultDays).toBe(expectedDays);
});

it('marks a pair as treated when one side is', () => {
  const entries = listEntries({ treatments: [buildTreatment({ zones: ['masseterR'] })] });

  expect(entries.filter((entry) => entry.isTreated)).toMatchObject([
    { label: 'Masseters', category: 'neurotoxin', countdownStartDate: TODAY },
  ]);
});

it('shows an override that only the right side has', () => {
  const durationOverrides = [{ zoneId: 'cheekR', category: 'filler', days: 300 }];

  const entry = findDurationEntry(listEntries({ durationOverrides }), 'cheekL', 'filler');

  expect(entry.overrideDays).toBe(300);
});

it('has no countdown start once the user has reported the end', () => {
  const treatments = [buildTreatment({ daysAgo: 40, zones: [{ endedOn: TODAY }] })];

  const entry = findDurationEntry(listEntries({ treatments }), 'forehead', 'neurotoxin');

  expect(entry.countdownStartDate).toBeNull();
});

it('finds the treated category when a link names none', () => {
  const treatments = [buildTreatment({ zones: [{ zoneId: 'lips', productId: 'juvederm' }] })];

  expect(findDurationEntry(listEntries({ treatments }), 'lips', undefined).category).toBe('filler');
});

it('finds nothing for an unknown zone id', () => {
  expect(findDurationEntry(listEntries(), 'elbow', 'filler')).toBeUndefined();
});

it.each([
  [71, '2027-01-06'],
  [70, null],
])('previews %d days as %s after a touch-up on day 70', (days, expectedDate) => {
  const treatments = [
    buildTreatment({ daysAgo: 75 }),
    buildTreatment({ daysAgo: 5, isTouchUp: true }),
  ];
  const [entry] = listDurationEntries(deriveLog({ treatments }).timeline.latestCountdowns, []);

  expect(previewWearOffDate(entry, days)).toBe(expectedDate);
});
