import { buildCraft } from '../../../test/builders';
import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, listRows } from '../../../test/testServices';
import { listIds } from '../../utils/collections';
import { runWrite } from '../records/runWrite';
import { listEntriesWithItems } from './gearEntryQueries';
import { addGearItem, deleteGearItem, updateGearItem } from './gearItemRepository';

const FLARES_INPUT = {
  name: 'Hand flares',
  unit: 'pcs',
  requiredQty: 6,
  hasExpiry: false,
  craftIds: [],
};

async function listEntries(services, craftList) {
  const entries = await Promise.all(
    craftList.map(craft => listEntriesWithItems(services.database, [craft.id])),
  );
  return entries.flat();
}

/** Each of two vessels has one craft with hand flares. */
async function createTwoVessels() {
  const records = buildCraftWithFlares([{}, {}]);
  const craft = [records.craft[0], { ...records.craft[1], vesselName: 'MV Borealis' }];
  const services = await createTestServices({ ...records, craft });
  return { services, craft, firstVesselEntries: await listEntries(services, [craft[0]]) };
}

it('does not change an existing entry when its item is added again', async () => {
  const records = buildCraftWithFlares([{ quantity: 5 }]);
  const services = await createTestServices(records);

  await runWrite(services, context =>
    addGearItem(context, { ...FLARES_INPUT, requiredQty: 9, craftIds: listIds(records.craft) }),
  );

  expect(await listRows(services, 'gearEntries')).toEqual(records.gearEntries);
});

it('reuses an item by name with a required quantity of its own', async () => {
  const records = buildCraftWithFlares([{}]);
  const newCraft = buildCraft({ name: 'LB2' });
  const services = await createTestServices({ ...records, craft: [...records.craft, newCraft] });

  await runWrite(services, context =>
    addGearItem(context, {
      ...FLARES_INPUT,
      name: 'HAND FLARES',
      requiredQty: 9,
      craftIds: [newCraft.id],
    }),
  );

  expect(await listEntries(services, [newCraft])).toMatchObject([
    { gearItemId: records.gearItems[0].id, requiredQty: 9, quantity: 0 },
  ]);
});

it('keeps the different required quantity of a craft when the item’s required quantity is edited', async () => {
  const records = buildCraftWithFlares([{}, { requiredQty: 12 }]);
  const services = await createTestServices(records);
  const entries = await listEntries(services, records.craft);

  await runWrite(services, context =>
    updateGearItem(context, entries, { ...FLARES_INPUT, requiredQty: 8 }),
  );

  expect((await listEntries(services, records.craft)).map(entry => entry.requiredQty)).toEqual([
    8, 12,
  ]);
});

it('edits the required quantity on the shown vessel only', async () => {
  const { services, craft, firstVesselEntries } = await createTwoVessels();

  await runWrite(services, context =>
    updateGearItem(context, firstVesselEntries, { ...FLARES_INPUT, requiredQty: 8 }),
  );

  expect((await listEntries(services, craft)).map(entry => entry.requiredQty)).toEqual([8, 6]);
});

it('deletes an item from the shown vessel only', async () => {
  const { services, craft, firstVesselEntries } = await createTwoVessels();

  await runWrite(services, context => deleteGearItem(context, firstVesselEntries));

  expect(await listEntries(services, craft)).toMatchObject([{ craftId: craft[1].id }]);
});

it('replaces an item that no craft carries when its name is added again', async () => {
  const records = buildCraftWithFlares([{}]);
  const services = await createTestServices({ ...records, gearEntries: [] });

  await runWrite(services, context =>
    addGearItem(context, { ...FLARES_INPUT, unit: 'boxes', craftIds: listIds(records.craft) }),
  );

  expect(await listRows(services, 'gearItems')).toMatchObject([{ unit: 'boxes' }]);
});
