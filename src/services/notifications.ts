import type { NotificationRequest } from '@/types/reminder';

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  /** True where the system suspends an app that is unused for months, and drops its alarms. */
  canHibernate: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** On Android this can include a request whose alarm the system has dropped. */
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
  /**
   * Reports each tap once, including one made before the call, such as the tap that launched the
   * app. `zoneId` is not validated. Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (zoneId: unknown) => void): () => void;
}
