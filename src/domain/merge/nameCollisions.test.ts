import {
  advanceClock,
  createDevicePair,
  editRecord,
  exportArchive,
  mergeArchive,
  mergeDevice,
  readRecords,
} from '../../../test/backup/devices';
import { buildCraft, buildDefect } from '../../../test/builders';

const RECORDS = {
  craft: [buildCraft({ id: 'lb1', name: 'LB1' }), buildCraft({ id: 'lb2', name: 'LB2' })],
  defects: [buildDefect({ id: 'a', craftId: 'lb1' }), buildDefect({ id: 'b', craftId: 'lb2' })],
};

describe('two craft that the devices renamed to one name', () => {
  let local;
  let remote;

  beforeEach(async () => {
    [local, remote] = await createDevicePair(RECORDS);
    await editRecord(local, 'craft', 'lb1', { name: 'LB3' });
    advanceClock(remote, 1);
    await editRecord(remote, 'craft', 'lb2', { name: 'LB3' });
  });

  it('raise a question', async () => {
    const { nameCollisions } = await mergeDevice({ from: remote, into: local });

    expect(nameCollisions).toMatchObject([{ id: 'lb2', name: 'LB3' }]);
  });

  it('stay two craft with their own defects without an answer', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await readRecords(local)).toMatchObject({
      craft: [{ name: 'LB3 (2)' }, { name: 'LB3' }],
      defects: [{ craftId: 'lb1' }, { craftId: 'lb2' }],
    });
  });

  it('get the same names on both devices', async () => {
    const localArchive = await exportArchive(local);
    await mergeDevice({ from: remote, into: local });

    await mergeArchive(remote, localArchive);

    expect(await readRecords(remote)).toEqual(await readRecords(local));
  });

  it('raise no question at the next merge', async () => {
    await mergeDevice({ from: remote, into: local });

    const { nameCollisions } = await mergeDevice({ from: remote, into: local });

    expect(nameCollisions).toEqual([]);
  });

  it('become one craft on request', async () => {
    await mergeDevice({ from: remote, into: local, joinedCollisionIds: ['lb2'] });

    expect(await readRecords(local)).toMatchObject({
      craft: [{ id: 'lb1', name: 'LB3' }],
      defects: [{ craftId: 'lb1' }, { craftId: 'lb1' }],
    });
  });

  it('both keep their local names when the user keeps the replaced one', async () => {
    await mergeDevice({ from: remote, into: local, keptValueKeys: ['craft/lb2/name'] });

    expect((await readRecords(local)).craft).toMatchObject([{ name: 'LB3' }, { name: 'LB2' }]);
  });
});
