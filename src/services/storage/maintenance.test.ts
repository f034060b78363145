import { readdirSync, writeFileSync } from 'node:fs';
import { advanceClock, removeRecord } from '../../../test/backup/devices';
import {
  cutLastPage,
  damageDatabase,
  listDataFiles,
  zeroPageWithText,
} from '../../../test/recovery/damage';
import { createReleasedPlatform } from '../../../test/releasedData';
import { buildCraftWithDefect } from '../../../test/scenarios';
import { createTestServices, NOW } from '../../../test/testServices';
import { connectDatabase } from '../../database/connection/openDatabase';
import { getStoredVersion, MIGRATIONS } from '../../database/migrations/migrate';
import { startAppServices } from '../startAppServices';
import { getPhotoPath, getStorageDirectory } from './directories';
import { runMaintenance } from './maintenance';
import { findUsableCopy } from '../recovery/automaticCopies';
import { listAutomaticCopies } from '../recovery/databaseFiles';

const TOMORROW = '2027-03-11T12:00:00.000Z';

async function createCopiedDevice(records = buildCraftWithDefect()) {
  const services = await createTestServices(records);
  await runMaintenance(services);
  return services;
}

function runMaintenanceAfter(services, hourCount) {
  advanceClock(services, hourCount);
  return runMaintenance(services);
}

async function listCopyTimes({ fileSystem }) {
  return (await listAutomaticCopies(fileSystem)).map(copy => copy.createdAt);
}

describe('the daily copy', () => {
  it('holds the records', async () => {
    const services = await createCopiedDevice();

    expect(await findUsableCopy(services)).toMatchObject({ craftCount: 1, defectCount: 1 });
  });

  it('is not part of the launch', async () => {
    const services = await startAppServices(await createTestServices(buildCraftWithDefect()));

    expect(await listCopyTimes(services)).toEqual([]);
  });

  it('is made once a day', async () => {
    const services = await createCopiedDevice();

    await runMaintenanceAfter(services, 1);

    expect(await listCopyTimes(services)).toEqual([NOW]);
  });

  it('keeps the two newest copies', async () => {
    const services = await createCopiedDevice();

    await runMaintenanceAfter(services, 24);
    await runMaintenanceAfter(services, 24);

    expect(await listCopyTimes(services)).toEqual(['2027-03-12T12:00:00.000Z', TOMORROW]);
  });

  it('continues after a copy that was made under a clock that ran ahead', async () => {
    const services = await createCopiedDevice();

    await runMaintenanceAfter(services, -48);

    expect(await listCopyTimes(services)).toEqual(['2027-03-08T12:00:00.000Z', NOW]);
  });

  it('is not displaced by an empty database', async () => {
    const records = buildCraftWithDefect();
    const services = await createCopiedDevice(records);
    await removeRecord(services, 'craft', records.craft[0].id);

    await runMaintenanceAfter(services, 24);

    expect(await listCopyTimes(services)).toEqual([NOW]);
  });

  it('is not displaced by a database whose text was zeroed', async () => {
    // The row spills onto an overflow page, which SQLite's own check does not read.
    const notes = `${'x'.repeat(5000)}last page`;
    const services = await createCopiedDevice(buildCraftWithDefect({ notes }));
    await zeroPageWithText(services, 'last page');

    const maintenance = runMaintenanceAfter(await startAppServices(services), 24);

    await expect(maintenance).rejects.toMatchObject({ code: 'DATABASE_DAMAGED' });
    expect(await listCopyTimes(services)).toEqual([NOW]);
  });

  it('is skipped on a full disk', async () => {
    const services = await createCopiedDevice();
    services.deviceInfo.getFreeStorageBytes.mockResolvedValue(1000);

    await runMaintenanceAfter(services, 24);

    expect(await listCopyTimes(services)).toEqual([NOW]);
  });

  it('replaces the unfinished copy of a killed launch', async () => {
    const services = await createCopiedDevice();
    writeFileSync(`${services.fileSystem.dataDirectory}/unchecked-copy.sqlite`, 'unfinished');

    await runMaintenanceAfter(services, 24);

    expect(await listCopyTimes(services)).toEqual([TOMORROW, NOW]);
  });
});

it.each([
  ['damaged', cutLastPage],
  ['empty', () => ''],
])('offers the older copy when the newer one is %s', async (_description, transform) => {
  const services = await createCopiedDevice();
  await runMaintenanceAfter(services, 24);
  await damageDatabase(services, transform, listDataFiles(services, 'copy-2')[0]);

  expect(await findUsableCopy(services)).toMatchObject({ createdAt: NOW });
});

describe('before a migration', () => {
  it('copies the database in its earlier format', async () => {
    const services = await startAppServices(createReleasedPlatform());

    const { fileName } = await findUsableCopy(services);
    const copy = connectDatabase(await services.openSqlConnection(fileName));
    expect(await getStoredVersion(copy)).toBe(1);
  });

  it('migrates when the disk has no room for a copy', async () => {
    const platform = createReleasedPlatform();
    platform.deviceInfo.getFreeStorageBytes.mockResolvedValue(1000);

    const { database } = await startAppServices(platform);

    expect(await getStoredVersion(database)).toBe(MIGRATIONS.length);
  });
});

it('deletes only the photo files that no row refers to', async () => {
  const records = buildCraftWithDefect({ photoCount: 1 });
  const services = await createTestServices(records);
  writeFileSync(getPhotoPath(services.fileSystem, 'orphan.jpg'), '');

  await runMaintenance(services);

  expect(readdirSync(getStorageDirectory(services.fileSystem, 'photos'))).toEqual([
    records.photos[0].fileName,
  ]);
});
