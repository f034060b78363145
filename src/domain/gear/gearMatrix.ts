import type { CalendarDate } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { sortByName } from '../text/names';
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
  needsAttention: boolean;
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
      needsAttention: itemCells.some(({ status }) => status.level !== 'OK'),
      cellByCraftId: Object.fromEntries(itemCells.map(cell => [cell.entry.craftId, cell])),
    }),
  );
  return { rows: sortByName(rows), counts: countGearStatuses(cells.map(({ status }) => status)) };
}
