import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createNotifications } from './notifications.ts';

// The library's JavaScript runs against jest-expo's native module mocks. jest-expo creates a new
// mock on each call, so they are cached here to give the tests the instances that the library has.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const modules = {
    ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
    ExpoNotificationChannelGroupManager: {},
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) => (modules[name] ??= expo.requireNativeModule(name)),
  };
});

const permissionsModule = requireNativeModule('ExpoNotificationPermissionsModule');
const schedulerModule = requireNativeModule('ExpoNotificationScheduler');
const channelModule = requireNativeModule('ExpoNotificationChannelManager');
const presenterModule = requireNativeModule('ExpoNotificationPresenter');
const emitterModule = requireNativeModule('ExpoNotificationsEmitter');

const isAndroid = Platform.OS === 'android';
const notifications = createNotifications();

/** Android delivers `data` as a JSON string. */
function buildTapResponse(data) {
  const content = isAndroid ? { dataString: JSON.stringify(data) } : { data };
  return { notification: { request: { content } } };
}

function setLaunchResponse(response) {
  emitterModule.getLastNotificationResponse = () => response;
  emitterModule.clearLastNotificationResponse = () => setLaunchResponse(null);
}

function collectTaps(responses = []) {
  const draftIds = [];
  const unsubscribe = notifications.subscribeToTaps((draftId) => draftIds.push(draftId));
  for (const response of responses)
    emitterModule.emit('onDidReceiveNotificationResponse', response);
  unsubscribe();
  return draftIds;
}

beforeEach(() => {
  jest.clearAllMocks();
  setLaunchResponse(null);
});

test('a notification is scheduled at a fixed instant with its draft id', async () => {
  await notifications.scheduleNotification({
    id: 'notification',
    draftId: 'draft',
    title: 'Title',
    body: 'Body',
    timeMs: 1_800_000_000_000,
  });

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'notification',
    { title: 'Title', body: 'Body', sound: true, data: { draftId: 'draft' } },
    { type: 'date', timestamp: 1_800_000_000_000, channelId: 'reminders' },
  );
});

test('only Android creates a channel, before the permission prompt', async () => {
  const calls = [];
  channelModule.setNotificationChannelAsync.mockImplementationOnce(async () =>
    calls.push('channel'),
  );
  permissionsModule.requestPermissionsAsync.mockImplementationOnce(async () => {
    calls.push('prompt');
    return { status: 'granted' };
  });

  await notifications.requestPermission();

  expect(calls).toEqual(isAndroid ? ['channel', 'prompt'] : ['prompt']);
});

test.each([
  { status: 'granted', granted: true, expected: true },
  { status: 'undetermined', granted: false, expected: false },
  { status: 'denied', granted: true, expected: false },
])(
  'status $status with granted $granted is reported as $expected',
  async ({ expected, ...response }) => {
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await notifications.hasPermission()).toBe(expected);
  },
);

test('only Android needs a permission for exact delivery', async () => {
  permissionsModule.getExactAlarmPermissionsAsync = async () => ({ granted: false });

  expect(await notifications.canScheduleExactly()).toBe(!isAndroid);
});

test('scheduled notifications are listed by identifier', async () => {
  schedulerModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'notification', content: {} },
  ]);

  expect(await notifications.listScheduledIds()).toEqual(['notification']);
});

test('clearing removes scheduled and delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(schedulerModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenterModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a tap while the app is running reports its draft id', () => {
  expect(collectTaps([buildTapResponse({ draftId: 'draft' })])).toEqual(['draft']);
});

test('a tap without a draft id is ignored', () => {
  expect(collectTaps([buildTapResponse({})])).toEqual([]);
});

test('the tap that started the app is reported to the first subscriber only', () => {
  setLaunchResponse(buildTapResponse({ draftId: 'draft' }));

  expect([collectTaps(), collectTaps()]).toEqual([['draft'], []]);
});
