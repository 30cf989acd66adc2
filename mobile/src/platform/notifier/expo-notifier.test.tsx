import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expo-notifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/fakes/mock-expo-notifications').createExpoNotificationsMock(),
);

const expoMock = jest.mocked(Notifications);
const tapResponse = { notification: { request: { identifier: 'reminder-1' } } };

beforeEach(() => jest.clearAllMocks());

it('shows a foreground notification as a banner, in the list and with sound', async () => {
  createExpoNotifier();

  const [{ handleNotification }] = expoMock.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('delivers an immediate notification with a channel trigger', async () => {
  await createExpoNotifier().schedule({
    id: 'reminder-1',
    title: 'Tyres',
    body: 'Corolla',
    deliveryTime: null,
  });

  expect(expoMock.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Tyres', body: 'Corolla', sound: true },
    trigger: { channelId: 'reminders' },
  });
});

it('cancels by identifier', async () => {
  await createExpoNotifier().cancel('reminder-1');

  expect(expoMock.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

it('lists the identifiers of the pending requests', async () => {
  expoMock.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'reminder-1' }]);

  expect(await createExpoNotifier().listPendingIds()).toEqual(['reminder-1']);
});

it('creates the channel on Android only', async () => {
  await createExpoNotifier().registerChannel('Reminders');

  const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
  expect(expoMock.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['reminders', channel]], ios: [] }),
  );
});

it('reads the permission without showing the prompt', async () => {
  const permission = await createExpoNotifier().permission.get();

  expect(permission).toEqual({ granted: true, canAskAgain: true });
  expect(expoMock.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('returns the answer to the permission prompt', async () => {
  expoMock.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });

  const permission = await createExpoNotifier().permission.request();

  expect(permission).toEqual({ granted: false, canAskAgain: false });
});

it('reports the tap that launched the app, and clears it', () => {
  expoMock.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();

  createExpoNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['reminder-1']]);
  expect(expoMock.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createExpoNotifier().subscribeToTaps(listener);
  const [emitResponse] = expoMock.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(tapResponse);

  expect(listener.mock.calls).toEqual([['reminder-1']]);
});
