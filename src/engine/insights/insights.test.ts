import * as fc from 'fast-check';

import { ZONE_IDS } from '@/types/zone';

import { buildTreatment, deriveLog, TODAY } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone';
import { sumBy } from '../collections';
import { buildRecentPeriod, buildYearPeriod } from './period';
import {
  listCurrencies,
  listRecordsInCurrency,
  sumSpendByBrand,
  sumSpendByMonth,
  sumSpendByZone,
} from './spend';
import { sumCents } from '../totals';
import { getAverageIntervalDays } from './visitInterval';
import { sumAmountsByZone } from './zoneAmounts';

const deriveVisits = (...fields) => deriveLog({ treatments: fields.map(buildTreatment) }).visits;
const deriveRecords = (...zones) => deriveVisits({ zones })[0].records;
const listLabelledCents = (groups) => groups.map(({ label, cents }) => [label, cents]);

describe('the 90-day window', () => {
  it.each([
    [0, 1],
    [90, 1],
    [91, 0],
    [-1, 1],
  ])('with a visit aged %i days holds %i visits', (daysAgo, visitCount) => {
    const period = buildRecentPeriod(deriveVisits({ daysAgo }), 90, TODAY);

    expect(period.visits).toHaveLength(visitCount);
  });

  it('charts each month that it touches, across the new year', () => {
    const { months } = buildRecentPeriod([], 90, '2027-01-10');

    expect(months).toEqual(['2026-10-01', '2026-11-01', '2026-12-01', '2027-01-01']);
  });

  it('charts the month of a visit dated after today', () => {
    const { months } = buildRecentPeriod(deriveVisits({ date: '2027-02-01' }), 90, '2027-01-31');

    expect(months.at(-1)).toBe('2027-02-01');
  });
});

describe('a $240 visit on 2027-01-01, west of UTC', () => {
  function getMonthlySpend(year) {
    setTimeZone('America/Los_Angeles');
    const { visits, months } = buildYearPeriod(deriveVisits({ date: '2027-01-01' }), year);
    return sumSpendByMonth(listRecordsInCurrency(visits, 'USD'), months);
  }

  it('adds nothing to 2026', () => {
    expect(getMonthlySpend(2026).map(({ cents }) => cents)).toEqual(Array(12).fill(0));
  });

  it('counts in January 2027', () => {
    expect(getMonthlySpend(2027)[0]).toEqual({ month: '2027-01-01', cents: 24000 });
  });
});

