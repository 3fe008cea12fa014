import { EMPTY_HISTORY_FILTER, filterVisits } from './history';
import { buildTreatment, deriveLog } from '../../test/builders';

function countMatches(zones, criteria) {
  const { visits } = deriveLog({ treatments: [buildTreatment({ zones })] });
  return filterVisits(visits, { ...EMPTY_HISTORY_FILTER, ...criteria }).length;
}

it('matches the opposite side of the chosen zone', () => {
  expect(countMatches(['browR'], { zoneId: 'browL' })).toBe(1);
});

it('does not match a product that the visit used in another zone', () => {
  const zones = [
    { zoneId: 'forehead', productId: 'botox' },
    { zoneId: 'chin', productId: 'dysport' },
  ];

  expect(countMatches(zones, { zoneId: 'chin', productId: 'botox' })).toBe(0);
});
