import { sumBy } from 'es-toolkit';
import type { CalendarDate, Craft } from '../../types/entities';
import { groupBy, groupByCraftId } from '../../utils/collections';
import { sortByName } from '../text/names';
import { addMonths, countDaysBetween } from '../time/dates';
import { listGearCells, type GearCell } from './gearMatrix';
import { getUncoveredQty, type GearEntryWithItem, type GearStatus } from './gearStatus';

export const ORDER_MONTH_COUNTS = [1, 3, 6, 12] as const;

/** Its lists are in the order of the craft list. */
export interface OrderItem {
  gearItemId: string;
  name: string;
  unit: string;
  totalQty: number;
  craftOrders: { craftId: string; quantity: number }[];
  /** The craft that may need the item too, because its quantity is unknown. */
  notCountedCraftIds: string[];
  /** The craft that may need the item too, because its expiry date is unknown. */
  undatedCraftIds: string[];
}

export interface OrderList {
  craftList: Craft[];
  today: CalendarDate;
  /** The last expiry date that the list covers. */
  endDate: CalendarDate;
  /** The items with a quantity to order. */
  items: OrderItem[];
  /** The items with an unknown quantity or date on some craft. They can also be in `items`. */
  uncertainItems: OrderItem[];
}

/** Stock of an unknown quantity is ordered only if its date shows that all of it must go. */
function getOrderQty(status: GearStatus): number {
  return status.level === 'NOT_COUNTED' ? 0 : getUncoveredQty(status);
}

function buildOrderItem(cells: readonly GearCell[]): OrderItem {
  function listCraftIds(isIncluded: (status: GearStatus) => boolean): string[] {
    return cells.filter(({ status }) => isIncluded(status)).map(({ entry }) => entry.craftId);
  }

  const { gearItemId, name, unit } = cells[0].entry;
  const craftOrders = cells
    .map(({ entry, status }) => ({ craftId: entry.craftId, quantity: getOrderQty(status) }))
    .filter(({ quantity }) => quantity > 0);
  return {
    gearItemId,
    name,
    unit,
    totalQty: sumBy(craftOrders, ({ quantity }) => quantity),
    craftOrders,
    notCountedCraftIds: listCraftIds(status => status.level === 'NOT_COUNTED'),
    undatedCraftIds: listCraftIds(status => status.isDateMissing),
  };
}

/**
 * Orders what the stock that outlasts `monthCount` months does not cover. Each craft is counted
 * separately, so that one craft's surplus never offsets another's shortage.
 */
export function buildOrderList(
  { craftList, entries }: { craftList: Craft[]; entries: readonly GearEntryWithItem[] },
  today: CalendarDate,
  monthCount: number,
): OrderList {
  const endDate = addMonths(today, monthCount);
  const entriesByCraftId = groupByCraftId(entries);
  const cells = listGearCells(
    craftList.flatMap(craft => entriesByCraftId.get(craft.id) ?? []),
    today,
    countDaysBetween(today, endDate),
  );
  const cellsByItemId = groupBy(cells, ({ entry }) => entry.gearItemId);
  const allItems = sortByName(Array.from(cellsByItemId.values(), buildOrderItem));
  return {
    craftList,
    today,
    endDate,
    items: allItems.filter(item => item.totalQty > 0),
    uncertainItems: allItems.filter(
      item => item.notCountedCraftIds.length > 0 || item.undatedCraftIds.length > 0,
    ),
  };
}
