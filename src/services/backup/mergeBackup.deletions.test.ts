import {
  createDevicePair,
  mergeDevice,
  readDeviceState,
  readRecords,
  removeRecord,
} from '../../../test/backup/devices';
import { buildCraft, buildDefect, buildDefectUpdate, buildPhoto } from '../../../test/builders';
import { listRows } from '../../../test/testServices';
import { undoImport } from './importBackup';

const RECORDS = {
  craft: [buildCraft({ id: 'lb1' })],
  defects: [buildDefect({ id: 'hook', craftId: 'lb1' })],
  photos: [buildPhoto({ id: 'photo', defectId: 'hook' })],
  defectUpdates: [buildDefectUpdate({ defectId: 'hook', photoId: 'photo' })],
};

let local;
let remote;

beforeEach(async () => {
  [local, remote] = await createDevicePair(RECORDS);
});

describe('a defect that the other device deleted', () => {
  beforeEach(() => removeRecord(remote, 'defects', 'hook'));

  it('is listed', async () => {
    const { remoteDeletions } = await mergeDevice({ from: remote, into: local });

    expect(remoteDeletions).toMatchObject([{ tableName: 'defects', id: 'hook' }]);
  });

  it('is kept without an answer', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toEqual(RECORDS.defects);
  });

  it('is not listed at the next merge', async () => {
    await mergeDevice({ from: remote, into: local });

    const { remoteDeletions } = await mergeDevice({ from: remote, into: local });

    expect(remoteDeletions).toEqual([]);
  });

  it('is deleted on request, with its photos and updates', async () => {
    await mergeDevice({ from: remote, into: local, deletedIds: ['hook'] });

    expect(await readRecords(local)).toEqual(await readRecords(remote));
  });

  it('returns with its photo file when the merge is undone', async () => {
    const expectedState = await readDeviceState(local);
    await mergeDevice({ from: remote, into: local, deletedIds: ['hook'] });

    await undoImport(local);

    expect(await readDeviceState(local)).toEqual(expectedState);
  });

  it('is listed again after the merge is undone', async () => {
    await mergeDevice({ from: remote, into: local, deletedIds: ['hook'] });
    await undoImport(local);

    const { remoteDeletions } = await mergeDevice({ from: remote, into: local });

    expect(remoteDeletions).toHaveLength(1);
  });
});

it('keeps the update of a photo that is deleted here too', async () => {
  await removeRecord(remote, 'photos', 'photo');

  await mergeDevice({ from: remote, into: local, deletedIds: ['photo'] });

  expect(await readRecords(local)).toMatchObject({
    photos: [],
    defectUpdates: [{ photoId: null }],
  });
});

describe('a craft that was left out of an earlier merge', () => {
  beforeEach(async () => {
    await removeRecord(local, 'craft', 'lb1');
    await mergeDevice({ from: remote, into: local });
  });

  it('is listed without a question', async () => {
    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview).toMatchObject({ deletedCraft: [], earlierDeletions: [{ id: 'lb1' }] });
  });

  it('raises the question again once it is brought back and deleted again', async () => {
    await mergeDevice({ from: remote, into: local, undeletedIds: ['lb1'] });
    await removeRecord(local, 'craft', 'lb1');

    const { deletedCraft } = await mergeDevice({ from: remote, into: local });

    expect(deletedCraft).toHaveLength(1);
  });
});
