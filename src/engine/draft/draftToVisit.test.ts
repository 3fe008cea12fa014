import { buildDraft } from '../../../test/buildDraft';
import { buildTreatment, deriveLog, TODAY } from '../../../test/builders';
import { buildProductIndex, createCustomProduct } from '../products';
import { buildVisitChange } from './draftToVisit';
import { createEditDraft, createRepeatDraft } from './visitToDraft';

const buildVisit = (fields) => deriveLog({ treatments: [buildTreatment(fields)] }).visits[0];

function saveDraft(draft, original = undefined) {
  return buildVisitChange(draft, {
    visitId: original?.id ?? 'newVisit',
    original,
    products: buildProductIndex([]),
    receiptImageUri: null,
    locale: 'en-US',
    now: '2027-01-10T12:00:00.000Z',
    createId: () => 'newRecord',
  });
}

describe('an edit', () => {
  it('keeps createdAt', () => {
    const visit = buildVisit({ createdAt: '2026-05-01T09:00:00.000Z' });

    const { treatment } = saveDraft(createEditDraft(visit, 'en-US'), visit);

    expect(treatment.createdAt).toBe('2026-05-01T09:00:00.000Z');
  });

  it('keeps isTouchUp', () => {
    const visit = buildVisit({ isTouchUp: true });

    const { treatment } = saveDraft(createEditDraft(visit, 'en-US'), visit);

    expect(treatment.isTouchUp).toBe(true);
  });

  it.each([
    ['dysport', 'units', '2027-01-05'],
    ['juvedermVoluma', 'mL', null],
  ])('from Botox to %s in %s stores endedOn as %s', (productId, unitType, expectedEndedOn) => {
    const visit = buildVisit({ daysAgo: 40, zones: [{ endedOn: '2027-01-05' }] });
    const draft = buildDraft({ date: visit.date, rows: [{ productId, unitType }] });

    expect(saveDraft(draft, visit).zoneTreatments[0].endedOn).toBe(expectedEndedOn);
  });
});

it('stores the repeat of a touch-up as a normal visit', () => {
  const options = { today: TODAY, locale: 'en-US', canSelectProfileZones: true };
  const draft = createRepeatDraft(buildVisit({ isTouchUp: true }), options);

  expect(saveDraft(draft).treatment.isTouchUp).toBe(false);
});

it('stores no custom product that no row uses', () => {
  const product = createCustomProduct({
    id: 'custom',
    brandName: 'Novatox',
    category: 'neurotoxin',
    syringeSizeMl: null,
  });

  expect(saveDraft(buildDraft({ newProducts: [product] })).newProducts).toEqual([]);
});

it('stores an amount whose thousandths are inexact in floating point', () => {
  const draft = buildDraft({ rows: [{ amountText: '2.01' }] });

  expect(saveDraft(draft).zoneTreatments[0].amount).toBe(2.01);
});
