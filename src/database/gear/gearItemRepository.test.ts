import { buildCraft, buildGearItem } from '../../../test/builders';
import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, listRows } from '../../../test/testServices';
import { listIds } from '../../utils/collections';
import { runWrite } from '../records/runWrite';
import { listEntriesWithItems } from './gearEntryQueries';
import { addGearItem, deleteGearItem } from './gearItemRepository';
import { updateGearItem } from './gearItemUpdate';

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

it('gives an item without a unit the unit with which it is added again', async () => {
  const records = buildCraftWithFlares([{}], { unit: '' });
  const services = await createTestServices(records);

  await runWrite(services, context =>
    addGearItem(context, { ...FLARES_INPUT, craftIds: listIds(records.craft) }),
  );

  expect(await listRows(services, 'gearItems')).toMatchObject([{ unit: 'pcs' }]);
});

it('keeps starterKey when an item is renamed', async () => {
  const { services, firstVesselEntries } = await createTwoVessels();

  await runWrite(services, context =>
    updateGearItem(context, firstVesselEntries, { ...FLARES_INPUT, name: 'Red flares' }),
  );

  expect(await listRows(services, 'gearItems')).toMatchObject([{ starterKey: 'Hand flares' }]);
});

it('keeps the dates of another vessel when the expiry is switched off', async () => {
  const records = buildCraftWithFlares(Array(2).fill({ expiresAt: '2029-01-31' }));
  const craft = [records.craft[0], { ...records.craft[1], vesselName: 'MV Borealis' }];
  const services = await createTestServices({ ...records, craft });
  const entries = await listEntries(services, [craft[0]]);

  await runWrite(services, context => updateGearItem(context, entries, FLARES_INPUT));

  expect(await listEntries(services, craft)).toMatchObject([
    { expiresAt: null },
    { expiresAt: '2029-01-31' },
  ]);
});

it('joins the item of another vessel on a rename to its name, and keeps the stock', async () => {
  const records = buildCraftWithFlares([{}, { quantity: 3, expiresAt: '2029-01-31' }]);
  const redFlares = buildGearItem({ name: 'Red flares' });
  const craft = [records.craft[0], { ...records.craft[1], vesselName: 'MV Borealis' }];
  const services = await createTestServices({
    craft,
    gearItems: [...records.gearItems, redFlares],
    gearEntries: [records.gearEntries[0], { ...records.gearEntries[1], gearItemId: redFlares.id }],
  });
  const entries = await listEntries(services, [craft[1]]);

  await runWrite(services, context =>
    updateGearItem(context, entries, { ...FLARES_INPUT, hasExpiry: true }),
  );

  expect(await listEntries(services, [craft[1]])).toMatchObject([
    { gearItemId: records.gearItems[0].id, quantity: 3, expiresAt: '2029-01-31' },
  ]);
});

it('gives a craft its own capacity’s quantity when an edited item is added to it', async () => {
  const water = { name: 'Fresh water', unit: 'litres', requiredQty: 135 };
  const records = buildCraftWithFlares([{}], water);
  const newCraft = buildCraft({ name: 'LB2', personCapacity: 20 });
  const services = await createTestServices({ ...records, craft: [...records.craft, newCraft] });
  const entries = await listEntries(services, records.craft);

  await runWrite(services, context =>
    updateGearItem(context, entries, { ...water, hasExpiry: false, craftIds: [newCraft.id] }),
  );

  expect(await listEntries(services, [newCraft])).toMatchObject([{ requiredQty: 60 }]);
});
