import { parse } from 'papaparse';

import { buildCsv } from './csv';
import { renderReportHtml } from './reportHtml';
import { buildTreatment, deriveLog } from '../../../test/builders';
import { deriveReport } from '../../../test/deriveReport';
import { listRecordsInCurrency } from '../insights/spend';
import { getAverageIntervalDays } from '../insights/visitInterval';
import { sumAmountsByZone } from '../insights/zoneAmounts';
import { sumCents } from '../totals';

/** What Insights, the PDF and the CSV each say about one log. */
function deriveOutputs(treatmentFields, { currency = 'USD', ...tables } = {}) {
  const fields = { treatments: treatmentFields.map(buildTreatment), ...tables };
  const { visits, timeline } = deriveLog(fields);
  const rows = parse(buildCsv(visits, timeline.touchUpRecordIds), { header: true }).data;
  return {
    insights: {
      cents: sumCents(listRecordsInCurrency(visits, currency)),
      intervalDays: getAverageIntervalDays(visits, timeline.touchUpVisitIds),
      amounts: sumAmountsByZone(visits, 'en-US').flatMap(({ products }) =>
        products.map((product) => product.amountText),
      ),
    },
    report: deriveReport(fields),
    getCsvColumn: (name) => rows.map((row) => row[name]),
  };
}

describe('a repeated visit, which copies no lot', () => {
  const { insights, report, getCsvColumn } = deriveOutputs([
    { daysAgo: 95, zones: [{ lotNumber: 'C4821' }] },
    { daysAgo: 0 },
  ]);

  it('counts twice in Insights', () => {
    expect(insights).toEqual({ cents: 48000, intervalDays: 95, amounts: ['40 units'] });
  });

  it('does not show the older lot in the PDF', () => {
    expect(report.zones).toMatchObject([{ state: 'fresh', lot: null }]);
  });

  it('has a lot only in the older CSV row', () => {
    expect(getCsvColumn('lot')).toEqual(['C4821', '']);
  });
});

describe('20 + 20 + 24 units at $12 per unit', () => {
  const zones = ['forehead', 'glabella', { zoneId: 'chin', amount: 24, priceCents: 28800 }];
  const { insights, report, getCsvColumn } = deriveOutputs([{ zones }]);

  it('totals $768 in Insights', () => expect(insights.cents).toBe(76800));

  it('totals $768 in the PDF', () => expect(report.spend.total).toBe('$768'));

  it('prices each CSV row', () => {
    expect(getCsvColumn('price')).toEqual(['240.00', '240.00', '288.00']);
  });
});

describe('three areas for a flat £280, units not told', () => {
  const zones = Object.entries({ forehead: 9334, glabella: 9333, chin: 9333 }).map(
    ([zoneId, priceCents]) => ({ zoneId, priceCents, amount: null, currency: 'GBP' }),
  );
  const { insights, report, getCsvColumn } = deriveOutputs([{ zones }], { currency: 'GBP' });

  it('totals £280 with unknown amounts in Insights', () => {
    expect(insights).toMatchObject({ cents: 28000, amounts: Array(3).fill('Amount unknown') });
  });

  it('invents no dose in the PDF', () => {
    expect(report.zones.map((zone) => zone.dose)).toEqual(Array(3).fill('Amount unknown'));
  });

  it('totals £280 in the PDF', () => expect(report.visits[0].price).toBe('£280'));

  it('leaves the CSV amounts empty', () => expect(getCsvColumn('amount')).toEqual(['', '', '']));
});

const touchUp = { daysAgo: 6, isTouchUp: true, zones: [{ amount: 4, priceCents: 0 }] };

describe('a free 4-unit touch-up 14 days after 20 units', () => {
  const { insights, report, getCsvColumn } = deriveOutputs([
    { daysAgo: 120 },
    { daysAgo: 20 },
    touchUp,
  ]);

  it('adds units but keeps the average interval in Insights', () => {
    expect(insights).toEqual({ cents: 48000, intervalDays: 100, amounts: ['44 units'] });
  });

  it('adds to the dose but keeps the wear-off date in the PDF', () => {
    expect(report.zones).toMatchObject([
      { dose: '20 + 4 units', touchedUpOn: 'Jan 4, 2027', wearOffDate: 'Mar 21, 2027' },
    ]);
  });

  it('is marked in the CSV', () => {
    expect(getCsvColumn('touch_up')).toEqual(['false', 'false', 'true']);
  });
});

describe('a touch-up whose original visit was deleted', () => {
  const { insights, report, getCsvColumn } = deriveOutputs([{ daysAgo: 120 }, touchUp]);

  it('counts in the average interval', () => expect(insights.intervalDays).toBe(114));

  it('starts its own countdown in the PDF', () => {
    expect(report.zones).toMatchObject([
      { dose: '4 units', touchedUpOn: null, wearOffDate: 'Apr 4, 2027' },
    ]);
  });

  it('is not marked in the CSV', () => {
    expect(getCsvColumn('touch_up')).toEqual(['false', 'false']);
  });
});

const filler = { productId: 'juvederm', amount: 1, unitType: 'mL', priceCents: 65000 };

describe('lip filler dissolved on day 40', () => {
  const { insights, report, getCsvColumn } = deriveOutputs([
    { date: '2026-11-01', zones: [{ ...filler, zoneId: 'lips', endedOn: '2026-12-11' }] },
  ]);

  it('keeps its spend in Insights', () => expect(insights.cents).toBe(65000));

  it('is reported as worn off in the PDF', () => {
    expect(report.zones).toMatchObject([
      { state: 'wornOff', wearOffDate: 'Dec 11, 2026', isWearOffReported: true },
    ]);
  });

  it('keeps its CSV row', () => expect(getCsvColumn('price')).toEqual(['650.00']));
});

it('uses an accepted 75-day duration for the next visit in the PDF', () => {
  const { report } = deriveOutputs(
    [{ date: '2026-10-01', zones: [{ endedOn: '2026-12-15' }] }, { date: '2027-01-01' }],
    { durationOverrides: [{ zoneId: 'forehead', category: 'neurotoxin', days: 75 }] },
  );

  expect(report.zones).toMatchObject([{ wearOffDate: 'Mar 17, 2027', isWearOffReported: false }]);
});

describe('chin neurotoxin two months after chin filler', () => {
  const { insights, report, getCsvColumn } = deriveOutputs([
    { daysAgo: 130, zones: [{ ...filler, zoneId: 'chin' }] },
    { daysAgo: 70, zones: ['chin'] },
  ]);

  it('has both amounts in Insights', () => expect(insights.amounts).toEqual(['20 units', '1 mL']));

  it('colours the map of the PDF by the neurotoxin', () => {
    expect(report.zoneStates.get('chin')).toBe('fading');
  });

  it('lists the filler as also active in the PDF', () => {
    expect(renderReportHtml(report)).toMatch(/Botox.*Also active.*Fresh.*Juvéderm/s);
  });

  it('has both products in the CSV', () => {
    expect(getCsvColumn('product')).toEqual(['Juvéderm', 'Botox']);
  });
});
