import { compact, isEqual } from 'es-toolkit';
import type { GearEntry, StockLot } from '../../types/entities';
import { isEntryCounted } from '../gear/gearStatus';
import {
  listStockLots,
  MAX_QUANTITY,
  sumLotQuantities,
  toStoredStock,
  type StoredStock,
} from '../gear/lots';
import { planCount, planStockChange, toStoredCount } from '../gear/stockChanges';
import type { CraftRow, PlanContext } from './planContext';

// `rows` are always the rows of one item on one craft.

type StockChanges = Partial<Pick<GearEntry, keyof StoredStock | 'countedAt'>>;

/** Returns the lots that get a row in the export. An entry without stock keeps one for its date. */
export function listSheetLots(entry: StoredStock): StockLot[] {
  const lots = listStockLots(entry);
  return lots.length > 0 ? lots : [{ quantity: 0, expiresAt: entry.expiresAt }];
}

function listRowLots(rows: readonly CraftRow[]): StockLot[] {
  return rows.map(({ values }) => ({
    quantity: values.quantity ?? 0,
    expiresAt: values.expiresAt ?? null,
  }));
}

/** Leaves out, with a problem, the rows that would count the same stock twice. */
export function excludeRepeatedRows(context: PlanContext, rows: readonly CraftRow[]): CraftRow[] {
  const { sheetName } = rows[0].source;
  const rowNumbersByContent = new Map<string, number>();
  return rows.filter(row => {
    if (row.source.sheetName !== sheetName) {
      context.reportProblem(row, 'item', 'ON_OTHER_SHEET', { sheetName });
      return false;
    }
    if (row.problem) {
      return true;
    }
    const content = row.cells.join('\n');
    const rowNumber = rowNumbersByContent.get(content);
    if (rowNumber !== undefined) {
      context.reportProblem(row, 'item', 'DUPLICATE_ROW', { rowNumber });
      return false;
    }
    rowNumbersByContent.set(content, row.source.rowNumber);
    return true;
  });
}

/**
 * Returns true if `rows` give the whole stock. Otherwise it reports each of them, because the other
 * lots alone would replace the stored count and could hide the earliest date.
 */
export function checkLots(context: PlanContext, rows: readonly CraftRow[]): boolean {
  const hasQuantities = rows.some(({ values }) => values.quantity !== undefined);
  const invalidRow = rows.find(
    ({ problem, values }) =>
      problem || (hasQuantities && values.quantity === undefined && values.expiresAt),
  );
  if (invalidRow) {
    for (const row of rows.filter(({ problem }) => !problem)) {
      const cause = row === invalidRow ? 'LOT_WITHOUT_QUANTITY' : 'INCOMPLETE_LOTS';
      context.reportProblem(row, 'quantity', cause, { rowNumber: invalidRow.source.rowNumber });
    }
    return false;
  }
  if (sumLotQuantities(listRowLots(rows)) > MAX_QUANTITY) {
    rows.forEach(row =>
      context.reportProblem(row, 'quantity', 'TOTAL_TOO_LARGE', { max: MAX_QUANTITY }),
    );
    return false;
  }
  return true;
}

/**
 * Without quantities the count stays, and without dates the stored dates stay. A quantity without
 * `countedAt` has no count date, because nobody counted it on the day of the import.
 */
export function getStockChanges(
  context: PlanContext,
  entry: Pick<GearEntry, keyof StockChanges>,
  rows: readonly CraftRow[],
): StockChanges {
  const rowLots = listRowLots(rows);
  const stock = toStoredStock(rowLots);
  const { quantity, expiresAt } = stock;
  if (rows.every(({ values }) => values.quantity === undefined)) {
    const isStored = expiresAt === null || expiresAt === listSheetLots(entry)[0].expiresAt;
    return isStored ? {} : planStockChange(entry, [{ quantity: entry.quantity, expiresAt }]);
  }
  const keepsDates = expiresAt === null || isEqual(stock, toStoredStock(listSheetLots(entry)));
  const changes = keepsDates ? {} : planStockChange(entry, rowLots);
  if (quantity === entry.quantity && isEntryCounted(entry)) {
    return changes;
  }
  const [countedDate] = compact(rows.map(({ values }) => values.countedAt));
  const keepsLots = expiresAt === null && quantity > 0;
  return {
    ...changes,
    ...(keepsLots ? planCount(entry, quantity) : toStoredCount(entry, rowLots)),
    countedAt: countedDate ? context.toInstant(countedDate) : null,
  };
}
