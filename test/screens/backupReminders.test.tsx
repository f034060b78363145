import { waitFor } from '@testing-library/react-native';
import { buildArchive } from '../backup/archives';
import { mergeArchive, queueArchive } from '../backup/devices';
import { buildCraft } from '../builders';
import { enterText, launchApp, pressControls } from '../renderApp';
import { createTestServices } from '../testServices';

const localCraft = buildCraft({ inspectionIntervalDays: 7 });
const ARCHIVE = buildArchive({ craft: [buildCraft({ name: 'LB2', inspectionIntervalDays: 2 })] });
const LOCAL_FIRE_AT = '2027-03-17T08:00:00.000Z';
const INCOMING_FIRE_AT = '2027-03-12T08:00:00.000Z';

let services;

function getFirstFireAt() {
  return services.reminderScheduler.pendingReminders[0]?.fireAt;
}

async function openBackupScreen() {
  await launchApp(services);
  await waitFor(() => expect(getFirstFireAt()).toBeDefined());
  queueArchive(services, ARCHIVE);
  await pressControls('Menu', 'Backup');
}

beforeEach(async () => {
  services = await createTestServices({ craft: [localCraft] });
});

it('rebuilds reminders after a merge', async () => {
  await openBackupScreen();

  await pressControls('Merge', 'Apply merge');

  await waitFor(() => expect(getFirstFireAt()).toBe(INCOMING_FIRE_AT));
});

it('rebuilds reminders after a restore', async () => {
  await openBackupScreen();

  await pressControls('Restore');
  await enterText('Type RESTORE to confirm', 'RESTORE');
  await pressControls('Replace all data');

  await waitFor(() => expect(getFirstFireAt()).toBe(INCOMING_FIRE_AT));
});

it('rebuilds reminders after an undo', async () => {
  await mergeArchive(services, ARCHIVE);
  await openBackupScreen();

  await pressControls('Undo');

  await waitFor(() => expect(getFirstFireAt()).toBe(LOCAL_FIRE_AT));
});
