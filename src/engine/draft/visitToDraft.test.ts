import * as fc from 'fast-check';

import { buildTreatment, deriveLog, TODAY } from '../../../test/builders';
import { buildProductIndex } from '../products';
import { buildVisitChange } from './draftToVisit';
import { validateDraft } from './validateDraft';
import { createEditDraft } from './visitToDraft';

function openEdit(fields, locale = 'en-US') {
  const treatment = buildTreatment(fields);
  const [visit] = deriveLog({ treatments: [treatment] }).visits;
  const saveDraft = (draft) =>
    buildVisitChange(draft, {
      visitId: visit.id,
      original: visit,
      products: buildProductIndex([]),
      receiptImageUri: null,
      locale,
      now: visit.updatedAt,
      createId: () => 'new',
    }).zoneTreatments;
  return { storedRows: treatment.zones, draft: createEditDraft(visit, locale), saveDraft };
}

it.each([
  [[12, 12], 1],
  [[12.001, 12], 1],
  [[12, 12.001], 2],
  [[10, 14], 2],
  [[null, null], 1],
  [[null, 12], 2],
  [[9999, 9999], 2],
])('shows a pair with the amounts %j as %d rows', ([leftAmount, rightAmount], expectedCount) => {
  const zones = [
    { zoneId: 'browL', amount: leftAmount },
    { zoneId: 'browR', amount: rightAmount },
  ];

  expect(openEdit({ zones }).draft.rows).toHaveLength(expectedCount);
});

it('saves an unchanged edit as the stored rows', () => {
  const sideArbitrary = fc.record({
    amount: fc.constantFrom(null, 0.001, 0.5, 1.125, 1.126, 1200, 9999),
    priceCents: fc.oneof(fc.nat(2), fc.nat(99_999_999)),
    lotNumber: fc.constantFrom(null, 'C48'),
  });
  fc.assert(
    fc.property(
      fc.tuple(sideArbitrary, sideArbitrary),
      fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
      ([left, right], currency, locale) => {
        const zones = [
          { zoneId: 'browL', currency, ...left },
          { zoneId: 'browR', currency, ...right },
        ];
        const { storedRows, draft, saveDraft } = openEdit({ zones }, locale);

        expect(validateDraft(draft, { locale, maxDate: TODAY }).size).toBe(0);
        expect(saveDraft(draft)).toEqual(storedRows);
      },
    ),
    { numRuns: 1000 },
  );
});

it.each([
  ['2027-01-05', '2027-01-05'],
  ['2027-01-06', null],
])('with the visit moved to %s, stores the reported end as %s', (date, expectedEndedOn) => {
  const { draft, saveDraft } = openEdit({ daysAgo: 40, zones: [{ endedOn: '2027-01-05' }] });

  expect(saveDraft({ ...draft, date })[0].endedOn).toBe(expectedEndedOn);
});
