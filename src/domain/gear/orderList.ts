import { sumBy } from 'es-toolkit';
import type { CalendarDate, Craft } from '../../types/entities';
import { groupBy, groupByCraftId } from '../../utils/collections';
import { sortByName } from '../text/names';
import { addMonths, countDaysBetween } from '../time/dates';
import { getGearStatus, type GearEntryWithItem } from './gearStatus';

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
  { craftList, entries }: { craftList: Craft[]; entries: readonly GearEntryWithItem[] },
  today: CalendarDate,
  monthCount: number,
): OrderList {
  const endDate = addMonths(today, monthCount);
  const dayCount = countDaysBetween(today, endDate);
  const entriesByCraftId = groupByCraftId(entries);
  const orders = craftList
    .flatMap(craft => entriesByCraftId.get(craft.id) ?? [])
    .map(entry => {
      const { level, requiredQty, shortQty, isDateMissing } = getGearStatus(entry, today, dayCount);
      return {
        entry,
        isDateMissing,
        quantity: level === 'EXPIRED' || level === 'DUE' ? requiredQty : shortQty,
      };
    });

  const ordersByItemId = groupBy(
    orders.filter(({ quantity }) => quantity > 0),
    ({ entry }) => entry.gearItemId,
  );
  const items = Array.from(ordersByItemId, ([gearItemId, itemOrders]) => ({
    gearItemId,
    name: itemOrders[0].entry.name,
    unit: itemOrders[0].entry.unit,
    totalQty: sumBy(itemOrders, ({ quantity }) => quantity),
    craftOrders: itemOrders.map(({ entry, quantity }) => ({ craftId: entry.craftId, quantity })),
  }));
  const undatedEntries = orders.filter(order => order.isDateMissing).map(order => order.entry);
  return {
    craftList,
    today,
    endDate,
    items: sortByName(items),
    dateMissingCount: undatedEntries.length,
    undatedItemNames: Array.from(new Set(undatedEntries.map(entry => entry.name))),
  };
}
