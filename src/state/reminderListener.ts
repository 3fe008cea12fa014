import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, documentLoaded } from './events';
import { permissionRead } from './notificationsSlice';
import type { StartListening } from './store';

export function startReminderListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(documentLoaded, appForegrounded),
    async effect(_action, { dispatch, extra: { services } }) {
      dispatch(permissionRead(await services.notifications.getPermission()));
    },
  });
}
