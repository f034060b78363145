import { writeFileSync } from 'node:fs';
import { buildArchive } from '../../../test/backup/archives';
import {
  listTemporaryFiles,
  mergeArchive,
  readDeviceState,
  readStoredFiles,
  restartServices,
  restoreArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import {
  captureLoggedErrors,
  createTestServices,
  limitDatabaseSize,
  listRows,
  removeDatabaseSizeLimit,
} from '../../../test/testServices';

const LOCAL_RECORDS = buildFullRecords();
const INCOMING_RECORDS = buildFullRecords({ name: 'LB2' });
// The notes need new database pages.
const INCOMING_DEFECT = { ...INCOMING_RECORDS.defects[0], notes: 'Corroded. '.repeat(5000) };
const INCOMING_FILES = { [`photos/${INCOMING_RECORDS.photos[0].fileName}`]: 'photo bytes' };
const ARCHIVE = buildArchive({ ...INCOMING_RECORDS, defects: [INCOMING_DEFECT] }, INCOMING_FILES);

// Each of these functions makes one step call `interrupt` in place of its work, once.

function interceptMethod(serviceName, methodName) {
  return (services, interrupt) =>
    jest.spyOn(services[serviceName], methodName).mockImplementationOnce(interrupt);
}

function interceptCopyMidway({ fileSystem }, interrupt) {
  jest.spyOn(fileSystem, 'copyFile').mockImplementationOnce((_sourcePath, targetPath) => {
    writeFileSync(targetPath, 'pho');
    return interrupt();
  });
}

function interceptStatement(pattern) {
  return async (services, interrupt) => {
    const connection = await services.openSqlConnection();
    const { execute } = connection;
    connection.execute = (sql, parameters) => {
      if (!pattern.test(sql)) {
        return execute(sql, parameters);
      }
      connection.execute = execute;
      return interrupt();
    };
  };
}

const STEPS = [
  ['listing the archive', interceptMethod('archiver', 'listEntries')],
  ['extracting', interceptMethod('archiver', 'extractEntries')],
  ['reading data.json', interceptMethod('fileSystem', 'readFile')],
  ['copying a file', interceptCopyMidway],
  ['moving a file into place', interceptMethod('fileSystem', 'moveFile')],
  ['writing rows', interceptStatement(/^insert into "photos"/)],
  ['writing the undo snapshot', interceptStatement(/^insert into "undoSnapshots"/)],
  ['committing', interceptStatement(/^COMMIT/)],
];

describe.each([
  ['merge', mergeArchive],
  ['restore', restoreArchive],
])('%s', (_operation, importArchive) => {
  let services;
  let initialState;

  beforeEach(async () => {
    services = await createTestServices(LOCAL_RECORDS);
    initialState = await readDeviceState(services);
  });

  async function failImport(interceptStep) {
    const injectedError = new Error('I/O error');
    await interceptStep(services, () => Promise.reject(injectedError));
    const error = await importArchive(services, ARCHIVE).catch(rejection => rejection);
    expect(error.options?.cause ?? error).toBe(injectedError);
  }

  /** The step never settles, so no error handler runs. SQLite rolls back when a process dies. */
  async function killImport(interceptStep) {
    const reachedStep = new Promise(resolve =>
      interceptStep(services, () => new Promise(() => resolve())),
    );
    void importArchive(services, ARCHIVE);
    await reachedStep;
    const connection = await services.openSqlConnection();
    // A savepoint opens a transaction if the import had not yet done so.
    await connection.execute('SAVEPOINT processDeath', []);
    await connection.execute('ROLLBACK', []);
  }

  async function expectImportedData() {
    expect(await listRows(services, 'defects')).toContainEqual(
      expect.objectContaining({ id: INCOMING_DEFECT.id }),
    );
    expect(readStoredFiles(services)).toMatchObject(INCOMING_FILES);
  }

  it.each(STEPS)('keeps the old data after an error while %s', async (_step, interceptStep) => {
    await failImport(interceptStep);

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  it.each(STEPS)('succeeds on a retry after an error while %s', async (_step, interceptStep) => {
    await failImport(interceptStep);

    await importArchive(services, ARCHIVE);

    await expectImportedData();
  });

  it.each(STEPS)(
    'leaves the old data and no orphaned file at the launch after a kill while %s',
    async (_step, interceptStep) => {
      await killImport(interceptStep);

      const restartedServices = await restartServices(services);

      expect(await readDeviceState(restartedServices)).toEqual(initialState);
      expect(listTemporaryFiles(services)).toEqual([]);
    },
  );

  it('keeps the old data when the database is full', async () => {
    await limitDatabaseSize(services);

    await expect(importArchive(services, ARCHIVE)).rejects.toMatchObject({ code: 'STORAGE_FULL' });

    expect(await readDeviceState(services)).toEqual(initialState);
  });

  it('succeeds on a retry once the database has space', async () => {
    await limitDatabaseSize(services);
    await expect(importArchive(services, ARCHIVE)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    await removeDatabaseSizeLimit(services);

    await importArchive(services, ARCHIVE);

    await expectImportedData();
  });

  it('succeeds although deleting unreferenced files fails after the commit', async () => {
    captureLoggedErrors(services);
    await interceptStatement(/json_each/)(services, () => Promise.reject(new Error('I/O error')));

    await importArchive(services, ARCHIVE);

    await expectImportedData();
  });
});
