import {
  advanceClock,
  exportArchive,
  mergeArchive,
  mergeDevice,
  removeRecord,
} from '../../../test/backup/devices';
import { buildCraft } from '../../../test/builders';
import { createTestServices } from '../../../test/testServices';
import { addGearItem, updateGearItem } from '../../database/gearItemRepository';
import { listGearLines } from '../../database/gearLineQueries';
import { runWrite } from '../../database/runWrite';
import { getRequiredQty } from '../gearStatus';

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

/** Port requires 96 on LB1. Starboard adds its own item an hour later, so its quantity wins. */
async function createDevices(starboardCraft, starboardQty) {
  return {
    port: await createDeviceWithWater(LB1, 96, 0),
    starboard: await createDeviceWithWater(starboardCraft, starboardQty, 1),
  };
}

/** Saves the gear item form a day later. */
async function editRequiredQty(services, requiredQty) {
  advanceClock(services, 24);
  const lines = await listGearLines(services.database, [LB1.id, LB2.id]);
  await runWrite(services, context =>
    updateGearItem(context, lines, { ...WATER, requiredQty, craftIds: [] }),
  );
}

async function getRequiredQuantities({ database }) {
  const lines = await listGearLines(database, [LB1.id, LB2.id]);
  return Object.fromEntries(lines.map(line => [line.craftId, getRequiredQty(line)]));
}

describe('two items that join', () => {
  it('leave each boat its own quantity', async () => {
    const { port, starboard } = await createDevices(LB2, 450);

    await mergeDevice({ from: starboard, into: port });

    expect(await getRequiredQuantities(port)).toEqual({ lb1: 96, lb2: 450 });
  });

  it('list no replaced value when each boat keeps its quantity', async () => {
    const { port, starboard } = await createDevices(LB2, 450);

    const { replacedValues } = await mergeDevice({ from: starboard, into: port });

    expect(replacedValues).toEqual([]);
  });

  it('give the newer quantity to a boat that had both', async () => {
    const { port, starboard } = await createDevices(LB1, 90);

    await mergeDevice({ from: starboard, into: port });

    expect(await getRequiredQuantities(port)).toEqual({ lb1: 90 });
  });
});

describe('an edit on a phone that has deleted the other boat', () => {
  async function mergeEdit({ port, starboard }) {
    await mergeDevice({ from: starboard, into: port });
    await mergeDevice({ from: port, into: starboard });
    await removeRecord(port, 'craft', LB2.id);
    await editRequiredQty(port, 100);
    return mergeDevice({ from: port, into: starboard });
  }

  it.each([
    ['reaches a boat that had the same quantity', LB2, 96, 100],
    ['does not reach a boat that had another quantity', LB2, 450, 450],
    ['does not reach a boat of another vessel', { ...LB2, vesselName: 'MV Borealis' }, 96, 96],
  ])('%s', async (_description, starboardCraft, starboardQty, expectedQty) => {
    const devices = await createDevices(starboardCraft, starboardQty);

    await mergeEdit(devices);

    expect(await getRequiredQuantities(devices.starboard)).toEqual({ lb1: 100, lb2: expectedQty });
  });

  it('is listed as a replaced value of each boat that it reaches', async () => {
    const { replacedValues } = await mergeEdit(await createDevices(LB2, 96));

    expect(replacedValues.map(({ record }) => record.craftId).sort()).toEqual([LB1.id, LB2.id]);
  });
});

describe('an edit on a phone that has not merged since the items joined elsewhere', () => {
  it('survives the next exchange', async () => {
    const { port, starboard } = await createDevices(LB2, 450);
    await mergeDevice({ from: port, into: starboard });
    await editRequiredQty(port, 100);

    await mergeDevice({ from: port, into: starboard });
    await mergeDevice({ from: starboard, into: port });

    expect(await getRequiredQuantities(port)).toEqual({ lb1: 100, lb2: 450 });
  });

  it('is not undone by an old file in which the boat had the winning quantity', async () => {
    const port = await createDeviceWithWater(LB1, 450, 0);
    const oldArchive = await exportArchive(port);
    await editRequiredQty(port, 96);
    const starboard = await createDeviceWithWater(LB2, 450, 48);
    await mergeDevice({ from: port, into: starboard });

    await mergeArchive(starboard, oldArchive);

    expect(await getRequiredQuantities(starboard)).toEqual({ lb1: 96, lb2: 450 });
  });
});
