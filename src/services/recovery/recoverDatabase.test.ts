import { isEqual, range } from 'es-toolkit';
import { cpSync } from 'node:fs';
import { createZip, readZip } from '../../../test/backup/archives';
import {
  exportArchive,
  ignoreProgress,
  queueArchive,
  readRecords,
  readStoredFiles,
  removeRecord,
  restoreArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { buildDefect } from '../../../test/builders';
import {
  cutLastPage,
  damageDatabase,
  deleteDatabase,
  listDataFiles,
  PAGE_SIZE_BYTES,
  readDatabaseFile,
  zeroPage,
} from '../../../test/recovery/damage';
import { createReleasedPlatform } from '../../../test/releasedData';
import { buildCraftWithDefect } from '../../../test/scenarios';
import {
  captureLoggedErrors,
  createTestPlatform,
  createTestServices,
  listRows,
} from '../../../test/testServices';
import { hasErrorCode } from '../../domain/errors';
import { startAppServices } from '../startAppServices';
import { runMaintenance } from '../storage/maintenance';
import { findUsableCopy, saveAutomaticCopy } from './automaticCopies';
import { recoverFromBackup, recoverFromCopy, recoverWithoutRecords } from './recoverDatabase';

const DAMAGED = { code: 'DATABASE_DAMAGED' };

async function launchServices(platform) {
  const services = await startAppServices(platform);
  await runMaintenance(services);
  return services;
}

async function applyCopy(platform) {
  await recoverFromCopy(platform, await findUsableCopy(platform));
}

function applyBackup(platform, archive) {
  queueArchive(platform, archive);
  return recoverFromBackup(platform, async () => true, ignoreProgress);
}

describe.each([
  ['cut short', services => damageDatabase(services, cutLastPage)],
  ['emptied', services => damageDatabase(services, () => '')],
  ['removed', deleteDatabase],
])('a database that was %s', (_description, damage) => {
  it('stops the launch', async () => {
    const services = await createTestServices(buildFullRecords());
    await damage(services);

    await expect(startAppServices(services)).rejects.toMatchObject(DAMAGED);
  });

  it('keeps every stored file after an empty start', async () => {
    const services = await createTestServices(buildFullRecords());
    const expectedFiles = readStoredFiles(services);
    await damage(services);

    await recoverWithoutRecords(services);

    expect(readStoredFiles(await launchServices(services))).toEqual(expectedFiles);
  });
});

it('stops the launch when only a copy remains of a database without photos', async () => {
  const services = await launchServices(await createTestServices(buildCraftWithDefect()));
  await deleteDatabase(services);

  await expect(startAppServices(services)).rejects.toMatchObject(DAMAGED);
});

it('keeps the damaged file', async () => {
  const services = await createTestServices(buildFullRecords());
  await damageDatabase(services, cutLastPage);
  const expectedBytes = readDatabaseFile(services);

  await recoverWithoutRecords(services);

  const [fileName] = listDataFiles(services, 'damaged-');
  expect(readDatabaseFile(services, fileName).equals(expectedBytes)).toBe(true);
});

it('offers recovery again after a kill between the two renames', async () => {
  const services = await createTestServices(buildCraftWithDefect());
  await damageDatabase(services, cutLastPage);
  const { moveFile } = services.fileSystem;
  jest
    .spyOn(services.fileSystem, 'moveFile')
    .mockImplementationOnce(moveFile)
    .mockRejectedValueOnce(new Error('Killed'));

  await recoverWithoutRecords(services).catch(() => {});

  await expect(startAppServices(services)).rejects.toMatchObject(DAMAGED);
});

it('finds the older copy when the newest cannot be read', async () => {
  const services = await createTestServices(buildCraftWithDefect());
  await saveAutomaticCopy(services);
  await saveAutomaticCopy(services);
  captureLoggedErrors(services);
  jest.spyOn(services, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));

  expect(await findUsableCopy(services)).toMatchObject({ sequenceNumber: 1 });
});

