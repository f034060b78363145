import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { getExportState } from '../../src/database/backup/backupStateRepository';
import { readDocument, readZip } from '../backup/archives';
import { editRecord, readSharedArchive } from '../backup/devices';
import { buildChecklistDoc, buildCraft } from '../builders';
import {
  enterText,
  findControl,
  launchApp,
  pressControls,
  renderApp,
  waitUntilAbsent,
} from '../renderApp';
import { createTestServices } from '../testServices';

const CRAFT = [
  buildCraft({ name: 'LB1', side: 'STBD' }),
  buildCraft({ name: 'LB2', side: 'PORT' }),
  buildCraft({ name: 'LB4', side: 'PORT' }),
];

async function openBackupScreen(records) {
  const services = await renderApp({ craft: CRAFT, ...records });
  await pressControls('Menu', 'Backup');
  return services;
}

describe('export', () => {
  it.each([
    [[], ['LB1', 'LB2', 'LB4']],
    [['Port'], ['LB2', 'LB4']],
    [['Choose craft', 'LB4'], ['LB4']],
  ])('after pressing %j shares the craft %j', async (controlNames, expectedNames) => {
    const services = await openBackupScreen();

    await pressControls(...controlNames, 'Export');

    const { craft } = readDocument(await waitFor(() => readSharedArchive(services)));
    expect(craft.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('is disabled until a craft is chosen', async () => {
    await openBackupScreen();

    await pressControls('Choose craft');

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('shows the size first', async () => {
    await openBackupScreen({ checklistDocs: [buildChecklistDoc({ sizeBytes: 3 * 1024 * 1024 })] });

    expect(await screen.findByText('About 3.0 MB')).toBeOnTheScreen();
  });

  it('leaves out the checklists on request', async () => {
    const services = await openBackupScreen({ checklistDocs: [buildChecklistDoc()] });

    await pressControls('Include checklists', 'Export');

    const files = readZip(await waitFor(() => readSharedArchive(services)));
    expect(Object.keys(files)).toEqual(['data.json']);
  });

  it('names its current step until it has finished', async () => {
    const services = await openBackupScreen();
    const { createArchive } = services.archiver;
    const archiverMutex = new Mutex();
    const resumeArchiver = await archiverMutex.acquire();
    services.archiver.createArchive = (...args) =>
      archiverMutex.runExclusive(() => createArchive(...args));

    await pressControls('Export');

    await screen.findByText('Packing the backup').finally(resumeArchiver);
    expect(await findControl('Export')).toBeOnTheScreen();
  });

  it('shows when the last full export was made', async () => {
    await openBackupScreen();

    await pressControls('Export');

    expect(await screen.findByText('Made today 12:00 · up to date')).toBeOnTheScreen();
  });

  it('compares the size of the last 2 weeks with the full size', async () => {
    const importedAt = '2026-01-01T00:00:00.000Z';
    await openBackupScreen({
      checklistDocs: [
        buildChecklistDoc({ sizeBytes: 3 * 1024 * 1024 }),
        buildChecklistDoc({ sizeBytes: 20 * 1024 * 1024, importedAt }),
      ],
    });

    await pressControls('Last 2 weeks');

    expect(screen.getByText('About 3.0 MB, not 23 MB')).toBeOnTheScreen();
  });

  it('records an unknown share result once the user confirms it', async () => {
    const services = await openBackupScreen();
    services.shareSheet.result = 'UNKNOWN';

    await pressControls('Export', 'Yes');

    expect(await screen.findByText(/up to date/)).toBeOnTheScreen();
  });

  it('does not record an unknown share result that the user denies', async () => {
    const services = await openBackupScreen();
    services.shareSheet.result = 'UNKNOWN';

    await pressControls('Export', 'No');

    expect(await getExportState(services.database)).toMatchObject({ lastFullExportAt: null });
  });

  it('reports full storage', async () => {
    const services = await openBackupScreen();
    services.deviceInfo.getFreeStorageBytes.mockResolvedValue(0);

    await pressControls('Export');

    expect(await screen.findByText('Device storage full')).toBeOnTheScreen();
  });
});

describe('device name', () => {
  it('defaults to the device’s name', async () => {
    await openBackupScreen();

    expect(await screen.findByText('Test phone')).toBeOnTheScreen();
  });

  it('is exported as edited', async () => {
    const services = await openBackupScreen();
    await pressControls('Phone name');
    await enterText('Name', 'Port phone');

    await pressControls('Save', 'Export');

    const { deviceName } = readDocument(await waitFor(() => readSharedArchive(services)));
    expect(deviceName).toBe('Port phone');
  });
});

it('stays on Backup when the file picker is cancelled', async () => {
  await openBackupScreen();

  await pressControls('Merge');

  expect(await findControl('Export')).toBeOnTheScreen();
});

describe('Home', () => {
  async function launchWithOldChanges() {
    const craft = buildCraft({ createdAt: '2027-02-01T08:00:00.000Z' });
    const services = await createTestServices({ craft: [craft] });
    await editRecord(services, 'craft', craft.id, { personCapacity: 32 });
    await launchApp(services);
    return services;
  }

  it('prompts for an export when the first record is over 14 days old', async () => {
    await launchWithOldChanges();

    expect(await findControl('Time for a backup')).toBeOnTheScreen();
  });

  it('asks for a full backup after an export of the last 2 weeks', async () => {
    const services = await launchWithOldChanges();
    await pressControls('Time for a backup', 'Last 2 weeks', 'Export');
    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    await findControl('Export');

    await pressControls('Back');

    expect(await screen.findByText('No full backup yet')).toBeOnTheScreen();
  });

  it('hides the prompt after a full export', async () => {
    await launchWithOldChanges();
    await pressControls('Time for a backup', 'Export');
    await screen.findByText(/up to date/);

    await pressControls('Back');

    await findControl('Add craft');
    await waitUntilAbsent('Time for a backup');
  });
});
