import type { CalendarDate } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { normalizeName, sortByName } from '../text/names';
import {
  countGearStatuses,
  getGearStatus,
  type GearEntryWithItem,
  type GearStatus,
  type GearStatusCounts,
} from './gearStatus';

export interface GearCell {
  entry: GearEntryWithItem;
  status: GearStatus;
}

export interface GearRow {
  gearItemId: string;
  name: string;
  unit: string;
  cellByCraftId: Partial<Record<string, GearCell>>;
}

export interface GearMatrix {
  rows: GearRow[];
  counts: GearStatusCounts;
}

export function listGearCells(
  entries: readonly GearEntryWithItem[],
  today: CalendarDate,
  expiryWarnDays: number,
): GearCell[] {
  return entries.map(entry => ({ entry, status: getGearStatus(entry, today, expiryWarnDays) }));
}

/** Returns one row for each item in `entries`, in name order. */
export function buildGearMatrix(
  entries: readonly GearEntryWithItem[],
  today: CalendarDate,
  expiryWarnDays: number,
): GearMatrix {
  const cells = listGearCells(entries, today, expiryWarnDays);
  const rows = Array.from(
    groupBy(cells, ({ entry }) => entry.gearItemId),
    ([gearItemId, itemCells]) => ({
      gearItemId,
      name: itemCells[0].entry.name,
      unit: itemCells[0].entry.unit,
      cellByCraftId: Object.fromEntries(itemCells.map(cell => [cell.entry.craftId, cell])),
    }),
  );
  return { rows: sortByName(rows), counts: countGearStatuses(cells.map(({ status }) => status)) };
}

/** Each word of `searchText` must occur in the item's name. */
export function searchGearRows(rows: readonly GearRow[], searchText: string): GearRow[] {
  const searchTerms = normalizeName(searchText).split(' ');
  return rows.filter(row => searchTerms.every(term => normalizeName(row.name).includes(term)));
}
