import {
  advanceClock,
  createDevicePair,
  editRecord,
  mergeDevice,
  readRecords,
  removeRecord,
} from '../../../test/backup/devices';
import { buildCraft, buildDefect, buildDefectUpdate, buildPhoto } from '../../../test/builders';
import { listRows } from '../../../test/testServices';

const RECORDS = {
  craft: [buildCraft({ id: 'lb1', name: 'LB1' }), buildCraft({ id: 'lb2', name: 'LB2' })],
  defects: [buildDefect({ id: 'hook', craftId: 'lb1' })],
  photos: [buildPhoto({ defectId: 'hook' })],
  defectUpdates: [buildDefectUpdate({ defectId: 'hook' })],
};

describe('a defect that the other device moved and edited', () => {
  let local;
  let remote;

  beforeEach(async () => {
    [local, remote] = await createDevicePair(RECORDS);
    await editRecord(remote, 'defects', 'hook', { craftId: 'lb2', workOrderNo: 'WO-1' });
  });

  it('moves with its photos and updates', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await readRecords(local)).toMatchObject({
      defects: [{ craftId: 'lb2' }],
      photos: [{ defectId: 'hook' }],
      defectUpdates: [{ defectId: 'hook' }],
    });
  });

  it('is listed with the names of both craft', async () => {
    const { replacedValues } = await mergeDevice({ from: remote, into: local });

    expect(replacedValues).toMatchObject([{ oldValue: 'LB1', newValue: 'LB2' }]);
  });

  it('stays and takes the edit if its new craft was deleted here', async () => {
    await removeRecord(local, 'craft', 'lb2');

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toMatchObject([
      { craftId: 'lb1', workOrderNo: 'WO-1' },
    ]);
  });

  it('moves when a later merge brings its new craft back', async () => {
    await removeRecord(local, 'craft', 'lb2');
    await mergeDevice({ from: remote, into: local });

    await mergeDevice({ from: remote, into: local, undeletedIds: ['lb2'] });

    expect(await listRows(local, 'defects')).toMatchObject([{ craftId: 'lb2' }]);
  });
});

it('takes an edit to a defect that this device moved off a craft before deleting it', async () => {
  const [local, remote] = await createDevicePair(RECORDS);
  await editRecord(local, 'defects', 'hook', { craftId: 'lb2' });
  await removeRecord(local, 'craft', 'lb1');
  advanceClock(remote, 1);
  await editRecord(remote, 'defects', 'hook', { workOrderNo: 'WO-1' });

  await mergeDevice({ from: remote, into: local });

  expect(await listRows(local, 'defects')).toMatchObject([{ craftId: 'lb2', workOrderNo: 'WO-1' }]);
});
