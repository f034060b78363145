import fc from 'fast-check';
import { listEntriesWithItems } from '../../src/database/gear/gearEntryQueries';
import { saveGearCounts, saveGearEntry } from '../../src/database/gear/gearEntryRepository';
import { runWrite } from '../../src/database/records/runWrite';
import { getGearStatus } from '../../src/domain/gear/gearStatus';
import { toStoredStock } from '../../src/domain/gear/lots';
import { mergeRows } from '../../src/domain/merge/mergeRows';
import { previewMerge } from '../../src/services/backup/previewImport';
import { buildCraftWithFlares } from '../scenarios';
import { createTestServices, TODAY } from '../testServices';
import {
  advanceClock,
  exportArchive,
  mergeArchive,
  mergeDevice,
  readRecords,
  stageArchive,
} from './devices';

const buildLot = expiresAt => quantity => ({ quantity, expiresAt });
const buildExpired = buildLot('2027-01-31');
const buildOld = buildLot('2028-01-31');
const buildNew = buildLot('2030-01-31');
const buildUndated = buildLot(null);
const SPLIT_LOTS = [buildExpired(2), buildOld(4)];

/** Returns an edit in Count gear. */
function buildCount(quantity, loweredLot) {
  return (context, { id }) => saveGearCounts(context, [{ id, quantity, loweredLot }]);
}

/** Returns an edit in the entry form. */
function buildFormEdit(...lots) {
  return (context, { id, craftId }, item) =>
    saveGearEntry(
      context,
      { item, craftId, entryId: id },
      { lots, requiredQty: 6, deliveryEntryIds: [] },
      TODAY,
    );
}

async function readStatus(device) {
  const { craft } = await readRecords(device);
  const [entry] = await listEntriesWithItems(device.database, [craft[0].id]);
  return getGearStatus(entry, TODAY, 30);
}

/** Advances the clocks of `devices` by an hour, and then applies `edit` on `device`. */
async function applyEdit(devices, device, edit) {
  const { gearEntries, gearItems } = await readRecords(device);
  devices.forEach(services => advanceClock(services, 1));
  await runWrite(device, context => edit(context, gearEntries[0], gearItems[0]));
}

/** Returns one device for each list of edits. The edits are an hour apart, in the given order. */
async function editDevices(storedLots, ...editLists) {
  const records = buildCraftWithFlares([toStoredStock(storedLots)]);
  const devices = await Promise.all(editLists.map(() => createTestServices(records)));
  for (const [index, edits] of editLists.entries()) {
    for (const edit of [edits].flat()) {
      await applyEdit(devices, devices[index], edit);
    }
  }
  return devices;
}

async function mergeEdits(storedLots, earlierEdits, laterEdits) {
  const [earlierDevice, laterDevice] = await editDevices(storedLots, earlierEdits, laterEdits);
  await mergeDevice({ from: earlierDevice, into: laterDevice });
  return readStatus(laterDevice);
}

