import { listMatchingSides, listRelatedStatuses } from './zoneDetail';
import { buildTreatment, deriveLog } from '../../test/builders';

const listZoneIds = (statuses) => statuses.map(({ zoneId }) => zoneId);

describe('listMatchingSides', () => {
  it('lists the given side, then the opposite side that was treated alike', () => {
    const { statuses } = deriveLog({ treatments: [buildTreatment({ zones: ['browL', 'browR'] })] });

    expect(listZoneIds(listMatchingSides(statuses, statuses[1]))).toEqual(['browR', 'browL']);
  });

  it('omits an opposite side that was treated on another date', () => {
    const { statuses } = deriveLog({
      treatments: [
        buildTreatment({ zones: ['browL'] }),
        buildTreatment({ daysAgo: 30, zones: ['browR'] }),
      ],
    });

    expect(listZoneIds(listMatchingSides(statuses, statuses[0]))).toEqual(['browL']);
  });
});

it('relates the opposite side although its wear-off date differs', () => {
  const { statuses } = deriveLog({
    treatments: [
      buildTreatment({ zones: ['browL'] }),
      buildTreatment({ daysAgo: 30, zones: ['browR', 'chin'] }),
    ],
  });

  expect(listZoneIds(listRelatedStatuses(statuses, statuses[0]))).toEqual(['browR']);
});

it.each([
  [89, 1],
  [90, 0],
])('on day %i of 90, lists %i older countdowns as ended early', (daysAgo, expectedCount) => {
  const { statuses } = deriveLog({
    treatments: [
      buildTreatment({ daysAgo, zones: [{ zoneId: 'chin', endedOn: '2026-12-01' }] }),
      buildTreatment({ zones: [{ zoneId: 'chin', productId: 'juvedermVoluma' }] }),
    ],
  });

  expect(statuses[0].endedEarly).toHaveLength(expectedCount);
});
