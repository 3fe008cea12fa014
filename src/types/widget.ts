import type { CalendarDate } from './primitives';

/** The zones that wear off on one date. */
export interface WidgetCountdown {
  /** Null while app lock is on. */
  zoneLabel: string | null;
  wearOffDate: CalendarDate;
  /** Counted from the snapshot's `writtenOn`. */
  daysLeft: number;
  durationDays: number;
}

export interface ActiveWidgetSnapshot {
  status: 'active';
  writtenOn: CalendarDate;
  locale: string;
  /** The last date that the cached entitlement covers; null when it does not expire. */
  premiumThrough: CalendarDate | null;
  /** Soonest first. */
  upcoming: WidgetCountdown[];
}

/** Everything that leaves the app's own storage for the widgets. */
export type WidgetSnapshotData = ActiveWidgetSnapshot | { status: 'locked' };
