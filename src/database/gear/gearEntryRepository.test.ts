import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, listRows, NOW } from '../../../test/testServices';
import { runWrite } from '../records/runWrite';
import { saveGearEntry } from './gearEntryRepository';

async function saveAndGetStamps(quantity, inputFields = {}) {
  const records = buildCraftWithFlares([{ quantity }]);
  const services = await createTestServices(records);
  const target = {
    item: records.gearItems[0],
    craftId: records.craft[0].id,
    entryId: records.gearEntries[0].id,
  };
  const input = { quantity, requiredQty: 6, expiresAt: null, deliveryEntryIds: [], ...inputFields };
  await runWrite(services, context => saveGearEntry(context, target, input));
  const [entry] = await listRows(services, 'gearEntries');
  return entry.fieldUpdatedAt;
}

it.each([0, 6])('stamps a recount of the unchanged quantity %i', async quantity => {
  expect(await saveAndGetStamps(quantity)).toEqual({ quantity: NOW });
});

it.each([
  [{ expiresAt: '2029-01-31' }, { expiresAt: NOW }],
  [{ requiredQty: 8 }, { requiredQty: NOW }],
])('stamps only the edited field for %j', async (inputFields, expectedStamps) => {
  expect(await saveAndGetStamps(6, inputFields)).toEqual(expectedStamps);
});
