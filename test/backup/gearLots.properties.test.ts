import fc from 'fast-check';
import { mergeRows } from '../../src/domain/merge/mergeRows';
import { mergeDevice, readRecords } from './devices';
import {
  buildCount,
  buildExpired,
  buildFormEdit,
  buildNew,
  buildUndated,
  editDevices,
  readStatus,
  SPLIT_LOTS,
} from './gearEdits';

describe('random edits', () => {
  const storedLots = fc.constantFrom([buildExpired(6)], [buildUndated(6)], SPLIT_LOTS);
  const count = fc
    .tuple(fc.nat(9), fc.constantFrom(undefined, ...SPLIT_LOTS))
    .map(([quantity, lot]) => buildCount(quantity, lot));
  const newLot = fc
    .tuple(fc.constantFrom([], [buildExpired(6)], [buildUndated(6)], SPLIT_LOTS), fc.nat(5))
    .map(([lots, quantity]) => buildFormEdit(...lots, buildNew(quantity + 1)));
  const edit = fc.oneof(count, newLot);

  it('never merge to more in-date stock than a device had', async () => {
    const edits = fc
      .tuple(count, newLot)
      .chain(pair => fc.shuffledSubarray(pair, { minLength: 2 }));

    await fc.assert(
      fc.asyncProperty(storedLots, edits, async (lots, pair) => {
        const [from, into] = await editDevices(lots, ...pair);
        const statuses = await Promise.all([from, into].map(readStatus));
        await mergeDevice({ from, into });

        expect((await readStatus(into)).inDateQty).toBeLessThanOrEqual(
          Math.max(...statuses.map(status => status.inDateQty)),
        );
      }),
      { seed: 13, numRuns: 40 },
    );
  });

  it('converge on three devices, whatever the order of the first merges', async () => {
    const edits = fc.array(edit, { maxLength: 2 });
    const mergeEntries = (...entries) =>
      entries.reduce((first, second) => mergeRows('gearEntries', first, second));

    await fc.assert(
      fc.asyncProperty(storedLots, edits, edits, edits, async (lots, ...editLists) => {
        const devices = await editDevices(lots, ...editLists);
        const records = await Promise.all(devices.map(readRecords));
        const [first, second, third] = records.map(({ gearEntries }) => gearEntries[0]);
        const entry = mergeEntries(third, first, second);
        const otherEntry = mergeEntries(second, third, first);

        expect(mergeEntries(entry, otherEntry, first, second, third)).toEqual(
          mergeEntries(otherEntry, entry),
        );
      }),
      { seed: 13, numRuns: 40 },
    );
  });
});
