import { buildCraftWithFlares } from '../../../test/scenarios';
import { createTestServices, TODAY } from '../../../test/testServices';
import { countGearStatuses, getGearStatus } from '../../domain/gear/gearStatus';
import { listIds } from '../../utils/collections';
import { listEntriesWithItems, listWatchedEntries } from './gearEntryQueries';

function countStatuses(entries) {
  return countGearStatuses(entries.map(entry => getGearStatus(entry, TODAY, 30)));
}

it.each([true, false])(
  'counts watched entries like all entries with hasExpiry=%s',
  async hasExpiry => {
    const records = buildCraftWithFlares(
      [{}, { quantity: 5 }, { quantity: 0, requiredQty: 0, countedAt: null }, { expiresAt: TODAY }],
      { hasExpiry },
    );
    const { database } = await createTestServices(records);
    const craftIds = listIds(records.craft);

    expect(countStatuses(await listWatchedEntries(database, craftIds))).toEqual(
      countStatuses(await listEntriesWithItems(database, craftIds)),
    );
  },
);

it('does not watch a full entry that needs no date', async () => {
  const records = buildCraftWithFlares([{}]);
  const { database } = await createTestServices(records);

  expect(await listWatchedEntries(database, listIds(records.craft))).toEqual([]);
});
