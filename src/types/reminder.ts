import type { CalendarDate } from './primitives';
import type { ProductCategory } from './product';
import type { ZoneId } from './zone';

/** Derived from the log and the clock; never stored. */
export interface Reminder {
  id: string;
  /** The record that started the countdown. */
  zoneTreatmentId: string;
  zoneId: ZoneId;
  /** Set when the zone has a more recent record of another category. */
  alsoActiveCategory: ProductCategory | null;
  wearOffDate: CalendarDate;
  fireDate: CalendarDate;
  /** `fireDate` at the reminder hour in the device's time zone, as an ISO timestamp. */
  fireAt: string;
  /** Shared by the reminders of one `fireDate`; null unless `state` is `scheduled`. */
  notificationId: string | null;
  /** `delivered` once `fireAt` has passed; `cancelled` when it is beyond the free limit. */
  state: 'scheduled' | 'delivered' | 'cancelled';
}

/** The time is a local date and hour, which each platform's adapter converts to its trigger. */
export interface NotificationRequest {
  id: string;
  date: CalendarDate;
  hour: number;
  title: string;
  body: string;
  /** The zone that a tap opens. */
  zoneId: ZoneId;
}
