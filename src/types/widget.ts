import type { CalendarDate } from './primitives';
import type { TreatedZoneState } from './zone';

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

export interface WidgetCountdownContent {
  kind: 'countdown';
  title: string;
  caption: string;
  /** One line, for the inline Lock Screen widget. */
  summary: string;
  /** The two lines inside the ring. */
  figure: string;
  unit: string;
  /** The filled part of the ring, from 0 to 1. */
  remainingRatio: number;
  state: TreatedZoneState;
  laterRows: { label: string; value: string }[];
}

export interface WidgetMessageContent {
  kind: 'nothingUpcoming' | 'locked';
  title: string;
  caption: string;
  summary: string;
}

/** What a widget draws. It holds no null, because iOS stores it in a property list. */
export type WidgetContent = WidgetCountdownContent | WidgetMessageContent;

/** `content` is shown from the start of `date` until the next entry. */
export interface WidgetTimelineEntry {
  date: CalendarDate;
  content: WidgetContent;
}
