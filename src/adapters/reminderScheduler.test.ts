import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { createFakeNotificationPermission } from '../../test/fakes/reminders';
import { setPlatform } from '../../test/native/platform';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOW = '2027-03-10T12:00:00.000Z';
const FIRE_AT = '2027-03-11T08:00:00.000Z';
let permission;
let scheduler;

/** Throws as Notifee's validators do, which its own mock omits. */
async function validateTriggerNotification({ data }, { timestamp }) {
  if (timestamp <= Date.now()) {
    throw new Error("'trigger.timestamp' date must be in the future.");
  }
  if (Object.values(data).some(value => value === undefined || value === null)) {
    throw new Error("'notification.data' value is invalid, expected a string value.");
  }
}

async function scheduleReminder(text = 'LB1') {
  await scheduler.schedule('reminder-1', FIRE_AT, text, text);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
  notifee.createTriggerNotification.mockImplementation(validateTriggerNotification);
  permission = createFakeNotificationPermission();
  scheduler = createReminderScheduler(permission);
});

it('sets an alarm that needs no exact alarm permission', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: Date.UTC(2027, 2, 11, 8),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('creates the channel that the notification uses', async () => {
  const { notification } = await scheduleReminder();

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: notification.android.channelId }),
  );
});

it('opens the app on a tap', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android.pressAction).toEqual({ id: 'default' });
});

it('passes the data that a tap reports', async () => {
  await scheduler.schedule('reminder-1', FIRE_AT, 'LB1', 'Inspection due', { craftId: 'lb1' });

  expect(notifee.createTriggerNotification.mock.lastCall[0].data).toEqual({ craftId: 'lb1' });
});

it('rejects for a time that has passed', async () => {
  await expect(scheduler.schedule('reminder-1', NOW, 'LB1', 'Inspection due')).rejects.toThrow(
    'must be in the future',
  );
});

it.each([
  ['android', 'Oars &amp; &lt;spare>'],
  ['ios', 'Oars & <spare>'],
])('on %s, passes user text as "%s"', async (os, expectedText) => {
  setPlatform(os);

  const { notification } = await scheduleReminder('Oars & <spare>');

  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

it.each(['DENIED', 'NOT_REQUESTED'])('schedules nothing while permission is %s', async status => {
  permission.status = status;

  await scheduler.schedule('reminder-1', FIRE_AT, 'LB1', 'Inspection due');

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels one pending reminder', async () => {
  await scheduler.cancel('reminder-1');

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
});

it.each([
  [['reminder-1'], [[['reminder-1']]]],
  [[], []],
])('cancels the pending reminders %j by id, and never by a wipe', async (ids, expectedCalls) => {
  notifee.getTriggerNotificationIds.mockResolvedValue(ids);

  await scheduler.cancelAll();

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual(expectedCalls);
});
