import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import {
  changeAppState,
  enterText,
  findControl,
  launchApp,
  pickValue,
  pressControls,
  renderApp,
} from '../renderApp';
import { buildCraftList, buildCraftWithDefect, buildCraftWithFlares } from '../scenarios';
import { captureLoggedErrors, createTestServices } from '../testServices';

async function renderWithPermission(status, records) {
  const services = await createTestServices(records);
  services.notificationPermission.status = status;
  await launchApp(services);
  return services;
}

function waitForFirstReminder({ reminderScheduler }, expectedFireAt) {
  return waitFor(() => expect(reminderScheduler.pendingReminders[0]?.fireAt).toBe(expectedFireAt));
}

it('does not ask for permission at launch', async () => {
  await renderWithPermission('NOT_REQUESTED');

  await pressControls('Menu', 'Settings');

  expect(await findControl('Allow notifications')).toBeOnTheScreen();
});

it('asks for permission after the first craft is saved', async () => {
  const services = await renderWithPermission('NOT_REQUESTED');

  await pressControls('Add craft');
  await enterText('Name', 'LB1');
  await pressControls('Save');

  await waitFor(() => expect(services.notificationPermission.status).toBe('GRANTED'));
});

it('links to the system settings while permission is denied', async () => {
  const services = await renderWithPermission('DENIED');

  await pressControls('Menu', 'Settings', 'Open system settings');

  expect(services.notificationPermission.settingsOpenCount).toBe(1);
});

it('schedules reminders when permission was granted in the system settings', async () => {
  const services = await renderWithPermission('DENIED', { craft: [buildCraft()] });

  services.notificationPermission.status = 'GRANTED';
  await changeAppState('active');

  await waitForFirstReminder(services, '2027-03-17T08:00:00.000Z');
});

it('moves reminders to a new reminder time', async () => {
  const services = await renderApp({ craft: [buildCraft()] });
  await pressControls('Menu', 'Settings');

  await pickValue('Reminder time', '06:30');

  await waitForFirstReminder(services, '2027-03-17T06:30:00.000Z');
});

it('follows a time zone change on return to the foreground', async () => {
  const services = await renderApp({ craft: [buildCraft()] });

  services.clock.timeZone = 'Asia/Singapore';
  await changeAppState('active');

  await waitForFirstReminder(services, '2027-03-17T00:00:00.000Z');
});

describe('a tapped notification', () => {
  async function tapFirstReminder(records) {
    const services = await renderApp(records);
    await waitFor(() => expect(services.reminderScheduler.pendingReminders).not.toEqual([]));
    act(() => services.notificationTaps.emit(services.reminderScheduler.pendingReminders[0].data));
  }

  it('opens its gear entry', async () => {
    await tapFirstReminder(buildCraftWithFlares([{ expiresAt: '2027-03-20' }]));

    expect(await findControl('Remove from this craft')).toBeOnTheScreen();
  });

  it('opens its defect', async () => {
    await tapFirstReminder(buildCraftWithDefect({ dueAt: '2027-03-12' }));

    expect(await findControl('Mark completed')).toBeOnTheScreen();
  });

  it('opens the due list for the inspections of several craft', async () => {
    await tapFirstReminder({ craft: buildCraftList(2) });

    expect(await findControl(/^LB2 · /)).toBeOnTheScreen();
  });
});

describe('failing scheduler', () => {
  async function renderWithFailingScheduler() {
    const services = await createTestServices({ craft: [buildCraft()] });
    captureLoggedErrors(services);
    jest
      .spyOn(services.reminderScheduler, 'schedule')
      .mockRejectedValue(new Error('Too many alarms'));
    await launchApp(services);
    return services;
  }

  it('does not fail a save', async () => {
    await renderWithFailingScheduler();

    await pressControls('LB1', 'Inspection done', 'Save');

    expect(await screen.findByText('Inspection recorded')).toBeOnTheScreen();
  });

  it('rebuilds on Retry in Settings', async () => {
    const services = await renderWithFailingScheduler();
    await pressControls('Menu', 'Settings');
    await screen.findByText('Reminders could not be set');

    services.reminderScheduler.schedule.mockRestore();
    await pressControls('Retry');

    await waitForFirstReminder(services, '2027-03-17T08:00:00.000Z');
  });
});
