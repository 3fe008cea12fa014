import { setHours } from 'date-fns/setHours';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { toLocalDate } from '@/engine/calendarDate';
import type { NotificationRequest } from '@/types/reminder';

import type { NotificationPermission, Notifications } from '../notifications';

const { AndroidImportance, IosAuthorizationStatus, SchedulableTriggerInputTypes } =
  ExpoNotifications;

const CHANNEL_ID = 'reminders';
const IS_ANDROID = Platform.OS === 'android';

// Without a handler, a notification that fires while the app is open is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  // iOS reports provisional authorization as `undetermined`.
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // Android 13 reports `denied` before its first prompt, so `status` cannot tell the two apart.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android 13 prompts only once a channel exists. Setting it again keeps the user's choices. */
async function resolvePermission(
  readStatus: () => Promise<ExpoNotifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  if (IS_ANDROID) {
    const channel = await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
    });
    if (channel?.importance === AndroidImportance.NONE) return 'denied';
  }
  return toPermission(await readStatus());
}

/** iOS turns a DATE trigger into a fixed interval, and Android throws on a CALENDAR trigger. */
function buildTrigger({
  date,
  hour,
}: NotificationRequest): ExpoNotifications.SchedulableNotificationTriggerInput {
  const localDate = toLocalDate(date);
  if (IS_ANDROID) {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: setHours(localDate, hour),
      channelId: CHANNEL_ID,
    };
  }
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: localDate.getFullYear(),
    month: localDate.getMonth() + 1,
    day: localDate.getDate(),
    hour,
    minute: 0,
  };
}

export const deviceNotifications: Notifications = {
  canHibernate: IS_ANDROID,
  getPermission: () => resolvePermission(() => ExpoNotifications.getPermissionsAsync()),
  requestPermission: () =>
    resolvePermission(() =>
      ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),
  async listPendingIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async schedule(request) {
    const { id, title, body, zoneId } = request;
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { zoneId } },
      trigger: buildTrigger(request),
    });
  },
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
      // The last response is retained until it is cleared, and would be reported again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(notification.request.content.data?.zoneId);
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    const retainedResponse = ExpoNotifications.getLastNotificationResponse();
    if (retainedResponse) reportTap(retainedResponse);
    return () => subscription.remove();
  },
};
