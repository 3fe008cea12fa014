import { ZONE_AREAS } from '@/data/zoneAreas';
import { ZONE_IDS, type Zone, type ZoneArea, type ZoneId } from '@/types/zone';

import { getUniqueValues, groupBy } from './collections';

function buildZones(area: ZoneArea): Zone[] {
  return area.zones.map(({ id, views }, index) => {
    const oppositeZoneId = area.zones.find((zone) => zone.id !== id)?.id ?? null;
    const side = index === 0 ? 'Left' : 'Right';
    const label = oppositeZoneId ? `${side} ${area.label.toLowerCase()}` : area.label;
    return { id, label, view: views[0] ?? 'front', views, area, oppositeZoneId };
  });
}

const ZONES_BY_ID = Object.fromEntries(
  ZONE_AREAS.flatMap(buildZones).map((zone) => [zone.id, zone]),
) as Record<ZoneId, Zone>;

const ZONE_INDEXES = Object.fromEntries(ZONE_IDS.map((id, index) => [id, index])) as Record<
  ZoneId,
  number
>;

export function getZone(zoneId: ZoneId): Zone {
  return ZONES_BY_ID[zoneId];
}

export function isZoneId(value: unknown): value is ZoneId {
  return ZONE_IDS.some((zoneId) => zoneId === value);
}

export function isProfileZone(zoneId: ZoneId): boolean {
  return !getZone(zoneId).views.includes('front');
}

/** `zoneId` and its opposite side, if it has one, left first. */
export function getAreaZoneIds(zoneId: ZoneId): ZoneId[] {
  return getZone(zoneId).area.zones.map((zone) => zone.id);
}

/** Orders zones as the catalogue does. */
export function compareZoneIds(first: ZoneId, second: ZoneId): number {
  return ZONE_INDEXES[first] - ZONE_INDEXES[second];
}

/** Lists zones in catalogue order and names a complete pair once: "Forehead, Crow’s feet". */
export function formatZoneList(zoneIds: readonly ZoneId[]): string {
  const zones = getUniqueValues(zoneIds).sort(compareZoneIds).map(getZone);
  return [...groupBy(zones, (zone) => zone.area).values()]
    .map(([zone, oppositeZone]) => (oppositeZone ? zone.area.pairLabel : zone.label))
    .join(', ');
}

/** Puts both sides of a pair, and every item of one zone, into one group. */
export function groupByArea<Item extends { zoneId: ZoneId }>(
  items: readonly Item[],
): [Item, ...Item[]][] {
  return [...groupBy(items, (item) => getZone(item.zoneId).area).values()];
}

/** Groups the two sides of a pair when `getMergeKey` is equal for both; other items stay alone. */
export function groupPairs<Item extends { zoneId: ZoneId }>(
  items: readonly Item[],
  getMergeKey: (item: Item) => string,
): [Item, ...Item[]][] {
  const getKey = (item: Item): string => `${getZone(item.zoneId).area.label}|${getMergeKey(item)}`;
  return [...groupBy(items, getKey).values()];
}
