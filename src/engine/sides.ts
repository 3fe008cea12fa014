import type { ZoneRecord } from './visits';
import { getAreaZoneIds } from './zones';

interface SideTexts {
  left: string;
  right: string;
}

/** Formats each side of one area's `records`. Null unless they cover both sides of a pair. */
export function formatEachSide(
  records: readonly ZoneRecord[],
  formatRecords: (sideRecords: readonly ZoneRecord[]) => string,
): SideTexts | null {
  const [left, right] = (records[0] ? getAreaZoneIds(records[0].zoneId) : []).map((zoneId) =>
    records.filter((record) => record.zoneId === zoneId),
  );
  if (!left?.length || !right?.length) return null;
  return { left: formatRecords(left), right: formatRecords(right) };
}

/** "12 units each side", or "Left 12 units, right 10 units". */
export function joinSides({ left, right }: SideTexts): string {
  return left === right ? `${left} each side` : `Left ${left}, right ${right}`;
}
