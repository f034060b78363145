import { screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { insertRows } from '../../src/database/records/records';
import { getPhotoPath } from '../../src/services/storage/directories';
import { runMaintenance } from '../../src/services/storage/maintenance';
import { readZip } from '../backup/archives';
import {
  advanceClock,
  exportArchive,
  queueArchive,
  readSharedArchive,
  readStoredFiles,
} from '../backup/devices';
import { waitForFileOperations } from '../fileOperations';
import { cutLastPage, damageDatabase, deleteDatabase, zeroPageWithText } from '../recovery/damage';
import { findControl, launchApp, pressControls, waitUntilAbsent } from '../renderApp';
import { buildCraftWithDefect } from '../scenarios';
import { captureLoggedErrors, createTestServices } from '../testServices';

const TITLE = 'Your records cannot be opened';

async function createCopiedDevice() {
  const services = await createTestServices(buildCraftWithDefect({ photoCount: 2 }));
  await runMaintenance(services);
  return services;
}

async function launchDamagedApp(services) {
  await damageDatabase(services, cutLastPage);
  await launchApp(services);
}

it('describes the automatic copy', async () => {
  await launchDamagedApp(await createCopiedDevice());

  expect(screen.getByText('Today 12:00 · 1 craft · 1 defect')).toBeOnTheScreen();
});

it('returns to Home with the records of the automatic copy', async () => {
  await launchDamagedApp(await createCopiedDevice());

  await pressControls('Use automatic copy');

  expect(await findControl(/LB1/)).toBeOnTheScreen();
});

it('offers no copy when there is none', async () => {
  await launchDamagedApp(await createTestServices(buildCraftWithDefect()));

  expect(screen.getByText('No automatic copy')).toBeOnTheScreen();
  expect(screen.queryByText('Use automatic copy')).toBeNull();
});

it('opens when a later query meets the damage', async () => {
  const services = await createCopiedDevice();
  await launchApp(services);
  jest
    .spyOn(await services.openSqlConnection(), 'execute')
    .mockRejectedValue(new Error('database disk image is malformed'));

  await pressControls('Menu', 'Checklists');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('opens when the daily copy finds damage that no screen has met', async () => {
  const services = await createCopiedDevice();
  await insertRows(services.database, 'deletedIds', [{ id: 'unread', tableName: 'defects' }]);
  await zeroPageWithText(services, 'unread');
  advanceClock(services, 24);
  await launchApp(services);

  await services.runDeferredTasks();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('opens when a query fails on zeroed text that SQLite returned', async () => {
  const services = await createCopiedDevice();
  captureLoggedErrors(services);
  const contentJson = JSON.stringify({ notes: `${'x'.repeat(5000)}last page` });
  await insertRows(services.database, 'roundDrafts', [{ id: 'vessel', contentJson }]);
  await zeroPageWithText(services, 'last page');
  await launchApp(services);

  await services.runDeferredTasks();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

describe('Restore a backup file', () => {
  it('returns to Home with the records of the file', async () => {
    const services = await createTestServices(buildCraftWithDefect());
    queueArchive(services, await exportArchive(services));
    await launchDamagedApp(services);

    await pressControls('Restore a backup file', 'Restore');

    expect(await findControl(/LB1/)).toBeOnTheScreen();
  });

  it('reports an invalid file and still offers the copy', async () => {
    const services = await createCopiedDevice();
    queueArchive(services, 'plain text');
    await launchDamagedApp(services);

    await pressControls('Restore a backup file');
    await screen.findByText('Backup file not valid');
    await pressControls('Use automatic copy');

    expect(await findControl(/LB1/)).toBeOnTheScreen();
  });

  it('still offers the copy after the picker is cancelled', async () => {
    await launchDamagedApp(await createCopiedDevice());

    await pressControls('Restore a backup file');
    await waitForFileOperations();
    await pressControls('Use automatic copy');

    expect(await findControl(/LB1/)).toBeOnTheScreen();
  });
});

describe('Start empty', () => {
  it('changes nothing until it is confirmed', async () => {
    await launchDamagedApp(await createCopiedDevice());

    await pressControls('Start empty', 'Cancel');

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('shows the kept photos on the empty Home', async () => {
    await launchDamagedApp(await createCopiedDevice());

    await pressControls('Start empty', 'Start empty');

    expect(await screen.findByText('2 files have no record')).toBeOnTheScreen();
  });
});

describe('a photo that is newer than the copy', () => {
  async function recoverWithNewerPhoto() {
    const services = await createCopiedDevice();
    writeFileSync(getPhotoPath(services.fileSystem, 'newer.jpg'), 'photo');
    await deleteDatabase(services);
    await launchApp(services);
    await pressControls('Use automatic copy');
    await screen.findByText('1 file has no record');
    await services.runDeferredTasks();
    return services;
  }

  it('is shared as a ZIP', async () => {
    const services = await recoverWithNewerPhoto();

    await pressControls('Share as ZIP');
    await findControl('Share as ZIP');

    expect(Object.keys(readZip(readSharedArchive(services)))).toEqual(['photos/newer.jpg']);
  });

  it('is deleted after a confirmation', async () => {
    const services = await recoverWithNewerPhoto();

    await pressControls('Delete', 'Delete');
    await waitUntilAbsent('1 file has no record');

    expect(Object.keys(readStoredFiles(services))).not.toContain('photos/newer.jpg');
  });
});
