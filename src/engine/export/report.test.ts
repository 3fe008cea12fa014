import { buildProvider, buildTreatment, buildTreatments } from '../../../test/builders';
import { deriveReport } from '../../../test/deriveReport';
import { createCustomProduct } from '../products';
import { renderReportHtml } from './reportHtml';

const deriveZones = (...zones) => deriveReport({ treatments: [buildTreatment({ zones })] }).zones;
const renderHtml = (fields) => renderReportHtml(deriveReport(fields));

describe('the report', () => {
  it('gives the state, last product, dose, lot and dates of a zone', () => {
    const treatments = [
      buildTreatment({ daysAgo: 200, zones: [{ productId: 'xeomin', lotNumber: 'OLD' }] }),
      buildTreatment({ daysAgo: 70, zones: [{ amount: 18, lotNumber: 'C4821' }] }),
    ];

    expect(deriveReport({ treatments }).zones).toMatchObject([
      {
        label: 'Forehead',
        state: 'fading',
        product: 'Botox',
        dose: '18 units',
        lot: 'C4821',
        treatedOn: 'Nov 1, 2026',
        wearOffDate: 'Jan 30, 2027',
      },
    ]);
  });

  it('gives the dose per side for a pair that was treated alike', () => {
    expect(deriveZones('masseterL', 'masseterR')).toMatchObject([
      { label: 'Masseters', isPair: true, dose: '20 units each side' },
    ]);
  });

  it.each([{ amount: 25 }, { lotNumber: 'B2' }])(
    'lists each side when the right side has %j',
    (difference) => {
      const zones = deriveZones('masseterL', { zoneId: 'masseterR', ...difference });

      expect(zones.map((zone) => zone.label)).toEqual(['Left masseter', 'Right masseter']);
    },
  );

  it('lists the 5 newest visits', () => {
    const { visits } = deriveReport({ treatments: buildTreatments({ count: 7 }) });

    expect(visits.map((visit) => visit.date)).toEqual([
      'Dec 31, 2026',
      'Dec 1, 2026',
      'Nov 1, 2026',
      'Oct 2, 2026',
      'Sep 2, 2026',
    ]);
  });

  it('totals the current calendar year, each currency apart', () => {
    const treatments = [
      buildTreatment({ date: '2026-12-31' }),
      buildTreatment({ date: '2027-01-01' }),
      buildTreatment({ date: '2027-01-05', zones: [{ currency: 'JPY', priceCents: 45000 }] }),
    ];

    expect(deriveReport({ treatments }).spend).toEqual({
      title: 'Spent in 2027',
      visitCount: '2 visits',
      total: '¥45,000 · $240',
    });
  });

  it('shows zero for a year without visits', () => {
    const { spend } = deriveReport({ treatments: [buildTreatment({ date: '2026-12-31' })] });

    expect(spend).toMatchObject({ visitCount: 'No visits yet this year', total: '$0' });
  });
});

describe('the HTML', () => {
  it('prints markup in a provider, clinic, product or lot literally', () => {
    const text = '<i>A & B</i>';
    const html = renderHtml({
      providers: [buildProvider({ id: 'provider', name: text, clinic: text })],
      customProducts: [
        createCustomProduct({
          id: 'custom',
          brandName: text,
          category: 'neurotoxin',
          syringeSizeMl: null,
        }),
      ],
      treatments: [
        buildTreatment({
          providerId: 'provider',
          zones: [{ productId: 'custom', lotNumber: text }],
        }),
      ],
    });

    expect(html).not.toContain('<i>');
    expect(html.match(/&lt;i&gt;A &amp; B&lt;\/i&gt;/g)).toHaveLength(5);
  });

  it('holds no price when spend is left out', () => {
    const html = renderHtml({ treatments: [buildTreatment()], includesSpend: false });

    expect(html).not.toMatch(/\$|Spent|Cost/);
  });

  it('leaves out notes', () => {
    const html = renderHtml({ treatments: [buildTreatment({ notes: 'Private remark' })] });

    expect(html).not.toContain('Private remark');
  });

  it('spells out both sides of a pair', () => {
    const html = renderHtml({ treatments: [buildTreatment({ zones: ['cheekL', 'cheekR'] })] });

    expect(html).toContain('<b>Cheeks</b><small>Left and right</small>');
  });

  it('hatches a fading zone in each view that shows it', () => {
    const html = renderHtml({ treatments: [buildTreatment({ daysAgo: 70, zones: ['cheekL'] })] });

    expect(html.match(/(?<=<clipPath id=")\w+-\w+/g)).toEqual(['left-cheekL', 'front-cheekL']);
  });

  it('refers to no script, external font or image', () => {
    const html = renderHtml({ treatments: buildTreatments({ count: 3 }) });

    expect(html).not.toMatch(/<script|<link|src=|href=|@import|url\((?!#)/);
  });

  it('says that an empty log has nothing in it', () => {
    expect(renderHtml()).toContain('Nothing logged yet.');
  });
});
