import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { setPlatform } from '../../test/native/platform';
import { createTestPlatform } from '../../test/testServices';
import { createNotificationPermission } from './notificationPermission';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

let preferences;
let permission;

function setNativeStatus(name) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  preferences = createTestPlatform().preferences;
  permission = createNotificationPermission(preferences);
});

it.each([
  ['ios', '18.0', 'NOT_DETERMINED', 'NOT_REQUESTED'],
  ['ios', '18.0', 'DENIED', 'DENIED'],
  ['ios', '18.0', 'AUTHORIZED', 'GRANTED'],
  ['ios', '18.0', 'PROVISIONAL', 'GRANTED'],
  ['android', 33, 'DENIED', 'NOT_REQUESTED'],
  ['android', 32, 'DENIED', 'DENIED'],
  ['android', 32, 'AUTHORIZED', 'GRANTED'],
])(
  'before a request on %s %s, maps %s to %s',
  async (os, version, nativeStatus, expectedStatus) => {
    setPlatform(os, version);
    setNativeStatus(nativeStatus);

    expect(await permission.getStatus()).toBe(expectedStatus);
  },
);

it('returns the answer to the prompt', async () => {
  setNativeStatus('NOT_DETERMINED');
  notifee.requestPermission.mockImplementation(async () => setNativeStatus('AUTHORIZED'));

  expect(await permission.requestPermission()).toBe('GRANTED');
});

it('reports a denied Android prompt after a restart', async () => {
  setPlatform('android');
  setNativeStatus('DENIED');

  await permission.requestPermission();

  expect(await createNotificationPermission(preferences).getStatus()).toBe('DENIED');
});

it('reports DENIED when only the Android channel is blocked', async () => {
  setPlatform('android');
  setNativeStatus('AUTHORIZED');
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await permission.getStatus()).toBe('DENIED');
});

it.each([
  ['android', notifee.openNotificationSettings],
  ['ios', Linking.openSettings],
])('opens the system settings on %s', async (os, expectedFunction) => {
  setPlatform(os);

  await permission.openSystemSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