it('migrates a copy of the earlier format', async () => {
  const services = await startAppServices(createReleasedPlatform());
  const expectedRecords = await readRecords(services);
  await damageDatabase(services, cutLastPage);

  await applyCopy(services);

  expect(await readRecords(await launchServices(services))).toEqual(expectedRecords);
});

it('deletes the file of a recovered photo together with its record', async () => {
  const records = buildCraftWithDefect({ photoCount: 1 });
  const services = await launchServices(await createTestServices(records));
  await deleteDatabase(services);
  await applyCopy(services);

  await removeRecord(await startAppServices(services), 'defects', records.defects[0].id);

  expect(readStoredFiles(await launchServices(services))).toEqual({});
});

describe('a backup file', () => {
  it('keeps the stored file of a photo that the archive omits', async () => {
    const records = buildCraftWithDefect({ photoCount: 1 });
    const services = await createTestServices(records);
    const archive = createZip({ 'data.json': readZip(await exportArchive(services))['data.json'] });
    await deleteDatabase(services);

    await applyBackup(services, archive);

    expect(await listRows(await launchServices(services), 'photos')).toEqual(records.photos);
  });

  it('leaves no undo that would empty the database', async () => {
    const services = await createTestServices(buildFullRecords());
    const archive = await exportArchive(services);
    await deleteDatabase(services);

    await applyBackup(services, archive);

    expect(await listRows(await launchServices(services), 'undoSnapshots')).toEqual([]);
  });

  it('keeps every stored file when the restore fails', async () => {
    const archive = await exportArchive(await createTestServices(buildFullRecords()));
    const services = await createTestServices(buildFullRecords());
    const expectedFiles = readStoredFiles(services);
    await deleteDatabase(services);
    jest.spyOn(services.fileSystem, 'moveFile').mockRejectedValue(new Error('I/O error'));

    await expect(applyBackup(services, archive)).rejects.toThrow('I/O error');

    expect(readStoredFiles(services)).toEqual(expectedFiles);
  });
});

describe('zeroing any one page', () => {
  /** The long notes add overflow pages to the file. */
  function createFilledDevice() {
    const records = buildFullRecords();
    const craftId = records.craft[0].id;
    const longDefects = range(3).map(() => buildDefect({ craftId, notes: '艇'.repeat(4000) }));
    return createTestServices({ ...records, defects: [...records.defects, ...longDefects] });
  }

  /** Runs `useApp` on a damaged clone of `source` for each page, and `recover` if it reports damage. */
  async function listPagesThatLoseRecords(source, { useApp, recover }) {
    const expectedRecords = await readRecords(source);
    const pageIndexes = range(readDatabaseFile(source).length / PAGE_SIZE_BYTES);
    const outcomes = pageIndexes.map(async pageIndex => {
      const platform = createTestPlatform({ now: '2027-03-11T12:00:00.000Z' });
      cpSync(source.fileSystem.dataDirectory, platform.fileSystem.dataDirectory, {
        recursive: true,
      });
      await damageDatabase(platform, bytes => zeroPage(bytes, pageIndex));
      await useApp(platform).catch(error =>
        hasErrorCode(error, 'DATABASE_DAMAGED') ? recover(platform) : Promise.reject(error),
      );
      const records = await readRecords(await startAppServices(platform));
      return isEqual(records, expectedRecords) ? [] : [pageIndex];
    });
    return (await Promise.all(outcomes)).flat();
  }

  it('ends with the records of the automatic copy', async () => {
    const source = await launchServices(await createFilledDevice());

    expect(
      await listPagesThatLoseRecords(source, { useApp: launchServices, recover: applyCopy }),
    ).toEqual([]);
  });

  it('ends with a working Restore when there is no copy', async () => {
    const source = await createFilledDevice();
    const archive = await exportArchive(source);

    expect(
      await listPagesThatLoseRecords(source, {
        useApp: async platform => restoreArchive(await startAppServices(platform), archive),
        recover: platform => applyBackup(platform, archive),
      }),
    ).toEqual([]);
  });
});
