import { startEntitlementListener } from './entitlementListener';
import { startReminderListener } from './reminderListener';
import { startStorageListeners } from './storageListeners';
import type { StartListening } from './store';
import { startWidgetListener } from './widgetListener';

export function startListeners(startListening: StartListening): void {
  startEntitlementListener(startListening);
  startReminderListener(startListening);
  startStorageListeners(startListening);
  startWidgetListener(startListening);
}
