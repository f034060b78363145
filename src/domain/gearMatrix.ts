import type { CalendarDate } from '../types/entities';
import { groupBy } from '../utils/collections';
import {
  countGearStatuses,
  getGearStatus,
  type GearStatusCounts,
  type GearLine,
  type GearStatus,
} from './gearStatus';
import { sortByName } from './names';

export interface GearCell {
  line: GearLine;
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
  lines: readonly GearLine[],
  today: CalendarDate,
  expiryWarnDays: number,
): GearCell[] {
  return lines.map(line => ({ line, status: getGearStatus(line, today, expiryWarnDays) }));
}

/** Returns one row for each item in `lines`, in name order. */
export function buildGearMatrix(
  lines: readonly GearLine[],
  today: CalendarDate,
  expiryWarnDays: number,
): GearMatrix {
  const cells = listGearCells(lines, today, expiryWarnDays);
  const rows = Array.from(
    groupBy(cells, ({ line }) => line.gearItemId),
    ([gearItemId, itemCells]) => ({
      gearItemId,
      name: itemCells[0].line.name,
      unit: itemCells[0].line.unit,
      needsAttention: itemCells.some(({ status }) => status.level !== 'OK'),
      cellByCraftId: Object.fromEntries(itemCells.map(cell => [cell.line.craftId, cell])),
    }),
  );
  return { rows: sortByName(rows), counts: countGearStatuses(cells.map(({ status }) => status)) };
}
