import { ZONE_AREAS } from '@/data/zoneAreas';
import { ZONE_IDS } from '@/types/zone';

import { formatZoneList, isProfileZone, isZoneId } from './zones';

it('declares ZONE_IDS in the order of the area catalogue', () => {
  expect(ZONE_AREAS.flatMap((area) => area.zones.map((zone) => zone.id))).toEqual(ZONE_IDS);
});

it('names a complete pair once, in catalogue order', () => {
  expect(formatZoneList(['cheekR', 'forehead', 'cheekL'])).toBe('Forehead, Cheeks');
});

it('names the side of an incomplete pair', () => {
  expect(formatZoneList(['cheekR'])).toBe('Right cheek');
});

it('treats only zones without a front view as profile zones', () => {
  expect(ZONE_IDS.filter(isProfileZone)).toEqual([
    'preauricularL',
    'preauricularR',
    'neckSideL',
    'neckSideR',
    'underChin',
  ]);
});

it('rejects an Object.prototype key as a zone id', () => {
  expect(isZoneId('constructor')).toBe(false);
});
