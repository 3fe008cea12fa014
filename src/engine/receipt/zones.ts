import { ZONE_AREAS } from '@/data/zoneAreas';
import type { ZoneArea, ZoneId } from '@/types/zone';

import { getUniqueValues } from '../collections';
import { compareZoneIds, getZone } from '../zones';
import { createPhraseFinder, getValueEndingAt, getValueStartingAt, listPhrases } from './phrases';
import type { Token } from './tokens';
import { EXTRA_ZONE_NAMES, findSides } from './vocabulary/items';

export const findZoneAreas = createPhraseFinder<ZoneArea>(() => [
  ...ZONE_AREAS.flatMap((area) =>
    [area.label, area.pairLabel ?? area.label, ...area.aliases].map(
      (name) => [name, area] as const,
    ),
  ),
  ...listPhrases(EXTRA_ZONE_NAMES).map(([name, zoneId]) => [name, getZone(zoneId).area] as const),
]);

function listRowZoneIds(tokens: readonly Token[]): ZoneId[] {
  const sides = findSides(tokens);
  const namesBothSides = getUniqueValues(sides.map((side) => side.value)).length === 2;
  return findZoneAreas(tokens).flatMap(({ value: area, startIndex, endIndex }) => {
    const zoneIds = area.zones.map((zone) => zone.id);
    const side = getValueEndingAt(sides, startIndex) ?? getValueStartingAt(sides, endIndex);
    if (!side || namesBothSides) return zoneIds;
    return side === 'left' ? zoneIds.slice(0, 1) : zoneIds.slice(-1);
  });
}

/** In catalogue order. A paired area gives both sides unless one side is named. */
export function findZoneIds(tokenRows: readonly (readonly Token[])[]): ZoneId[] {
  return getUniqueValues(tokenRows.flatMap(listRowZoneIds)).sort(compareZoneIds);
}
