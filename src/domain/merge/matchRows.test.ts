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
  const entry = buildGearEntry({ gearItemId, craftId: craft.id, quantity: 0 });
  return addRecord(services, 'gearEntries', entry, { quantity: 0 });
}

describe('a boat typed on both phones', () => {
  function createDeviceWithBoat(craftFields) {
    const craft = buildCraft(craftFields);
    return createTestServices({ craft: [craft], defects: [buildDefect({ craftId: craft.id })] });
  }

  it('becomes one craft with the smallest id and the defects of both', async () => {
    const port = await createDeviceWithBoat({ id: 'b', name: 'Båt 1' });
    const starboard = await createDeviceWithBoat({ id: 'a', name: 'BÅT  1' });

    await mergeDevice({ from: starboard, into: port });

    expect(await readRecords(port)).toMatchObject({
      craft: [{ id: 'a', aliasIds: ['b'] }],
      defects: [{ craftId: 'a' }, { craftId: 'a' }],
    });
  });

  it('is matched by its alias after a rename', async () => {
    const port = await createDeviceWithBoat({ id: 'a' });
    const starboard = await createDeviceWithBoat({ id: 'b' });
    await mergeDevice({ from: starboard, into: port });
    await editRecord(starboard, 'craft', 'b', { name: 'Boat 1' });

    await mergeDevice({ from: starboard, into: port });

    expect(await listRows(port, 'craft')).toMatchObject([{ id: 'a', name: 'Boat 1' }]);
  });

  it.each([{ side: 'STBD' }, { type: 'FRC' }, { vesselName: 'MV Borealis' }])(
    'stays apart from a namesake with %j',
    async craftFields => {
      const port = await createDeviceWithBoat({});
      const starboard = await createDeviceWithBoat(craftFields);

      await mergeDevice({ from: starboard, into: port });

      expect(await listRows(port, 'craft')).toHaveLength(2);
    },
  );
});

it('applies renames before it matches by name', async () => {
  const [port, starboard] = await createDevicePair({ craft: [LB1, LB2] });
  await editRecord(starboard, 'craft', LB1.id, { name: 'LB2' });
  await editRecord(starboard, 'craft', LB2.id, { name: 'LB1' });

  await mergeDevice({ from: starboard, into: port });

  expect((await readRecords(port)).craft).toMatchObject([{ name: 'LB2' }, { name: 'LB1' }]);
});

it('moves incoming defects to the local department of the same name', async () => {
  const port = await createTestServices();
  const archive = buildArchive({
    craft: [LB1],
    departments: [{ id: 'other-deck', name: 'DECK', sortOrder: 0 }],
    defects: [buildDefect({ craftId: LB1.id, departmentId: 'other-deck' })],
  });

  await mergeArchive(port, archive);

  expect(await listRows(port, 'defects')).toMatchObject([{ departmentId: DEPARTMENT_IDS.Deck }]);
});

describe('"Hand flares" added to the same boat on both phones', () => {
  it('becomes one item with one entry', async () => {
    const [port, starboard] = await createDevicePair({ craft: [LB1] });
    await addGear(port, LB1, { name: 'Hand flares' });
    await addGear(starboard, LB1, { name: 'hand flares' });

    await mergeDevice({ from: starboard, into: port });

    const { gearItems, gearEntries } = await readRecords(port);
    expect(gearItems).toHaveLength(1);
    expect(gearEntries).toMatchObject([{ gearItemId: gearItems[0].id, craftId: LB1.id }]);
  });

  it('keeps the counted cell when the blank cell is newer', async () => {
    const [port, starboard] = await createDevicePair({ craft: [LB1] });
    const count = { quantity: 6, expiresAt: '2028-01-31' };
    await editRecord(port, 'gearEntries', await addGear(port, LB1), count);
    advanceClock(starboard, 1);
    await addGear(starboard, LB1);

    await mergeDevice({ from: starboard, into: port });

    expect(await listRows(port, 'gearEntries')).toMatchObject([count]);
  });
});

it.each([
  ['joins checklists with the same name and size', 1024, 1],
  ['keeps checklists with the same name and different sizes', 2048, 2],
])('%s', async (_description, sizeBytes, expectedCount) => {
  const port = await createTestServices({
    checklistDocs: [buildChecklistDoc({ sizeBytes: 1024 })],
  });
  const starboard = await createTestServices({ checklistDocs: [buildChecklistDoc({ sizeBytes })] });

  await mergeDevice({ from: starboard, into: port });

  expect(await listRows(port, 'checklistDocs')).toHaveLength(expectedCount);
  expect(Object.keys(readStoredFiles(port))).toHaveLength(expectedCount);
});
