import type { CalendarDate, Craft } from '../types/entities';
import { groupBy, groupByCraftId } from '../utils/collections';
import { sumBy } from 'es-toolkit';
import { addMonths, countDaysBetween } from './dates';
import { getGearStatus, type GearLine } from './gearStatus';
import { sortByName } from './names';

export const ORDER_MONTH_COUNTS = [1, 3, 6, 12] as const;

export interface OrderItem {
  gearItemId: string;
  name: string;
  unit: string;
  totalQty: number;
  /** In the order of the craft list, without the craft that need none. */
  craftOrders: { craftId: string; quantity: number }[];
}

export interface OrderList {
  craftList: Craft[];
  today: CalendarDate;
  /** The last expiry date that the list covers. */
  endDate: CalendarDate;
  items: OrderItem[];
  /** The number of entries that may expire in time but have no date. */
  dateMissingCount: number;
  undatedItemNames: string[];
}

/**
 * Stock that expires within `monthCount` months is ordered in full; other stock, by its `shortQty`.
 * Each craft is counted separately, so that one craft's surplus never offsets another's shortage.
 */
export function buildOrderList(
  { craftList, lines }: { craftList: Craft[]; lines: readonly GearLine[] },
  today: CalendarDate,
  monthCount: number,
): OrderList {
  const endDate = addMonths(today, monthCount);
  const dayCount = countDaysBetween(today, endDate);
  const linesByCraftId = groupByCraftId(lines);
  const orders = craftList
    .flatMap(craft => linesByCraftId.get(craft.id) ?? [])
    .map(line => {
      const { level, requiredQty, shortQty, isDateMissing } = getGearStatus(line, today, dayCount);
      return {
        line,
        isDateMissing,
        quantity: level === 'EXPIRED' || level === 'DUE' ? requiredQty : shortQty,
      };
    });

  const ordersByItemId = groupBy(
    orders.filter(({ quantity }) => quantity > 0),
    ({ line }) => line.gearItemId,
  );
  const items = Array.from(ordersByItemId, ([gearItemId, itemOrders]) => ({
    gearItemId,
    name: itemOrders[0].line.name,
    unit: itemOrders[0].line.unit,
    totalQty: sumBy(itemOrders, ({ quantity }) => quantity),
    craftOrders: itemOrders.map(({ line, quantity }) => ({ craftId: line.craftId, quantity })),
  }));
  const undatedLines = orders.filter(order => order.isDateMissing).map(order => order.line);
  return {
    craftList,
    today,
    endDate,
    items: sortByName(items),
    dateMissingCount: undatedLines.length,
    undatedItemNames: Array.from(new Set(undatedLines.map(line => line.name))),
  };
}
