import {
  addRecord,
  advanceClock,
  createDevicePair,
  mergeDevice,
  readDeviceState,
  readRecords,
  removeRecord,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { listRows } from '../../../test/testServices';
import { deleteRecordWithFiles } from '../../services/deleteRecordWithFiles';

const RECORDS = buildFullRecords({ side: 'STBD' });
const [craft] = RECORDS.craft;
const [defect] = RECORDS.defects;
const [department] = RECORDS.departments;

describe('port deletes the starboard boat', () => {
  let port;
  let starboard;

  beforeEach(async () => {
    [port, starboard] = await createDevicePair(RECORDS);
    await deleteRecordWithFiles(port, 'craft', craft.id);
  });

  it('takes nothing from starboard when starboard merges port’s export', async () => {
    const expectedState = await readDeviceState(starboard);

    await mergeDevice({ from: port, into: starboard });

    expect(await readDeviceState(starboard)).toEqual(expectedState);
  });

  it('leaves the boat, its records and its files out on port', async () => {
    const expectedState = await readDeviceState(port);

    await mergeDevice({ from: starboard, into: port });

    expect(await readDeviceState(port)).toEqual(expectedState);
  });

  it('lists the boat as deleted, and none of its records', async () => {
    const preview = await mergeDevice({ from: starboard, into: port });

    expect(preview).toMatchObject({ deletedCraft: [{ craft }], deletedRecords: [] });
  });

  it('brings the boat back with its records and files on request', async () => {
    await mergeDevice({ from: starboard, into: port, undeletedIds: [craft.id] });

    expect(await readDeviceState(port)).toEqual(await readDeviceState(starboard));
  });

  it('joins the deleted boat to one that port typed again', async () => {
    await addRecord(port, 'craft', craft);

    await mergeDevice({ from: starboard, into: port });

    expect(await readRecords(port)).toMatchObject({
      craft: [{ name: craft.name }],
      defects: [{ id: defect.id }],
    });
  });
});

describe('port deletes a department', () => {
  let port;
  let starboard;

  beforeEach(async () => {
    [port, starboard] = await createDevicePair(RECORDS);
    advanceClock(port, 1);
    await removeRecord(port, 'departments', department.id);
  });

  it('leaves the department assigned on starboard', async () => {
    await mergeDevice({ from: port, into: starboard });

    expect(await listRows(starboard, 'defects')).toMatchObject([{ departmentId: department.id }]);
  });

  it('clears incoming references to it on port', async () => {
    await mergeDevice({ from: starboard, into: port });

    expect(await listRows(port, 'defects')).toMatchObject([{ departmentId: null }]);
  });

  it('assigns it again when it is brought back', async () => {
    await mergeDevice({ from: starboard, into: port, undeletedIds: [department.id] });

    expect(await listRows(port, 'defects')).toMatchObject([{ departmentId: department.id }]);
  });
});

it.each(['defects', 'photos', 'gearItems', 'gearEntries', 'checklistDocs'])(
  'lists a deleted row of %s instead of adding it',
  async tableName => {
    const [port, starboard] = await createDevicePair(RECORDS);
    const [{ id }] = RECORDS[tableName];
    await removeRecord(port, tableName, id);

    const preview = await mergeDevice({ from: starboard, into: port });

    expect(preview.deletedRecords).toMatchObject([{ tableName, id }]);
    expect(await listRows(port, tableName)).toEqual([]);
  },
);
