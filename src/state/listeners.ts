import { startEntitlementListener } from './entitlementListener';
import { startReminderListener } from './reminderListener';
import { startStorageListeners } from './storageListeners';
import type { StartListening } from './store';

export function startListeners(startListening: StartListening): void {
  startEntitlementListener(startListening);
  startReminderListener(startListening);
  startStorageListeners(startListening);
}
