export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Removes delivered notifications from the notification centre. */
  dismissDelivered(): Promise<void>;
}
