import { getMaxDate, validateDraft } from './validateDraft';
import { buildDraft } from '../../../test/buildDraft';
import { TODAY } from '../../../test/builders';

const listErrorPaths = (fields) => [
  ...validateDraft(buildDraft(fields), { locale: 'en-US', maxDate: TODAY }).keys(),
];

it('accepts every field at its limit', () => {
  const rows = [{ amountText: '9999', priceText: '99,999,999', lotNumber: 'L'.repeat(40) }];

  expect(listErrorPaths({ date: '1990-01-01', notes: 'n'.repeat(2000), rows })).toEqual([]);
});

it.each([
  ['date', { date: '1989-12-31' }],
  ['notes', { notes: 'n'.repeat(2001) }],
  ['rows.0.amountText', { rows: [{ amountText: '' }] }],
  ['rows.0.amountText', { rows: [{ amountText: '9999.001' }] }],
  ['rows.0.amountText', { rows: [{ amountText: '0.001', zoneIds: ['browL', 'browR'] }] }],
  ['rows.0.priceText', { rows: [{ priceText: '' }] }],
  ['rows.0.priceText', { rows: [{ priceText: '99999999.01' }] }],
  ['totalText', { priceMode: 'total' }],
  ['rateTexts.botox_units', { priceMode: 'perUnit' }],
  ['rateTexts.botox_units', { priceMode: 'perUnit', rateTexts: { botox_units: '5000000' } }],
])('reports only %s (case %#)', (expectedPath, fields) => {
  expect(listErrorPaths(fields)).toEqual([expectedPath]);
});

it('allows the date of a stored visit that is after today', () => {
  expect(getMaxDate('2027-01-10', { date: '2027-01-11' })).toBe('2027-01-11');
});
