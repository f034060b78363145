import { groupBy } from '../../utils/collections';
import type { GearCell, GearRow } from './gearMatrix';
import { GEAR_LEVELS } from './gearStatus';

/** One row of "Needs attention": a single cell, or all cells of a craft that are not counted. */
export interface AttentionRow extends GearCell {
  entryCount: number;
}

/** Orders the cells of one level. A lower rank is worse. */
function getRank({ status }: GearCell): number {
  if (status.level === 'EXPIRED' || status.level === 'DUE') {
    return status.daysUntilExpiry ?? 0;
  }
  return status.level === 'SHORT' ? -status.shortQty / status.requiredQty : 0;
}

function compareCells(first: GearCell, second: GearCell): number {
  const levelOrder =
    GEAR_LEVELS.indexOf(first.status.level) - GEAR_LEVELS.indexOf(second.status.level);
  return levelOrder || getRank(first) - getRank(second);
}

/** Returns the worst first: by level, then by the earliest date or the largest missing share. */
export function listAttentionRows(
  rows: readonly GearRow[],
  craftIds: readonly string[],
): AttentionRow[] {
  const cells = craftIds
    .flatMap(craftId => rows.flatMap(row => row.cellByCraftId[craftId] ?? []))
    .filter(({ status }) => status.level !== 'OK');
  const groups = groupBy(cells, ({ entry, status }) =>
    status.level === 'NOT_COUNTED' ? entry.craftId : entry.id,
  );
  return Array.from(groups.values(), group => ({ ...group[0], entryCount: group.length })).sort(
    compareCells,
  );
}
