import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifications } from './notifications';
import { setTimeZone } from '../../../test/timeZone';

// The real package loads native modules at import, so its enums are repeated here.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { AndroidImportance, IosAuthorizationStatus } = ExpoNotifications;
const [[foregroundHandler]] = ExpoNotifications.setNotificationHandler.mock.calls;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REQUEST = {
  id: 'wear-off-2027-04-01',
  date: '2027-04-01',
  hour: 10,
  title: 'Title',
  body: 'Body',
  zoneId: 'forehead',
};
const CONTENT = { title: 'Title', body: 'Body', sound: true, data: { zoneId: 'forehead' } };
const RESPONSE = { notification: { request: { content: CONTENT } } };

beforeEach(() => {
  Object.values(ExpoNotifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

if (Platform.OS === 'ios') {
  it('schedules a calendar trigger with a 1-based month and no time zone', async () => {
    await deviceNotifications.schedule(REQUEST);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'wear-off-2027-04-01',
      content: CONTENT,
      trigger: { type: 'calendar', year: 2027, month: 4, day: 1, hour: 10, minute: 0 },
    });
  });

  it('requests alerts and sound, but no badge', async () => {
    await deviceNotifications.requestPermission();

    expect(ExpoNotifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('creates no channel', async () => {
    await deviceNotifications.requestPermission();

    expect(ExpoNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['PROVISIONAL', 'granted', { status: 'undetermined', canAskAgain: true }],
    ['DENIED', 'denied', { status: 'denied', canAskAgain: false }],
    ['AUTHORIZED', 'granted', GRANTED],
  ])('reads the authorization status %s as %s', async (statusName, expected, response) => {
    const ios = { status: IosAuthorizationStatus[statusName] };
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, ...response, ios });

    expect(await deviceNotifications.getPermission()).toBe(expected);
  });
}

if (Platform.OS === 'android') {
  it('schedules a date trigger at the local hour on the reminders channel', async () => {
    setTimeZone('Europe/Berlin');

    await deviceNotifications.schedule(REQUEST);

    expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'wear-off-2027-04-01',
      content: CONTENT,
      trigger: { type: 'date', date: new Date('2027-04-01T08:00:00Z'), channelId: 'reminders' },
    });
  });

  it('creates the channel when it reads the permission', async () => {
    await deviceNotifications.getPermission();

    expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
    });
  });

  it('does not prompt before the channel exists', async () => {
    ExpoNotifications.setNotificationChannelAsync.mockRejectedValue(new Error('no channel'));

    await expect(deviceNotifications.requestPermission()).rejects.toThrow('no channel');

    expect(ExpoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reads a blocked channel as denied', async () => {
    const channel = { importance: AndroidImportance.NONE };
    ExpoNotifications.setNotificationChannelAsync.mockResolvedValue(channel);

    expect(await deviceNotifications.getPermission()).toBe('denied');
  });

  it.each([
    ['before the first prompt', 'undetermined', { granted: false, canAskAgain: true }],
    ['after the last prompt', 'denied', { granted: false, canAskAgain: false }],
    ['with notifications disabled for the app', 'denied', { granted: true, canAskAgain: true }],
  ])('reads the status "denied" %s as %s', async (_situation, expected, response) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', ...response });

    expect(await deviceNotifications.getPermission()).toBe(expected);
  });
}

it('reports hibernation on Android only', () => {
  expect(deviceNotifications.canHibernate).toBe({ ios: false, android: true }[Platform.OS]);
});

it('shows a notification that fires while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it('lists the identifiers of the scheduled requests', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);

  expect(await deviceNotifications.listPendingIds()).toEqual(['first']);
});

it('cancels a request by its identifier', async () => {
  await deviceNotifications.cancel('first');

  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('first');
});

it('dismisses all delivered notifications', async () => {
  await deviceNotifications.dismissDelivered();

  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('subscribeToTaps', () => {
  it('reports the tap that launched the app', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    const listener = jest.fn();

    deviceNotifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['forehead']]);
  });

  it('clears a tap that it has reported', () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    deviceNotifications.subscribeToTaps(jest.fn());

    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a later tap', () => {
    const listener = jest.fn();
    deviceNotifications.subscribeToTaps(listener);
    const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['forehead']]);
  });

  it('removes its subscription when unsubscribed', () => {
    const remove = jest.fn();
    ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    deviceNotifications.subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
