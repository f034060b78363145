import type { GearStatus } from '../domain/gear/gearStatus';
import type { OrderItem } from '../domain/gear/orderList';
import { groupBy } from '../utils/collections';
import { joinDetails } from './format';
import { t } from './i18n';

// Wording that the screens and the PDFs share.

/** Names every condition that applies, such as "Expired, Short by 2". */
export function describeGearStatus({
  level,
  shortQty,
  isDateMissing,
  daysUntilExpiry,
}: GearStatus): string {
  const conditions = [
    level === 'OK' && t('gear.statuses.OK'),
    level === 'EXPIRED' && t('gear.statuses.EXPIRED'),
    level === 'DUE' && t('gear.statuses.DUE', { count: daysUntilExpiry ?? 0 }),
    shortQty > 0 && t('gear.statuses.SHORT', { count: shortQty }),
    isDateMissing && t('gear.statuses.NO_DATE'),
  ];
  return conditions.filter(Boolean).join(', ');
}

/** Returns text such as "6 each for LB1, LB3 · 4 for LB2". */
export function describeCraftOrders(
  { craftOrders }: OrderItem,
  craftLabels: ReadonlyMap<string, string>,
): string {
  return joinDetails(
    Array.from(
      groupBy(craftOrders, order => order.quantity),
      ([quantity, orders]) =>
        t('gear.order.craftOrder', {
          quantity,
          count: orders.length,
          craft: orders.map(({ craftId }) => craftLabels.get(craftId)).join(', '),
        }),
    ),
  );
}
