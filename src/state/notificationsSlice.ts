import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/services/notifications';

import type { AppThunk } from './store';

interface NotificationsState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
}

const initialState: NotificationsState = { permission: null };

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(draft, { payload }: PayloadAction<NotificationPermission>) {
      draft.permission = payload;
    },
  },
});

export const { permissionRead } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifications
      .requestPermission()
      .catch(() => 'undetermined' as const);
    dispatch(permissionRead(permission));
  };
}
