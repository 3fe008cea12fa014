import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { buildCsv } from './csv';
import { buildProvider, buildTreatment, deriveLog } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone';

function buildText(treatmentFields, providerName = 'Larkspur Clinic') {
  const { visits, timeline } = deriveLog({
    providers: [buildProvider({ id: 'provider', name: providerName })],
    treatments: treatmentFields.map((fields) =>
      buildTreatment({ providerId: 'provider', ...fields }),
    ),
  });
  return buildCsv(visits, timeline.touchUpRecordIds);
}

const parseRows = (text) => parse(text, { header: true, delimiter: ',' }).data;
const buildRow = (fields, providerName) => parseRows(buildText([fields], providerName))[0];

it('writes one byte order mark, the header and CRLF-separated rows', () => {
  const zones = [{ zoneId: 'crowsFeetL', amount: 12.5, lotNumber: 'C4821' }];

  expect(buildText([{ date: '2026-11-01', zones }])).toBe(
    '\uFEFFdate,provider,zone,product,amount,unit,price,lot,currency,touch_up,notes\r\n' +
      '2026-11-01,Larkspur Clinic,Left crow’s feet,Botox,12.5,units,240.00,C4821,USD,false,',
  );
});

it('orders rows from the oldest visit', () => {
  const rows = parseRows(buildText([{ date: '2026-11-01' }, { date: '2025-02-03' }]));

  expect(rows.map((row) => row.date)).toEqual(['2025-02-03', '2026-11-01']);
});

it('names a missing provider "Unspecified"', () => {
  expect(buildRow({ providerId: null }).provider).toBe('Unspecified');
});

it('keeps 1 January west of UTC', () => {
  setTimeZone('America/Los_Angeles');

  expect(buildRow({ date: '2027-01-01' }).date).toBe('2027-01-01');
});

it.each([
  ['JPY', 45000, '45000'],
  ['KWD', 85125, '85.125'],
  ['USD', 24000, '240.00'],
  ['USD', 1999, '19.99'],
  ['EUR', 125050, '1250.50'],
  ['USD', 0, '0.00'],
  ['KWD', 99_999_999_001, '99999999.001'],
])('writes %s %i minor units as %s', (currency, priceCents, price) => {
  expect(buildRow({ zones: [{ currency, priceCents }] })).toMatchObject({ price, currency });
});

describe('a visit with quotes, commas, accents and a line break', () => {
  const fields = { notes: 'First line\nsecond, "quoted"', zones: ['forehead', 'glabella'] };
  const providerName = 'North, "Main" Clínica';

  it('keeps the column count of the header in every row', () => {
    const { data } = parse(buildText([fields], providerName), { delimiter: ',' });

    expect(data.map((row) => row.length)).toEqual([11, 11, 11]);
  });

  it('keeps the text', () => {
    expect(buildRow(fields, providerName)).toMatchObject({
      provider: 'North, "Main" Clínica',
      notes: 'First line\nsecond, "quoted"',
    });
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t1', '＝1+1', '=1+1\nsecond line'])(
  'keeps %j as text in the provider, lot and notes',
  (text) => {
    const row = buildRow({ notes: text, zones: [{ lotNumber: text }] }, text);

    expect([row.provider, row.lot, row.notes]).toEqual(Array(3).fill(`'${text}`));
  },
);

it('reads back any note that starts with a letter', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'é', '😀', ',', '"', '\n', '\r\n', ' ') });

  fc.assert(
    fc.property(text, (suffix) => {
      expect(buildRow({ notes: `N${suffix}` }).notes).toBe(`N${suffix}`);
    }),
  );
});

it('marks only the rows of a touch-up that continued a countdown', () => {
  const text = buildText([{ daysAgo: 14 }, { isTouchUp: true, zones: ['forehead', 'chin'] }]);

  expect(parseRows(text).map((row) => row.touch_up)).toEqual(['false', 'true', 'false']);
});
