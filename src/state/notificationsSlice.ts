import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/notifications';

import type { AppThunk } from './store';

interface NotificationsState {
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
}

const initialState: NotificationsState = { permission: null };

function setPermission(
  draft: NotificationsState,
  { payload }: PayloadAction<NotificationPermission>,
): void {
  draft.permission = payload;
}

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  // Only `permissionRequested` starts a reschedule; a reschedule dispatches `permissionRead`.
  reducers: { permissionRead: setPermission, permissionRequested: setPermission },
});

export const { permissionRead, permissionRequested } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifications
      .requestPermission()
      .catch(() => 'undetermined' as const);
    dispatch(permissionRequested(permission));
  };
}
