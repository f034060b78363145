import notifee, { EventType } from '@notifee/react-native';
import { setImmediate } from 'node:timers/promises';
import { setPlatform } from '../../test/native/platform';
import { createNotificationTaps } from './notificationTaps';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notification = { id: 'reminder-1', data: { craftId: 'lb1' } };
const listener = jest.fn();
let storedValues;

function startAdapter() {
  const preferences = {
    getItem: async key => storedValues[key] ?? null,
    setItem: async (key, value) => void Object.assign(storedValues, { [key]: value }),
  };
  return createNotificationTaps(preferences, { logError: console.error });
}

function emitEvent(registerHandler, type = EventType.PRESS) {
  return registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  storedValues = {};
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'keeps a tap from %s until the app subscribes',
  async methodName => {
    const taps = startAdapter();
    await emitEvent(notifee[methodName]);

    taps.subscribe(listener);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  },
);

it('ignores a delivery', async () => {
  startAdapter().subscribe(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('reports a tap once when it is also the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  startAdapter().subscribe(listener);
  await emitEvent(notifee.onBackgroundEvent);
  await setImmediate();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores an initial notification that an earlier launch handled', async () => {
  startAdapter();
  await emitEvent(notifee.onBackgroundEvent);
  notifee.getInitialNotification.mockResolvedValue({ notification });

  startAdapter().subscribe(listener);
  await setImmediate();

  expect(listener).not.toHaveBeenCalled();
});
