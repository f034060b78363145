import type { GearEntry, GearItem, RecordSet } from '../../types/entities';
import { getRequiredValue, indexById } from '../../utils/collections';
import { getRequiredQty } from '../gearStatus';
import { getFieldStamp, type Stamps } from '../stamps';
import { getVesselKey } from '../vessels';
import { listSourceRows } from './matchRows';
import type { MergedTables, MergeInput } from './mergeTable';

interface EntryWithItem {
  entry: GearEntry;
  item: GearItem;
}

interface MergedCell extends EntryWithItem {
  /** The cell as each phone held it before the merge. */
  sourceCells: EntryWithItem[];
  isItemJoined: boolean;
  vesselKey: string;
}

function indexCellsByEntryId({ gearItems, gearEntries }: RecordSet): Map<string, EntryWithItem> {
  const itemsById = indexById(gearItems);
  return new Map(
    gearEntries.map(entry => [
      entry.id,
      { entry, item: getRequiredValue(itemsById, entry.gearItemId) },
    ]),
  );
}

function listMergedCells(input: MergeInput, tables: MergedTables): MergedCell[] {
  const localCells = indexCellsByEntryId(input.localData.records);
  const incomingCells = indexCellsByEntryId(input.incomingData.records);
  const itemMatchesById = new Map(tables.gearItems.matches.map(match => [match.row.id, match]));
  const vesselKeys = new Map(tables.craft.matches.map(({ row }) => [row.id, getVesselKey(row)]));

  return tables.gearEntries.matches.map(({ row: entry, localRows, incomingRows }) => {
    const itemMatch = getRequiredValue(itemMatchesById, entry.gearItemId);
    const item = itemMatch.row;
    return {
      entry,
      item,
      sourceCells: [
        ...localRows.map(({ id }) => getRequiredValue(localCells, id)),
        ...incomingRows.map(({ id }) => getRequiredValue(incomingCells, id)),
      ],
      isItemJoined: listSourceRows(itemMatch).some(
        row => row.aliasIds.length < item.aliasIds.length,
      ),
      vesselKey: getRequiredValue(vesselKeys, entry.craftId),
    };
  });
}

function listPreviousQuantities({ sourceCells }: MergedCell): number[] {
  return sourceCells.map(({ entry, item }) =>
    getRequiredQty({ ...entry, requiredQty: item.requiredQty }),
  );
}

/** The item form changes all craft of one vessel that require the same quantity. */
function getEditKey({ item, vesselKey }: MergedCell, previousQty: number): string {
  return `${item.id}/${previousQty}/${vesselKey}`;
}

function hasSameStamp(row: Stamps, otherRow: Stamps, fieldName: string): boolean {
  return getFieldStamp(row, fieldName) === getFieldStamp(otherRow, fieldName);
}

function getMergedOverride(cell: MergedCell, editKeys: ReadonlySet<string>): number | null {
  const { entry, item, sourceCells, isItemJoined } = cell;
  // The items from which the craft took its quantity, unless a user has since typed an override.
  const ownItems = sourceCells
    .filter(source => source.entry.requiredQtyOverride === null)
    .filter(source => hasSameStamp(source.entry, entry, 'requiredQtyOverride'))
    .map(source => source.item);
  const winningItems = ownItems.filter(({ requiredQty }) => requiredQty === item.requiredQty);

  // An edit of the craft's own item replaces an override that an earlier merge has set.
  if (winningItems.some(ownItem => hasSameStamp(ownItem, item, 'requiredQty'))) {
    return null;
  }
  if (entry.requiredQtyOverride !== null || winningItems.length > 0) {
    return entry.requiredQtyOverride;
  }
  const ownQty = Math.max(...ownItems.map(ownItem => ownItem.requiredQty));
  const isEdited = !isItemJoined && editKeys.has(getEditKey(cell, ownQty));
  return isEdited ? null : ownQty;
}

/**
 * Returns the merged gear entries. An item has one `requiredQty`, so the quantity that wins could
 * reach a craft for which nobody chose it. That craft keeps its own quantity as an override, unless
 * an edit has changed the same quantity on another craft of its vessel.
 */
export function preserveRequiredQuantities(input: MergeInput, tables: MergedTables): GearEntry[] {
  const cells = listMergedCells(input, tables);
  const editKeys = new Set(
    cells
      .filter(cell => listPreviousQuantities(cell).includes(cell.item.requiredQty))
      .flatMap(cell => listPreviousQuantities(cell).map(quantity => getEditKey(cell, quantity))),
  );
  return cells.map(cell => ({
    ...cell.entry,
    requiredQtyOverride: getMergedOverride(cell, editKeys),
  }));
}
