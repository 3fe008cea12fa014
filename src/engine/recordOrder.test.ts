import { buildTreatment, deriveLog } from '../../test/builders';

it('puts the visit stored last first when date and createdAt are equal', () => {
  const treatments = [buildTreatment({ id: 'storedFirst' }), buildTreatment({ id: 'storedLast' })];

  expect(deriveLog({ treatments }).visits.map(({ id }) => id)).toEqual([
    'storedLast',
    'storedFirst',
  ]);
});

it('follows a category that is treated again after another category', () => {
  const treatments = [
    buildTreatment({ daysAgo: 120, zones: [{ zoneId: 'chin', productId: 'botox' }] }),
    buildTreatment({ daysAgo: 60, zones: [{ zoneId: 'chin', productId: 'juvedermVoluma' }] }),
    buildTreatment({ daysAgo: 10, zones: [{ zoneId: 'chin', productId: 'botox' }] }),
  ];

  expect(deriveLog({ treatments }).statuses).toMatchObject([
    { category: 'neurotoxin', daysLeft: 80 },
  ]);
});
