import {
  exportArchive,
  mergeDevice,
  readRecords,
  restoreArchive,
} from '../../../test/backup/devices';
import { createReleasedPlatform, readReleasedArchive } from '../../../test/releasedData';
import { createTestServices, listRows } from '../../../test/testServices';
import { startAppServices } from '../../services/startAppServices';
import { openDatabase } from '../connection/openDatabase';

async function dumpDatabase(connection) {
  const objects = await connection.execute('SELECT type, name, sql FROM sqlite_schema', []);
  const tables = objects.filter(({ type }) => type === 'table');
  return {
    objects,
    version: await connection.execute('PRAGMA user_version', []),
    rows: await Promise.all(
      tables.map(({ name }) => connection.execute(`SELECT * FROM ${name}`, [])),
    ),
  };
}

/** Fails statement 1, then statement 2 and so on, and returns the database after each failure. */
async function dumpAfterEachFailure(connection) {
  const dumps = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    let index = 0;
    let isCommitted = false;
    const failingConnection = {
      async execute(sql, parameters) {
        if (!isCommitted && index++ === failingIndex) {
          throw new Error('disk I/O error');
        }
        isCommitted ||= sql === 'COMMIT';
        return connection.execute(sql, parameters);
      },
    };
    await openDatabase(failingConnection).catch(() => {});
    if (isCommitted) {
      return dumps;
    }
    dumps.push(await dumpDatabase(connection));
  }
}

it('gives the same records as the upgraded export of the database', async () => {
  const migrated = await startAppServices(createReleasedPlatform());
  const restored = await createTestServices();

  await restoreArchive(restored, readReleasedArchive('export.zip'));

  expect(await readRecords(migrated)).toEqual(await readRecords(restored));
});

it('leaves nothing to merge between two devices that upgrade separately', async () => {
  const first = await startAppServices(createReleasedPlatform());
  const second = await startAppServices(createReleasedPlatform());

  const { hasChanges } = await mergeDevice({ from: first, into: second });

  expect(hasChanges).toBe(false);
});

it('gives records that survive an export and a restore', async () => {
  const migrated = await startAppServices(createReleasedPlatform());
  const restored = await createTestServices();

  await restoreArchive(restored, await exportArchive(migrated));

  expect(await readRecords(restored)).toEqual(await readRecords(migrated));
});

it('discards the undo snapshot', async () => {
  const services = await startAppServices(createReleasedPlatform());

  expect(await listRows(services, 'undoSnapshots')).toEqual([]);
});

it('leaves format 1 whole when any statement fails', async () => {
  const connection = await createReleasedPlatform().openSqlConnection();
  const expectedDump = await dumpDatabase(connection);

  const dumps = await dumpAfterEachFailure(connection);

  expect(dumps.length).toBeGreaterThan(15);
  expect(dumps).toEqual(dumps.map(() => expectedDump));
});
