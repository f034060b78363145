import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, listRows, NOW, TODAY } from '../../../test/testServices';
import { runWrite } from '../records/runWrite';
import { markRestAsFull, saveGearCounts, saveGearEntry } from './gearEntryRepository';

async function saveAndGetStamps(quantity, inputFields = {}) {
  const records = buildCraftWithFlares([{ quantity }]);
  const services = await createTestServices(records);
  const target = {
    item: records.gearItems[0],
    craftId: records.craft[0].id,
    entryId: records.gearEntries[0].id,
  };
  const input = {
    lots: [{ quantity, expiresAt: null }],
    requiredQty: 6,
    deliveryEntryIds: [],
    ...inputFields,
  };
  await runWrite(services, context => saveGearEntry(context, target, input, TODAY));
  const [entry] = await listRows(services, 'gearEntries');
  return entry.fieldUpdatedAt;
}

it.each([0, 6])('stamps a recount of the unchanged quantity %i', async quantity => {
  expect(await saveAndGetStamps(quantity)).toEqual({ quantity: NOW });
});

it.each([
  [{ lots: [{ quantity: 6, expiresAt: '2029-01-31' }] }, { expiresAt: NOW }],
  [{ requiredQty: 8 }, { requiredQty: NOW }],
])('stamps only the edited field for %j', async (inputFields, expectedStamps) => {
  expect(await saveAndGetStamps(6, inputFields)).toEqual(expectedStamps);
});

it('keeps a count that is still queued when the rest is marked as full', async () => {
  const records = buildCraftWithFlares([{ quantity: 4, requiredQty: 4 }]);
  const [{ id, craftId }] = records.gearEntries;
  const services = await createTestServices(records);

  await Promise.all([
    runWrite(services, context => saveGearCounts(context, [{ id, quantity: 2 }])),
    runWrite(services, context =>
      markRestAsFull(context, craftId, { today: TODAY, timeZone: 'UTC' }, [id]),
    ),
  ]);

  expect(await listRows(services, 'gearEntries')).toMatchObject([{ quantity: 2 }]);
});