describe('a count on one device, and a lot that another adds later', () => {
  it.each([
    ['a shortage', [buildOld(6)], buildCount(5), [buildOld(5)]],
    ['a shortage of undated stock', [buildUndated(6)], buildCount(5), [buildUndated(5)]],
    ['a lowered lot', SPLIT_LOTS, buildCount(5, SPLIT_LOTS[0]), [buildExpired(1), buildOld(4)]],
    ['an emptied lot', SPLIT_LOTS, buildCount(4, SPLIT_LOTS[0]), [buildOld(4)]],
    ['Remove expired', SPLIT_LOTS, buildFormEdit(buildOld(4)), [buildOld(4)]],
  ])('keeps %s and the lot', async (_description, storedLots, count, countedLots) => {
    const status = await mergeEdits(storedLots, count, buildFormEdit(...storedLots, buildNew(3)));

    expect(new Set(status.lots)).toEqual(new Set([...countedLots, buildNew(3)]));
  });

  it('keeps the count and two lots that were added separately', async () => {
    const status = await mergeEdits([buildExpired(6)], buildCount(5), [
      buildFormEdit(buildExpired(6), buildOld(1)),
      buildFormEdit(buildExpired(6), buildOld(1), buildNew(3)),
    ]);

    expect(status.lots).toEqual([buildExpired(5), buildOld(1), buildNew(3)]);
  });

  it('does not add the lot to a count that includes it', async () => {
    const addition = buildFormEdit(buildOld(6), buildNew(3));

    const status = await mergeEdits([buildOld(6)], buildCount(9), addition);

    expect(status.lots).toEqual([buildOld(6), buildNew(3)]);
  });

  it('does not add the lot to a count that lists its date', async () => {
    const addition = buildFormEdit(buildExpired(6), buildNew(3));

    const status = await mergeEdits([buildExpired(6)], buildFormEdit(buildNew(3)), addition);

    expect(status.lots).toEqual([buildNew(3)]);
  });

  it('adds only the second lot to a count that followed the first', async () => {
    const [countDevice, lotDevice] = await editDevices([buildExpired(6)], [], []);
    const devices = [countDevice, lotDevice];
    await applyEdit(devices, lotDevice, buildFormEdit(buildExpired(6), buildOld(6)));
    await mergeDevice({ from: lotDevice, into: countDevice });
    await applyEdit(devices, countDevice, buildFormEdit(buildOld(6)));
    await applyEdit(devices, lotDevice, buildFormEdit(buildExpired(6), buildOld(6), buildNew(3)));

    await mergeDevice({ from: countDevice, into: lotDevice });

    expect((await readStatus(lotDevice)).lots).toEqual([buildOld(6), buildNew(3)]);
  });

  it('changes nothing when the file is merged again', async () => {
    const addition = buildFormEdit(buildOld(6), buildNew(3));
    const [countDevice, lotDevice] = await editDevices([buildOld(6)], buildCount(5), addition);
    await mergeDevice({ from: countDevice, into: lotDevice });
    const records = await readRecords(lotDevice);

    await mergeDevice({ from: countDevice, into: lotDevice });

    expect(await readRecords(lotDevice)).toEqual(records);
  });
});

it('takes a count that follows an added lot as the total', async () => {
  const addition = buildFormEdit(buildOld(6), buildNew(3));

  const status = await mergeEdits([buildOld(6)], addition, buildCount(8));

  expect(status.lots).toEqual([buildOld(6), buildNew(2)]);
});

it('keeps a lot when a device without it later confirms the earlier total', async () => {
  const addition = buildFormEdit(buildExpired(6), buildNew(6));

  const status = await mergeEdits([buildExpired(6)], addition, buildCount(6));

  expect(status.lots).toEqual([buildExpired(6), buildNew(6)]);
});

it('removes a lot when a device that has it counts the earlier total', async () => {
  const devices = await editDevices([buildOld(6)], buildFormEdit(buildOld(6), buildNew(3)), []);
  const [lotDevice, countDevice] = devices;
  await mergeDevice({ from: lotDevice, into: countDevice });
  await applyEdit(devices, countDevice, buildCount(6));

  await mergeDevice({ from: countDevice, into: lotDevice });

  expect((await readStatus(lotDevice)).lots).toEqual([buildOld(6)]);
});

it('adds a lot once when both devices enter it', async () => {
  const addition = buildFormEdit(buildOld(6), buildNew(3));

  const status = await mergeEdits([buildOld(6)], addition, addition);

  expect(status.lots).toEqual([buildOld(6), buildNew(3)]);
});

it('merges a count and a lot that follow a lot from a clock that is ahead', async () => {
  const devices = await editDevices([buildExpired(6)], [], []);
  const [aheadDevice, device] = devices;
  advanceClock(aheadDevice, 12);
  await applyEdit(devices, aheadDevice, buildFormEdit(buildExpired(6), buildOld(3)));
  await mergeDevice({ from: aheadDevice, into: device });
  await applyEdit(devices, device, buildCount(2));
  await applyEdit(devices, device, buildFormEdit(buildExpired(2), buildNew(3)));

  await mergeDevice({ from: device, into: aheadDevice });

  expect((await readStatus(aheadDevice)).lots).toEqual([buildExpired(2), buildNew(3)]);
});