describe('spend', () => {
  it('groups products by brand family, largest first', () => {
    const records = deriveRecords(
      { zoneId: 'forehead', productId: 'botox', priceCents: 300 },
      { zoneId: 'lips', productId: 'juvedermVolbella', priceCents: 200 },
      { zoneId: 'chin', productId: 'juvedermVolux', priceCents: 200 },
    );

    expect(listLabelledCents(sumSpendByBrand(records))).toEqual([
      ['Juvéderm', 400],
      ['Botox', 300],
    ]);
  });

  it('groups products without a brand as "Brand unknown"', () => {
    const records = deriveRecords(
      { zoneId: 'forehead', productId: 'unknownNeurotoxin' },
      { zoneId: 'lips', productId: 'unknownFiller' },
    );

    expect(listLabelledCents(sumSpendByBrand(records))).toEqual([['Brand unknown', 48000]]);
  });

  it('adds the sides of a pair and names a lone side', () => {
    const records = deriveRecords('cheekL', 'cheekR', 'templeR');

    expect(listLabelledCents(sumSpendByZone(records))).toEqual([
      ['Cheeks', 48000],
      ['Right temple', 24000],
    ]);
  });

  it.each([
    ['USD', ['USD', 'JPY']],
    ['EUR', ['JPY', 'USD']],
  ])('with the preferred currency %s lists %j', (preferredCurrency, expectedCurrencies) => {
    const visits = deriveVisits({ daysAgo: 1, zones: [{ currency: 'JPY' }] }, { daysAgo: 9 });

    expect(listCurrencies(visits, preferredCurrency)).toEqual(expectedCurrencies);
  });

  it('sums by month, by brand and by zone to the total of each year and currency', () => {
    const currencies = ['USD', 'JPY', 'KWD'];
    const zone = fc.record({
      zoneId: fc.constantFrom(...ZONE_IDS),
      productId: fc.constantFrom('botox', 'juvederm', 'juvedermVoluma', 'unknownFiller'),
      priceCents: fc.nat(9_999_999_900),
    });
    const treatment = fc
      .record({
        daysAgo: fc.nat(740),
        isTouchUp: fc.boolean(),
        currency: fc.constantFrom(...currencies),
        zones: fc.uniqueArray(zone, { minLength: 1, maxLength: 5, selector: (row) => row.zoneId }),
      })
      .map(({ currency, zones, ...fields }) =>
        buildTreatment({ ...fields, zones: zones.map((row) => ({ ...row, currency })) }),
      );
    const year = fc.constantFrom(2025, 2026, 2027);
    const history = fc.array(treatment, { maxLength: 60, size: 'max' });

    fc.assert(
      fc.property(history, year, fc.constantFrom(...currencies), (treatments, year, currency) => {
        const expectedCents = treatments
          .filter(({ date }) => date.startsWith(String(year)))
          .flatMap(({ zones }) => zones.filter((row) => row.currency === currency))
          .reduce((total, row) => total + row.priceCents, 0);
        const { visits, months } = buildYearPeriod(deriveLog({ treatments }).visits, year);
        const records = listRecordsInCurrency(visits, currency);
        const sumGroups = (groups) => sumBy(groups, ({ cents }) => cents);

        expect(sumCents(records)).toBe(expectedCents);
        expect(sumGroups(sumSpendByMonth(records, months))).toBe(expectedCents);
        expect(sumGroups(sumSpendByBrand(records))).toBe(expectedCents);
        expect(sumGroups(sumSpendByZone(records))).toBe(expectedCents);
      }),
    );
  });
});

describe('the average interval', () => {
  it.each([
    ['is null without visits', [], null],
    ['is null for one visit', [10], null],
    ['is null for two visits on one date', [10, 10], null],
    ['is the mean gap', [0, 30, 120], 60],
    ['counts a date once', [0, 0, 90], 90],
    ['rounds to whole days', [0, 10, 21], 11],
  ])('%s', (_name, ages, expectedDays) => {
    const visits = deriveVisits(...ages.map((daysAgo) => ({ daysAgo })));

    expect(getAverageIntervalDays(visits, new Set())).toBe(expectedDays);
  });
});

describe('units per zone', () => {
  const getProducts = (...fields) => sumAmountsByZone(deriveVisits(...fields), 'en-US')[0].products;

  it('keeps the units of each product apart', () => {
    const products = getProducts(
      { daysAgo: 1, zones: [{ productId: 'dysport', amount: 50 }] },
      { daysAgo: 100 },
      { daysAgo: 200 },
    );

    expect(products).toMatchObject([
      { productName: 'Dysport', amountText: '50 units' },
      { productName: 'Botox', amountText: '40 units' },
    ]);
  });

  it('adds 0.1 and 0.2 mL to exactly 0.3 mL', () => {
    const buildVisitFields = (amount) => ({
      zones: [{ productId: 'juvederm', unitType: 'mL', amount }],
    });

    expect(getProducts(buildVisitFields(0.1), buildVisitFields(0.2))).toMatchObject([
      { amountText: '0.3 mL' },
    ]);
  });

  it('gives the amount of each side of a pair', () => {
    const zones = [
      { zoneId: 'crowsFeetL', amount: 12 },
      { zoneId: 'crowsFeetR', amount: 10 },
    ];

    expect(getProducts({ zones })).toMatchObject([
      { amountText: '22 units', note: 'Left 12 units, right 10 units' },
    ]);
  });

  it('says that a total lacks some amounts', () => {
    expect(getProducts({}, { zones: [{ amount: null }] })).toMatchObject([
      { amountText: '20 units', note: 'Some amounts missing' },
    ]);
  });
});
