import {
  advanceClock,
  createDevicePair,
  mergeDevice,
  readDeviceState,
  removeRecord,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { listRows } from '../../../test/testServices';
import { deleteRecordWithFiles } from '../../services/storage/deleteRecordWithFiles';

const RECORDS = buildFullRecords({ side: 'STBD' });
const [craft] = RECORDS.craft;
const [department] = RECORDS.departments;

describe('a craft that was deleted locally', () => {
  let local;
  let remote;

  beforeEach(async () => {
    [local, remote] = await createDevicePair(RECORDS);
    await deleteRecordWithFiles(local, 'craft', craft.id);
  });

  it('stays on the remote device when that merges the local export', async () => {
    const expectedState = await readDeviceState(remote);

    await mergeDevice({ from: local, into: remote });

    expect(await readDeviceState(remote)).toEqual(expectedState);
  });

  it('is omitted from a local merge, with its records and files', async () => {
    const expectedState = await readDeviceState(local);

    await mergeDevice({ from: remote, into: local });

    expect(await readDeviceState(local)).toEqual(expectedState);
  });

  it('is listed as deleted, without its child records', async () => {
    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview).toMatchObject({ deletedCraft: [{ craft }], deletedRecords: [] });
  });

  it('is undeleted with its records and files on request', async () => {
    await mergeDevice({ from: remote, into: local, undeletedIds: [craft.id] });

    expect(await readDeviceState(local)).toEqual(await readDeviceState(remote));
  });
});

describe('a department that was deleted locally', () => {
  let local;
  let remote;

  beforeEach(async () => {
    [local, remote] = await createDevicePair(RECORDS);
    advanceClock(local, 1);
    await removeRecord(local, 'departments', department.id);
  });

  it('stays assigned on the remote device', async () => {
    await mergeDevice({ from: local, into: remote });

    expect(await listRows(remote, 'defects')).toMatchObject([{ departmentId: department.id }]);
  });

  it('is cleared from incoming defects', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toMatchObject([{ departmentId: null }]);
  });

  it('is assigned again when it is undeleted', async () => {
    await mergeDevice({ from: remote, into: local, undeletedIds: [department.id] });

    expect(await listRows(local, 'defects')).toMatchObject([{ departmentId: department.id }]);
  });
});

it.each(['defects', 'photos', 'gearItems', 'gearEntries', 'checklistDocs'])(
  'lists a deleted row of %s instead of adding it',
  async tableName => {
    const [local, remote] = await createDevicePair(RECORDS);
    const [{ id }] = RECORDS[tableName];
    await removeRecord(local, tableName, id);

    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview.deletedRecords).toMatchObject([{ tableName, id }]);
    expect(await listRows(local, tableName)).toEqual([]);
  },
);