describe.each([
  ['earlier', (lots, count, edit) => mergeEdits(lots, count, edit)],
  ['later', (lots, count, edit) => mergeEdits(lots, edit, count)],
])('a count that is %s than new dates on another device', (_order, mergeCount) => {
  it('keeps the count and the split', async () => {
    const split = buildFormEdit(buildExpired(2), buildNew(4));

    const status = await mergeCount([buildExpired(6)], buildCount(5), split);

    expect(status.lots).toEqual([buildExpired(2), buildNew(3)]);
  });

  it('keeps the lowered lot and the lot that replaced another', async () => {
    const replacement = buildFormEdit(buildExpired(2), buildNew(4));

    const status = await mergeCount(SPLIT_LOTS, buildCount(5, SPLIT_LOTS[0]), replacement);

    expect(status.lots).toEqual([buildExpired(1), buildNew(4)]);
  });
});

it.each([
  ['a replaced date', [buildExpired(6)]],
  ['a first date', [buildUndated(4)]],
])('gives %s only to the stock that was entered with it', async (_description, storedLots) => {
  const status = await mergeEdits(storedLots, buildFormEdit(buildNew(4)), buildCount(6));

  expect(status.lots).toEqual([buildNew(4), buildUndated(2)]);
});

describe('the merge review', () => {
  async function listReviewedValues(storedLots, localEdit, remoteEdit) {
    const [local, remote] = await editDevices(storedLots, localEdit, remoteEdit);
    const { replacedValues } = await mergeDevice({ from: remote, into: local });
    return replacedValues.map(({ oldValue, newValue }) => [oldValue, newValue]);
  }

  it('lists a replaced date once', async () => {
    const edits = [buildFormEdit(buildOld(6)), buildFormEdit(buildNew(6))];

    const values = await listReviewedValues([buildExpired(6)], ...edits);

    expect(values).toEqual([['2028-01-31', '2030-01-31']]);
  });

  it('lists split stock as one value, with the counted quantities', async () => {
    const edits = [buildCount(5, SPLIT_LOTS[0]), buildFormEdit(...SPLIT_LOTS, buildNew(3))];

    const values = await listReviewedValues(SPLIT_LOTS, ...edits);

    const countedLots = [buildExpired(1), buildOld(4)];
    expect(values).toEqual([[countedLots, [...countedLots, buildNew(3)]]]);
  });

  it('lists a count that lowers another lot to the same total', async () => {
    const edits = SPLIT_LOTS.map(lot => buildCount(5, lot));

    const values = await listReviewedValues(SPLIT_LOTS, ...edits);

    expect(values).toEqual([
      [
        [buildExpired(1), buildOld(4)],
        [buildExpired(2), buildOld(3)],
      ],
    ]);
  });

  it('lists nothing for a recount of the same split stock', async () => {
    expect(await listReviewedValues(SPLIT_LOTS, [], buildFormEdit(...SPLIT_LOTS))).toEqual([]);
  });

  it.each([0, 12])('keeps the local stock against a clock that is %i hours ahead', async hours => {
    const devices = await editDevices([buildOld(6)], buildCount(5), []);
    const [local, remote] = devices;
    advanceClock(remote, hours);
    await applyEdit(devices, remote, buildFormEdit(buildOld(6), buildNew(3)));
    const archive = await exportArchive(remote);
    const backup = await stageArchive(local, archive, 'MERGE');
    const { replacedValues } = await previewMerge(local, backup, {});

    await mergeArchive(local, archive, { keptValueKeys: replacedValues.map(({ key }) => key) });
    await mergeDevice({ from: local, into: remote });

    expect((await readStatus(remote)).lots).toEqual([buildOld(5)]);
  });
});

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
