import { readRecords, sortRecords } from '../../../test/backup/devices';
import { checkHistories, deleteRows, mergeData } from '../../../test/backup/histories';
import { buildDepartment } from '../../../test/builders';
import { createTestServices, NOW } from '../../../test/testServices';
import { revertImport, writeImport } from '../../database/backup/backupImportRepository';
import { readDeviceData } from '../../database/backup/backupRecords';
import { runWrite } from '../../database/records/runWrite';
import { listIds } from '../../utils/collections';
import { listRowIds } from '../records/recordSets';
import { planMerge } from './planMerge';

function getRecords(device) {
  return sortRecords(device.data.records);
}

function listAllIds(records) {
  return Object.values(records).flat().flatMap(listRowIds);
}

/** Every device merges the backup of every device, twice over. */
async function exchangeBackups(devices) {
  for (const target of [...devices, ...devices]) {
    for (const source of devices) {
      await mergeData(target, source.data);
    }
  }
}

async function repeatMerges(merges) {
  for (const { device, incomingData } of merges) {
    await mergeData(device, incomingData);
  }
}

it('changes nothing when the same backup is merged twice', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    await mergeData(first, second.data);
    const expectedRecords = getRecords(first);

    const { summary } = await mergeData(first, second.data);

    expect(getRecords(first)).toEqual(expectedRecords);
    expect(summary).toMatchObject({ counts: [], joinedRecords: [], replacedValues: [] });
  }));

it('gives the same records in both directions', () =>
  checkHistories({ hasDeletes: false }, async ({ devices: [first, second] }) => {
    const firstData = first.data;

    await mergeData(first, second.data);
    await mergeData(second, firstData);

    expect(getRecords(first)).toEqual(getRecords(second));
  }));

it('makes three devices converge', () =>
  checkHistories({ hasDeletes: false }, async ({ devices }) => {
    await exchangeBackups(devices);

    const [firstRecords, ...otherRecords] = devices.map(getRecords);
    expect(otherRecords).toEqual([firstRecords, firstRecords]);
  }));

// A defect that is moved to a craft which one device deleted stays on its old craft there.
it('leaves devices equal except for what each deleted', () =>
  checkHistories({ hasDeletes: true, hasMoves: false }, async ({ devices }) => {
    await exchangeBackups(devices);

    const [first, second] = devices;
    expect(deleteRows(getRecords(first), listIds(second.data.deletedIds))).toEqual(
      deleteRows(getRecords(second), listIds(first.data.deletedIds)),
    );
  }));

it('undoes nothing when old backups are merged again', () =>
  checkHistories({ hasDeletes: false }, async ({ devices, merges }) => {
    const expectedRecords = devices.map(getRecords);

    await repeatMerges(merges);

    expect(devices.map(getRecords)).toEqual(expectedRecords);
  }));

it('removes no local record', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const localIds = listAllIds(first.data.records);

    await mergeData(first, second.data);

    expect(listAllIds(first.data.records)).toEqual(expect.arrayContaining(localIds));
  }));

it('holds every incoming record when all deleted records are undeleted', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const incomingIds = listAllIds(second.data.records);

    const { result } = await planMerge(first.data, second.data, { undeletedIds: incomingIds });

    expect(listAllIds(result.records)).toEqual(expect.arrayContaining(incomingIds));
  }));

it('converges after a device has kept all its own values', () =>
  checkHistories({ hasDeletes: false }, async ({ devices }) => {
    const [first, second] = devices;
    const { summary } = await planMerge(first.data, second.data);
    const keptValueKeys = summary.replacedValues.map(({ key }) => key);
    first.data = (await planMerge(first.data, second.data, { keptValueKeys })).result;

    await exchangeBackups(devices);

    expect(getRecords(second)).toEqual(getRecords(first));
  }));

describe('in the database', () => {
  const OPTIONS = { hasDeletes: true, historyCount: 30 };

  function storeData(services, data) {
    return runWrite(services, async context =>
      writeImport(context, 'MERGE', await readDeviceData(context.transaction), data),
    );
  }

  it('stores exactly the planned records', async () => {
    const services = await createTestServices();

    await checkHistories(OPTIONS, async ({ devices: [first, second] }) => {
      await storeData(services, first.data);
      await storeData(services, (await mergeData(first, second.data)).result);

      expect(await readRecords(services)).toEqual(getRecords(first));
    });
  });

  it('returns to the earlier records when the merge is undone', async () => {
    const services = await createTestServices();

    await checkHistories(OPTIONS, async ({ devices: [first, second] }) => {
      await storeData(services, first.data);
      const { result } = await planMerge(first.data, second.data);
      // An import that changes no row has no undo of its own.
      const departments = [...result.records.departments, buildDepartment()];
      await storeData(services, { ...result, records: { ...result.records, departments } });

      await revertImport(services.database, NOW);

      expect(await readRecords(services)).toEqual(getRecords(first));
    });
  });
});
