import fc from 'fast-check';
import { listEntriesWithItems } from '../../src/database/gear/gearEntryQueries';
import { saveGearEntry } from '../../src/database/gear/gearEntryRepository';
import { updateGearItem } from '../../src/database/gear/gearItemUpdate';
import { runWrite } from '../../src/database/records/runWrite';
import { listStockLots } from '../../src/domain/gear/lots';
import { pickChangedFields } from '../../src/domain/records/stamps';
import { listIds } from '../../src/utils/collections';
import { buildCraftWithFlares } from '../scenarios';
import { createTestServices, TODAY } from '../testServices';
import { advanceClock, mergeDevice } from './devices';

const RECORDS = buildCraftWithFlares([{}, {}]);

function listEntries({ database }) {
  return listEntriesWithItems(database, listIds(RECORDS.craft));
}

export async function readRequiredQuantities(device) {
  return Object.fromEntries(
    (await listEntries(device)).map(entry => [entry.craftId, entry.requiredQty]),
  );
}

const OPERATIONS = {
  async editItem(device, { requiredQty }) {
    const entries = await listEntries(device);
    await runWrite(device, context =>
      updateGearItem(context, entries, { ...RECORDS.gearItems[0], requiredQty, craftIds: [] }),
    );
  },
  async editEntry(device, { craftIndex, requiredQty }) {
    const entry = (await listEntries(device)).find(
      ({ craftId }) => craftId === RECORDS.craft[craftIndex].id,
    );
    const target = {
      item: { id: entry.gearItemId },
      entryId: entry.id,
    };
    await runWrite(device, context =>
      saveGearEntry(
        context,
        target,
        { lots: listStockLots(entry), requiredQty, deliveryEntryIds: [] },
        TODAY,
      ),
    );
  },
  merge: (device, { sourceIndex }, devices) =>
    mergeDevice({ from: devices[sourceIndex], into: device }),
};

export const requiredQtyHistory = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    deviceIndex: fc.nat(2),
    sourceIndex: fc.nat(2),
    craftIndex: fc.nat(1),
    requiredQty: fc.constantFrom(4, 6, 8),
  }),
  { minLength: 4, maxLength: 10 },
);

/** Runs `steps` on three devices. `lastEditedQuantities` holds each craft's latest edit on any device. */
export async function runRequiredQtyHistory(steps) {
  const devices = await Promise.all([RECORDS, RECORDS, RECORDS].map(createTestServices));
  const lastEditedQuantities = await readRequiredQuantities(devices[0]);
  for (const step of steps) {
    devices.forEach(device => advanceClock(device, 1));
    const device = devices[step.deviceIndex];
    const previousQuantities = await readRequiredQuantities(device);
    await OPERATIONS[step.operation](device, step, devices);
    if (step.operation !== 'merge') {
      Object.assign(
        lastEditedQuantities,
        pickChangedFields(await readRequiredQuantities(device), previousQuantities),
      );
    }
  }
  return { devices, lastEditedQuantities };
}
