import fc from 'fast-check';
import { listEntriesWithItems } from '../../src/database/gear/gearEntryQueries';
import { saveGearCounts, saveGearEntry } from '../../src/database/gear/gearEntryRepository';
import { runWrite } from '../../src/database/records/runWrite';
import { getGearStatus } from '../../src/domain/gear/gearStatus';
import { buildCraftWithFlares } from '../scenarios';
import { TODAY } from '../testServices';
import { advanceClock, createDevicePair, mergeDevice } from './devices';

const OLD_DATE = '2027-01-31';
const NEW_DATE = '2030-01-31';
const RECORDS = buildCraftWithFlares([{ quantity: 6, expiresAt: OLD_DATE }]);
const [{ id, craftId }] = RECORDS.gearEntries;

async function readStatus({ database }) {
  const [entry] = await listEntriesWithItems(database, [craftId]);
  return getGearStatus(entry, TODAY, 30);
}

/** One device counts and the other enters lots. Returns the status on the second after a merge. */
async function mergeCountAndLots({ countedQty, oldQty, newQty, countHour = 2 }) {
  const [countDevice, lotDevice] = await createDevicePair(RECORDS);
  const target = { item: RECORDS.gearItems[0], craftId, entryId: id };
  const lots = [
    { quantity: oldQty, expiresAt: OLD_DATE },
    { quantity: newQty, expiresAt: NEW_DATE },
  ];
  advanceClock(countDevice, countHour);
  advanceClock(lotDevice, 1);
  await runWrite(countDevice, context => saveGearCounts(context, [{ id, quantity: countedQty }]));
  await runWrite(lotDevice, context =>
    saveGearEntry(context, target, { lots, requiredQty: 6, deliveryEntryIds: [] }, TODAY),
  );
  advanceClock(lotDevice, 2);
  await mergeDevice({ from: countDevice, into: lotDevice });
  return readStatus(lotDevice);
}

it.each([0, 2])('keeps a count of hour %i and a new lot of hour 1', async countHour => {
  const status = await mergeCountAndLots({ countedQty: 5, oldQty: 2, newQty: 4, countHour });

  expect(status.lots).toEqual([
    { quantity: 2, expiresAt: OLD_DATE },
    { quantity: 3, expiresAt: NEW_DATE },
  ]);
});

it('gives no new date to a count of the stock that another device replaced', async () => {
  const status = await mergeCountAndLots({ countedQty: 6, oldQty: 0, newQty: 4 });

  expect(status.lots).toEqual([
    { quantity: 4, expiresAt: NEW_DATE },
    { quantity: 2, expiresAt: null },
  ]);
});

it('never merges to more in-date stock than was entered with the new date', async () => {
  const edits = fc.record({
    countedQty: fc.nat(9),
    oldQty: fc.nat(3),
    newQty: fc.nat(6),
    countHour: fc.constantFrom(0, 2),
  });

  await fc.assert(
    fc.asyncProperty(edits, async edit => {
      expect((await mergeCountAndLots(edit)).inDateQty).toBeLessThanOrEqual(edit.newQty);
    }),
    { seed: 13, numRuns: 20 },
  );
});
