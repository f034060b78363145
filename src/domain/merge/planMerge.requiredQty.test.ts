import fc from 'fast-check';
import {
  advanceClock,
  exportArchive,
  mergeArchive,
  mergeDevice,
  removeRecord,
} from '../../../test/backup/devices';
import {
  readRequiredQuantities,
  requiredQtyHistory,
  runRequiredQtyHistory,
} from '../../../test/backup/requiredQtyHistory';
import { buildCraft } from '../../../test/builders';
import { createTestServices } from '../../../test/testServices';
import { listEntriesWithItems } from '../../database/gear/gearEntryQueries';
import { addGearItem } from '../../database/gear/gearItemRepository';
import { updateGearItem } from '../../database/gear/gearItemUpdate';
import { runWrite } from '../../database/records/runWrite';

const LB1 = buildCraft({ id: 'lb1', name: 'LB1' });
const LB2 = buildCraft({ id: 'lb2', name: 'LB2' });
const WATER = { name: 'Water', unit: 'l', hasExpiry: false };

async function createDeviceWithWater(craft, requiredQty, hourCount) {
  const services = await createTestServices({ craft: [craft] });
  advanceClock(services, hourCount);
  await runWrite(services, context =>
    addGearItem(context, { ...WATER, requiredQty, craftIds: [craft.id] }),
  );
  return services;
}

/** `local` requires 96 on LB1. `remote` adds its own item an hour later, so its quantity wins. */
async function createDevices(remoteCraft, remoteQty) {
  return {
    local: await createDeviceWithWater(LB1, 96, 0),
    remote: await createDeviceWithWater(remoteCraft, remoteQty, 1),
  };
}

/** Saves the gear item form a day later. */
async function editRequiredQty(services, requiredQty) {
  advanceClock(services, 24);
  const entries = await listEntriesWithItems(services.database, [LB1.id, LB2.id]);
  await runWrite(services, context =>
    updateGearItem(context, entries, { ...WATER, requiredQty, craftIds: [] }),
  );
}

async function getRequiredQuantities({ database }) {
  const entries = await listEntriesWithItems(database, [LB1.id, LB2.id]);
  return Object.fromEntries(entries.map(entry => [entry.craftId, entry.requiredQty]));
}

describe('two items that join', () => {
  it('leave each craft its own quantity', async () => {
    const { local, remote } = await createDevices(LB2, 450);

    await mergeDevice({ from: remote, into: local });

    expect(await getRequiredQuantities(local)).toEqual({ lb1: 96, lb2: 450 });
  });

  it('list no replaced value when each craft keeps its quantity', async () => {
    const { local, remote } = await createDevices(LB2, 450);

    const { replacedValues } = await mergeDevice({ from: remote, into: local });

    expect(replacedValues).toEqual([]);
  });

  it('give the newer quantity to a craft that had both', async () => {
    const { local, remote } = await createDevices(LB1, 90);

    await mergeDevice({ from: remote, into: local });

    expect(await getRequiredQuantities(local)).toEqual({ lb1: 90 });
  });
});

it('does not apply an edit to a craft that the editing device has deleted', async () => {
  const { local, remote } = await createDevices(LB2, 96);
  await mergeDevice({ from: remote, into: local });
  await removeRecord(local, 'craft', LB2.id);
  await editRequiredQty(local, 100);

  await mergeDevice({ from: local, into: remote });

  expect(await getRequiredQuantities(remote)).toEqual({ lb1: 100, lb2: 96 });
});

describe('an edit on a device that has not merged since the items joined elsewhere', () => {
  it('survives the next exchange', async () => {
    const { local, remote } = await createDevices(LB2, 450);
    await mergeDevice({ from: local, into: remote });
    await editRequiredQty(local, 100);

    await mergeDevice({ from: local, into: remote });
    await mergeDevice({ from: remote, into: local });

    expect(await getRequiredQuantities(local)).toEqual({ lb1: 100, lb2: 450 });
  });

  it('is not undone by an old file in which the craft had the winning quantity', async () => {
    const local = await createDeviceWithWater(LB1, 450, 0);
    const oldArchive = await exportArchive(local);
    await editRequiredQty(local, 96);
    const remote = await createDeviceWithWater(LB2, 450, 48);
    await mergeDevice({ from: local, into: remote });

    await mergeArchive(remote, oldArchive);

    expect(await getRequiredQuantities(remote)).toEqual({ lb1: 96, lb2: 450 });
  });
});

it('gives each craft its latest edited quantity after any history on three devices', async () => {
  await fc.assert(
    fc.asyncProperty(requiredQtyHistory, async steps => {
      const { devices, lastEditedQuantities } = await runRequiredQtyHistory(steps);

      await mergeDevice({ from: devices[1], into: devices[0] });
      await mergeDevice({ from: devices[2], into: devices[0] });

      expect(await readRequiredQuantities(devices[0])).toEqual(lastEditedQuantities);
    }),
    { seed: 1, numRuns: 40 },
  );
});
