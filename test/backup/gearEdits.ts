import { listEntriesWithItems } from '../../src/database/gear/gearEntryQueries';
import { saveGearCounts, saveGearEntry } from '../../src/database/gear/gearEntryRepository';
import { runWrite } from '../../src/database/records/runWrite';
import { getGearStatus } from '../../src/domain/gear/gearStatus';
import { toStoredStock } from '../../src/domain/gear/lots';
import { buildCraftWithFlares } from '../scenarios';
import { createTestServices, TODAY } from '../testServices';
import { advanceClock, mergeDevice, readRecords } from './devices';

const buildLot = expiresAt => quantity => ({ quantity, expiresAt });
export const buildExpired = buildLot('2027-01-31');
export const buildOld = buildLot('2028-01-31');
export const buildNew = buildLot('2030-01-31');
export const buildUndated = buildLot(null);
export const SPLIT_LOTS = [buildExpired(2), buildOld(4)];

/** Returns an edit in Count gear. */
export function buildCount(quantity, loweredLot) {
  return (context, { id }) => saveGearCounts(context, [{ id, quantity, loweredLot }]);
}

/** Returns an edit in the entry form. */
export function buildFormEdit(...lots) {
  return (context, { id, craftId }, item) =>
    saveGearEntry(
      context,
      { item, craftId, entryId: id },
      { lots, requiredQty: 6, deliveryEntryIds: [] },
      TODAY,
    );
}

export async function readStatus(device) {
  const { craft } = await readRecords(device);
  const [entry] = await listEntriesWithItems(device.database, [craft[0].id]);
  return getGearStatus(entry, TODAY, 30);
}

/** Advances the clocks of `devices` by an hour, and then applies `edit` on `device`. */
export async function applyEdit(devices, device, edit) {
  const { gearEntries, gearItems } = await readRecords(device);
  devices.forEach(services => advanceClock(services, 1));
  await runWrite(device, context => edit(context, gearEntries[0], gearItems[0]));
}

/** Returns one device for each list of edits. The edits are an hour apart, in the given order. */
export async function editDevices(storedLots, ...editLists) {
  const records = buildCraftWithFlares([toStoredStock(storedLots)]);
  const devices = await Promise.all(editLists.map(() => createTestServices(records)));
  for (const [index, edits] of editLists.entries()) {
    for (const edit of [edits].flat()) {
      await applyEdit(devices, devices[index], edit);
    }
  }
  return devices;
}

export async function mergeEdits(storedLots, earlierEdits, laterEdits) {
  const [earlierDevice, laterDevice] = await editDevices(storedLots, earlierEdits, laterEdits);
  await mergeDevice({ from: earlierDevice, into: laterDevice });
  return readStatus(laterDevice);
}
