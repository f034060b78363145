import type { GearEntry, RecordSet } from '../../types/entities';
import { getRequiredValue, indexById } from '../../utils/collections';
import { getVesselKey } from '../vessels';
import { listSourceRows } from './matchRows';
import type { MergedTables, MergeInput } from './mergeTable';

/** Maps the id of each gear entry to the `requiredQty` of its item. */
function getItemQuantities({ gearItems, gearEntries }: RecordSet): Map<string, number> {
  const itemsById = indexById(gearItems);
  return new Map(
    gearEntries.map(entry => [entry.id, getRequiredValue(itemsById, entry.gearItemId).requiredQty]),
  );
}

/**
 * Returns the merged gear entries. An item has one `requiredQty`, so the quantity that wins could
 * reach boats for which nobody chose it. Such a boat keeps its own quantity as an override:
 * - when two items join, each boat that did not have the winning quantity on either phone;
 * - after an edit, each boat of a vessel on which no boat had it.
 */
export function preserveRequiredQuantities(input: MergeInput, tables: MergedTables): GearEntry[] {
  const localQuantities = getItemQuantities(input.localData.records);
  const incomingQuantities = getItemQuantities(input.incomingData.records);
  const itemMatchesById = new Map(tables.gearItems.matches.map(match => [match.row.id, match]));
  const vesselKeys = new Map(tables.craft.matches.map(({ row }) => [row.id, getVesselKey(row)]));

  const cells = tables.gearEntries.matches.map(({ row: entry, localRows, incomingRows }) => {
    const itemMatch = getRequiredValue(itemMatchesById, entry.gearItemId);
    const { requiredQty, aliasIds } = itemMatch.row;
    const ownQuantities = [
      ...localRows.map(({ id }) => getRequiredValue(localQuantities, id)),
      ...incomingRows.map(({ id }) => getRequiredValue(incomingQuantities, id)),
    ];
    return {
      entry,
      ownQty: Math.max(...ownQuantities),
      hadWinningQty: ownQuantities.includes(requiredQty),
      isItemJoined: listSourceRows(itemMatch).some(item => item.aliasIds.length < aliasIds.length),
      vesselItemKey: `${entry.gearItemId}/${vesselKeys.get(entry.craftId)}`,
    };
  });
  const winningKeys = new Set(
    cells.filter(cell => cell.hadWinningQty).map(cell => cell.vesselItemKey),
  );

  return cells.map(({ entry, ownQty, hadWinningQty, isItemJoined, vesselItemKey }) => {
    const takesWinningQty = isItemJoined ? hadWinningQty : winningKeys.has(vesselItemKey);
    return takesWinningQty
      ? entry
      : { ...entry, requiredQtyOverride: entry.requiredQtyOverride ?? ownQty };
  });
}
