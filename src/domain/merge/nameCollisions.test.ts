import {
  addRecord,
  advanceClock,
  createDevicePair,
  editRecord,
  exportArchive,
  mergeArchive,
  mergeDevice,
  readRecords,
  removeRecord,
} from '../../../test/backup/devices';
import { buildCraft, buildDefect } from '../../../test/builders';
import { createTestServices, listRows } from '../../../test/testServices';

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

describe('craft that only one device each has', () => {
  /** Adds a craft under `name`, and renames it to LB3 an hour later. */
  async function addRenamedCraft(services, name) {
    const craftId = await addRecord(services, 'craft', buildCraft({ name }));
    advanceClock(services, 1);
    await editRecord(services, 'craft', craftId, { name: 'LB3' });
    return craftId;
  }

  let local;
  let remote;
  let remoteCraftId;

  beforeEach(async () => {
    [local, remote] = [await createTestServices(), await createTestServices()];
    remoteCraftId = await addRenamedCraft(remote, 'LB2');
  });

  it('raise a question if both were renamed to one name', async () => {
    await addRenamedCraft(local, 'LB1');

    const { nameCollisions } = await mergeDevice({ from: remote, into: local });

    expect(nameCollisions).toMatchObject([{ name: 'LB3', renamedCraft: [{ name: 'LB3 (2)' }] }]);
  });

  it('join if one was renamed to match the other', async () => {
    await addRecord(local, 'craft', buildCraft({ name: 'LB3' }));

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'craft')).toHaveLength(1);
  });

  it('raise the question about a deleted craft if the incoming one was deleted here', async () => {
    await mergeDevice({ from: remote, into: local });
    await removeRecord(local, 'craft', remoteCraftId);
    await addRenamedCraft(local, 'LB1');

    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview).toMatchObject({ nameCollisions: [], deletedCraft: [{ isRecreated: true }] });
  });
});
