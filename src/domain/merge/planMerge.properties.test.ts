import { readRecords, sortRecords } from '../../../test/backup/devices';
import { checkHistories, exportData, mergeData } from '../../../test/backup/histories';
import { NOW } from '../../../test/testServices';
import { revertImport } from '../../database/backupImportRepository';
import { readDeviceData } from '../../database/backupRecords';
import { listRowIds } from '../backup/recordSets';
import { planMerge } from './planMerge';

function listAllIds(records) {
  return Object.values(records).flat().flatMap(listRowIds);
}

/** Every phone merges the backup of every phone, twice over. */
async function exchangeBackups(devices) {
  for (const target of [...devices, ...devices]) {
    for (const source of devices) {
      await mergeData(target, await exportData(source));
    }
  }
}

async function repeatMerges(merges) {
  for (const { device, incomingData } of merges) {
    await mergeData(device, incomingData);
  }
}

/** Returns the rows of `records` that a phone with `deletedIds` is expected to hold. */
function omitDeletedRecords(records, deletedIds) {
  const absentIds = new Set(deletedIds.map(({ id }) => id));
  const isAbsent = row =>
    [...listRowIds(row), row.craftId, row.defectId, row.gearItemId].some(id => absentIds.has(id));
  const entries = Object.entries(records).map(([tableName, rows]) => {
    rows.filter(isAbsent).forEach(row => absentIds.add(row.id));
    const remainingRows = rows
      .filter(row => !isAbsent(row))
      .map(row => (absentIds.has(row.departmentId) ? { ...row, departmentId: null } : row));
    return [tableName, remainingRows];
  });
  return Object.fromEntries(entries);
}

it('changes nothing when the same backup is merged twice', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const incomingData = await exportData(second);
    await mergeData(first, incomingData);
    const expectedRecords = await readRecords(first);

    const { summary } = await mergeData(first, incomingData);

    expect(await readRecords(first)).toEqual(expectedRecords);
    expect(summary).toMatchObject({ counts: [], joinedRecords: [], replacedValues: [] });
  }));

it('gives the same records in both directions', () =>
  checkHistories({ hasDeletes: false }, async ({ devices: [first, second] }) => {
    const [firstData, secondData] = await Promise.all([first, second].map(exportData));

    await mergeData(first, secondData);
    await mergeData(second, firstData);

    expect(await readRecords(first)).toEqual(await readRecords(second));
  }));

it('makes three phones converge', () =>
  checkHistories({ hasDeletes: false }, async ({ devices }) => {
    await exchangeBackups(devices);

    const [firstRecords, ...otherRecords] = await Promise.all(devices.map(readRecords));
    expect(otherRecords).toEqual([firstRecords, firstRecords]);
  }));

it('leaves phones equal except for what each deleted', () =>
  checkHistories({ hasDeletes: true }, async ({ devices }) => {
    await exchangeBackups(devices);

    const [first, second] = await Promise.all(devices.map(exportData));
    expect(omitDeletedRecords(sortRecords(first.records), second.deletedIds)).toEqual(
      omitDeletedRecords(sortRecords(second.records), first.deletedIds),
    );
  }));

it('undoes nothing when old backups are merged again', () =>
  checkHistories({ hasDeletes: false }, async ({ devices, merges }) => {
    const readExports = async () =>
      (await Promise.all(devices.map(exportData))).map(({ records }) => sortRecords(records));
    const expectedRecords = await readExports();

    await repeatMerges(merges);

    expect(await readExports()).toEqual(expectedRecords);
  }));

it('removes no local record', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const localIds = listAllIds(await readRecords(first));

    await mergeData(first, await exportData(second));

    expect(listAllIds(await readRecords(first))).toEqual(expect.arrayContaining(localIds));
  }));

it('holds every incoming record when all deleted records are brought back', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const incomingData = await exportData(second);
    const incomingIds = listAllIds(incomingData.records);

    const { result } = planMerge(await readDeviceData(first.database), incomingData, incomingIds);

    expect(listAllIds(result.records)).toEqual(expect.arrayContaining(incomingIds));
  }));

it('stores exactly the planned records', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const { result } = await mergeData(first, await exportData(second));

    expect(await readRecords(first)).toEqual(sortRecords(result.records));
  }));

it('returns to the earlier records when the merge is undone', () =>
  checkHistories({ hasDeletes: true }, async ({ devices: [first, second] }) => {
    const expectedRecords = await readRecords(first);
    await mergeData(first, await exportData(second));

    await revertImport(first.database, NOW);

    expect(await readRecords(first)).toEqual(expectedRecords);
  }));
