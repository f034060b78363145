import {
  addRecord,
  advanceClock,
  createDevicePair,
  editRecord,
  mergeDevice,
  readRecords,
  removeRecord,
} from '../../../test/backup/devices';
import {
  buildCraft,
  buildDefect,
  buildGearEntry,
  buildGearItem,
  buildInspectionRecord,
} from '../../../test/builders';
import { createTestServices, listRows, NOW } from '../../../test/testServices';

describe('records that were typed on both devices and deleted on this one', () => {
  let local;
  let remote;

  function buildTypedRecords(idPrefix) {
    return {
      craft: [buildCraft({ id: `${idPrefix}-craft`, name: 'LB2' })],
      gearItems: [buildGearItem({ id: `${idPrefix}-item`, name: 'Bailer' })],
    };
  }

  beforeEach(async () => {
    local = await createTestServices(buildTypedRecords('local'));
    remote = await createTestServices(buildTypedRecords('remote'));
    await removeRecord(local, 'craft', 'local-craft');
    await removeRecord(local, 'gearItems', 'local-item');
  });

  it('are listed as deleted', async () => {
    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview).toMatchObject({
      deletedCraft: [{ craft: { name: 'LB2' } }],
      deletedRecords: [{ name: { value: 'Bailer' } }],
    });
  });

  it('are left out without an answer', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await readRecords(local)).toMatchObject({ craft: [], gearItems: [] });
  });

  it('come back on request', async () => {
    await mergeDevice({ from: remote, into: local, undeletedIds: ['remote-craft'] });

    expect(await listRows(local, 'craft')).toMatchObject([{ name: 'LB2' }]);
  });

  it('stay out after the other device renames them', async () => {
    await mergeDevice({ from: remote, into: local });
    await editRecord(remote, 'craft', 'remote-craft', { name: 'Boat 2' });

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'craft')).toEqual([]);
  });
});

it('recognises a deleted gear entry whose craft and item join in the same merge', async () => {
  const buildRecords = id => ({
    craft: [buildCraft({ id: `${id}-craft` })],
    gearItems: [buildGearItem({ id: `${id}-item` })],
    gearEntries: [buildGearEntry({ id, craftId: `${id}-craft`, gearItemId: `${id}-item` })],
  });
  const local = await createTestServices(buildRecords('b'));
  await removeRecord(local, 'gearEntries', 'b');

  await mergeDevice({ from: await createTestServices(buildRecords('a')), into: local });

  expect(await listRows(local, 'gearEntries')).toEqual([]);
});

describe('a craft that was deleted and added again', () => {
  const craft = buildCraft({
    id: '0-old',
    personCapacity: 32,
    createdAt: '2025-01-06T08:00:00.000Z',
  });
  const NEW_FIELDS = { personCapacity: null, createdAt: NOW };
  const item = buildGearItem();
  const entry = buildGearEntry({ craftId: craft.id, gearItemId: item.id, quantity: 6 });
  const RECORDS = {
    craft: [craft],
    defects: [buildDefect({ id: 'old-defect', craftId: craft.id, title: 'Old defect' })],
    inspectionRecords: [buildInspectionRecord({ craftId: craft.id })],
    gearItems: [item],
    gearEntries: [entry],
  };
  let local;
  let remote;
  let newCraftId;

  beforeEach(async () => {
    [local, remote] = await createDevicePair(RECORDS);
    await removeRecord(local, 'craft', craft.id);
    newCraftId = await addRecord(local, 'craft', buildCraft(NEW_FIELDS));
  });

  it('raises a question', async () => {
    const { deletedCraft } = await mergeDevice({ from: remote, into: local });

    expect(deletedCraft).toMatchObject([{ isRecreated: true, activeDefectCount: 1 }]);
  });

  it('gets none of the old records without an answer', async () => {
    await mergeDevice({ from: remote, into: local });

    expect(await readRecords(local)).toMatchObject({
      craft: [{ name: 'LB1' }],
      defects: [],
      inspectionRecords: [],
      gearEntries: [],
    });
  });

  it('gets the old records on request', async () => {
    await mergeDevice({ from: remote, into: local, undeletedIds: [craft.id] });

    expect(await listRows(local, 'defects')).toMatchObject([{ title: 'Old defect' }]);
  });

  it('gets a defect that the other device has logged since', async () => {
    advanceClock(remote, 1);
    await addRecord(remote, 'defects', buildDefect({ craftId: craft.id, title: 'New defect' }));

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toMatchObject([{ title: 'New defect' }]);
  });

  it('does not count a defect that was logged since in its question', async () => {
    advanceClock(remote, 1);
    await addRecord(remote, 'defects', buildDefect({ craftId: craft.id }));

    const { deletedCraft } = await mergeDevice({ from: remote, into: local });

    expect(deletedCraft).toMatchObject([{ activeDefectCount: 1 }]);
  });

  it('does not get an old defect that the other device has edited since', async () => {
    advanceClock(remote, 1);
    await editRecord(remote, 'defects', 'old-defect', { workOrderNo: 'WO-1' });

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toEqual([]);
  });

  it('keeps its own capacity and creation time through repeated merges', async () => {
    await mergeDevice({ from: remote, into: local });
    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'craft')).toMatchObject([NEW_FIELDS]);
  });

  it('gets a capacity that the other device has set since', async () => {
    advanceClock(remote, 1);
    await editRecord(remote, 'craft', craft.id, { personCapacity: 40 });

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'craft')).toMatchObject([{ personCapacity: 40 }]);
  });

  it('gets none of the old records from a device that has already joined the two', async () => {
    await mergeDevice({ from: local, into: remote });

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'defects')).toEqual([]);
  });

  it('gets neither a question nor the old count at the next merge', async () => {
    const blankEntry = { ...entry, craftId: newCraftId, quantity: 0, countedAt: null };
    await addRecord(local, 'gearEntries', blankEntry, { quantity: 0 });
    await mergeDevice({ from: remote, into: local });

    const preview = await mergeDevice({ from: remote, into: local });

    expect(preview).toMatchObject({ deletedCraft: [], deletedRecords: [], hasChanges: false });
  });
});
