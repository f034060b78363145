import { buildArchive } from '../../../test/backup/archives';
import {
  addRecord,
  advanceClock,
  createDevicePair,
  editRecord,
  mergeArchive,
  mergeDevice,
  readRecords,
  readStoredFiles,
} from '../../../test/backup/devices';
import {
  buildChecklistDoc,
  buildCraft,
  buildDefect,
  buildGearEntry,
  buildGearItem,
  DEPARTMENT_IDS,
} from '../../../test/builders';
import { createTestServices, listRows } from '../../../test/testServices';

const LB1 = buildCraft({ id: 'lb1', name: 'LB1' });
const LB2 = buildCraft({ id: 'lb2', name: 'LB2' });

/** Adds a new item with a blank cell on `craft`, and returns the id of the entry. */
async function addGear(services, craft, itemFields) {
  const gearItemId = await addRecord(services, 'gearItems', buildGearItem(itemFields));
  const entry = buildGearEntry({ gearItemId, craftId: craft.id, quantity: 0, countedAt: null });
  return addRecord(services, 'gearEntries', entry, { quantity: 0 });
}

describe('a craft created on both devices', () => {
  function createDeviceWithCraft(craftFields) {
    const craft = buildCraft(craftFields);
    return createTestServices({ craft: [craft], defects: [buildDefect({ craftId: craft.id })] });
  }

  it('becomes one craft with the smallest id and the defects of both', async () => {
    const local = await createDeviceWithCraft({ id: 'b', name: 'Båt 1' });
    const remote = await createDeviceWithCraft({ id: 'a', name: 'BÅT  1' });

    await mergeDevice({ from: remote, into: local });

    expect(await readRecords(local)).toMatchObject({
      craft: [{ id: 'a', aliasIds: ['b'] }],
      defects: [{ craftId: 'a' }, { craftId: 'a' }],
    });
  });

  it('is matched by its alias after a rename', async () => {
    const local = await createDeviceWithCraft({ id: 'a' });
    const remote = await createDeviceWithCraft({ id: 'b' });
    await mergeDevice({ from: remote, into: local });
    await editRecord(remote, 'craft', 'b', { name: 'Boat 1' });

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'craft')).toMatchObject([{ id: 'a', name: 'Boat 1' }]);
  });

  it.each([{ side: 'STBD' }, { type: 'FRC' }, { vesselName: 'MV Borealis' }])(
    'is not joined to a craft of the same name with %j',
    async craftFields => {
      const local = await createDeviceWithCraft({});
      const remote = await createDeviceWithCraft(craftFields);

      await mergeDevice({ from: remote, into: local });

      expect(await listRows(local, 'craft')).toHaveLength(2);
    },
  );
});

it('applies renames before it matches by name', async () => {
  const [local, remote] = await createDevicePair({ craft: [LB1, LB2] });
  await editRecord(remote, 'craft', LB1.id, { name: 'LB2' });
  await editRecord(remote, 'craft', LB2.id, { name: 'LB1' });

  await mergeDevice({ from: remote, into: local });

  expect((await readRecords(local)).craft).toMatchObject([{ name: 'LB2' }, { name: 'LB1' }]);
});

it('moves incoming defects to the local department of the same name', async () => {
  const local = await createTestServices();
  const archive = buildArchive({
    craft: [LB1],
    departments: [{ id: 'other-deck', name: 'DECK', sortOrder: 0 }],
    defects: [buildDefect({ craftId: LB1.id, departmentId: 'other-deck' })],
  });

  await mergeArchive(local, archive);

  expect(await listRows(local, 'defects')).toMatchObject([{ departmentId: DEPARTMENT_IDS.Deck }]);
});

describe('"Hand flares" added to the same craft on both devices', () => {
  it('becomes one item with one entry', async () => {
    const [local, remote] = await createDevicePair({ craft: [LB1] });
    await addGear(local, LB1, { name: 'Hand flares' });
    await addGear(remote, LB1, { name: 'hand flares' });

    await mergeDevice({ from: remote, into: local });

    const { gearItems, gearEntries } = await readRecords(local);
    expect(gearItems).toHaveLength(1);
    expect(gearEntries).toMatchObject([{ gearItemId: gearItems[0].id, craftId: LB1.id }]);
  });

  it('keeps the counted cell when the blank cell is newer', async () => {
    const [local, remote] = await createDevicePair({ craft: [LB1] });
    const count = { quantity: 6, expiresAt: '2028-01-31' };
    await editRecord(local, 'gearEntries', await addGear(local, LB1), count);
    advanceClock(remote, 1);
    await addGear(remote, LB1);

    await mergeDevice({ from: remote, into: local });

    expect(await listRows(local, 'gearEntries')).toMatchObject([count]);
  });
});

it.each([
  ['joins checklists with the same name and size', 1024, 1],
  ['keeps checklists with the same name and different sizes', 2048, 2],
])('%s', async (_description, sizeBytes, expectedCount) => {
  const local = await createTestServices({
    checklistDocs: [buildChecklistDoc({ sizeBytes: 1024 })],
  });
  const remote = await createTestServices({ checklistDocs: [buildChecklistDoc({ sizeBytes })] });

  await mergeDevice({ from: remote, into: local });

  expect(await listRows(local, 'checklistDocs')).toHaveLength(expectedCount);
  expect(Object.keys(readStoredFiles(local))).toHaveLength(expectedCount);
});
