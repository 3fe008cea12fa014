import { ZONE_AREAS } from '@/data/zoneAreas';
import type { ZoneArea, ZoneId } from '@/types/zone';

import { getUniqueValues } from '../collections';
import { compareZoneIds, getZone } from '../zones';
import { createPhraseFinder, listPhrases, type PhraseMatch } from './phrases';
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

type AreaMatch = PhraseMatch<ZoneArea>;

/** The area beside `side`. Punctuation widens a gap, so "cheeks, left brow" gives the brow. */
function findAreaOfSide(
  side: PhraseMatch<unknown>,
  areas: readonly AreaMatch[],
  tokens: readonly Token[],
): AreaMatch | undefined {
  const areaBefore = areas.find(({ endIndex }) => endIndex === side.startIndex);
  const areaAfter = areas.find(({ startIndex }) => startIndex === side.endIndex);
  if (!areaBefore || !areaAfter) return areaBefore ?? areaAfter;
  const getGapBefore = (index: number): number =>
    (tokens[index]?.start ?? 0) - (tokens[index - 1]?.end ?? 0);
  return getGapBefore(side.startIndex) < getGapBefore(side.endIndex) ? areaBefore : areaAfter;
}

function listRowZoneIds(tokens: readonly Token[]): ZoneId[] {
  const areas = findZoneAreas(tokens);
  const pairedAreas = areas.filter(({ value }) => value.zones.length > 1);
  const sides = findSides(tokens).map((side) => ({
    name: side.value,
    area: findAreaOfSide(side, pairedAreas, tokens),
  }));
  return areas.flatMap((area) => {
    const zoneIds = area.value.zones.map((zone) => zone.id);
    const ownSide = sides.find((side) => side.area === area);
    if (!ownSide) return zoneIds;
    // In "left and right masseter", "left" is beside no area and applies to this one too.
    const hasOppositeSide = sides.some(
      (side) => side.name !== ownSide.name && (side.area === undefined || side.area === area),
    );
    if (hasOppositeSide) return zoneIds;
    return ownSide.name === 'left' ? zoneIds.slice(0, 1) : zoneIds.slice(-1);
  });
}

/** In catalogue order. A paired area gives both sides unless one side is named. */
export function findZoneIds(tokenRows: readonly (readonly Token[])[]): ZoneId[] {
  return getUniqueValues(tokenRows.flatMap(listRowZoneIds)).sort(compareZoneIds);
}
