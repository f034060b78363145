import { advanceClock, mergeDevice, readRecords } from './devices';
import {
  applyEdit,
  buildCount,
  buildExpired,
  buildFormEdit,
  buildNew,
  buildOld,
  buildUndated,
  editDevices,
  mergeEdits,
  readStatus,
  SPLIT_LOTS,
} from './gearEdits';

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
