import { ZONE_IDS } from '@/types/zone';

import { chooseView, FACE_DRAWINGS } from './faceDrawings';
import { getZone } from './zones';

describe.each(['front', 'left', 'right'])('the %s view', (view) => {
  const { zones } = FACE_DRAWINGS[view];

  it('draws exactly the zones that the catalogue lists for it', () => {
    const expectedZoneIds = ZONE_IDS.filter((zoneId) => getZone(zoneId).views.includes(view));

    expect(zones.map(({ id }) => id).sort()).toEqual(expectedZoneIds.sort());
  });
});

it.each([
  [['forehead'], 'front'],
  [['forehead', 'neckSideL'], 'left'],
  [['underChin'], 'right'],
])('shows %j in the %s view', (zoneIds, expectedView) => {
  expect(chooseView(zoneIds)).toBe(expectedView);
});
