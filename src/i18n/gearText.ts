import type { GearStatus } from '../domain/gear/gearStatus';
import { isDatedLot, sumLotQuantities } from '../domain/gear/lots';
import type { OrderItem } from '../domain/gear/orderList';
import { formatDate } from '../domain/time/dates';
import { groupBy } from '../utils/collections';
import { joinDetails } from './format';
import { t } from './i18n';

// Wording that the screens and the PDFs share.

/** Units are the user's text. Only these known plurals have a singular. */
const PLURAL_UNITS = ['pcs', 'sets', 'kits', 'litres', 'rations', 'supplies', 'boxes'] as const;

/** Returns `unit` as it reads after `quantity`: "set" after 1, "sets" after 2. */
export function formatUnit(quantity: number, unit: string): string {
  const pluralUnit = PLURAL_UNITS.find(knownUnit => knownUnit === unit);
  return quantity === 1 && pluralUnit ? t(`gear.singularUnits.${pluralUnit}`) : unit;
}

/** Returns text such as "1 set" or "60 litres". */
export function formatQuantity(quantity: number, unit: string): string {
  return `${quantity} ${formatUnit(quantity, unit)}`.trim();
}

/** Returns null unless stock is expired or due. Split stock gets a quantity: "2 expired". */
export function describeExpiry(status: GearStatus): string | null {
  const { level, lots, expiredQty, daysUntilExpiry } = status;
  const isSplit = lots.length > 1;
  if (level === 'EXPIRED') {
    return isSplit ? t('gear.counts.expired', { count: expiredQty }) : t('gear.statuses.EXPIRED');
  }
  if (level === 'DUE') {
    const count = daysUntilExpiry ?? 0;
    return isSplit
      ? t('gear.statuses.lotDue', { count, quantity: lots[0].quantity })
      : t('gear.statuses.DUE', { count });
  }
  return null;
}

/** Returns null unless a date is missing. Split stock gets a quantity: "2 with no date". */
export function describeMissingDate({ isDateMissing, lots }: GearStatus): string | null {
  if (!isDateMissing) {
    return null;
  }
  return lots.length > 1
    ? t('gear.counts.dateMissing', { count: lots[lots.length - 1].quantity })
    : t('gear.statuses.NO_DATE');
}

/** Names every condition that applies, such as "2 expired, Short by 1". */
export function describeGearStatus(status: GearStatus): string {
  const conditions = [
    status.level === 'OK' && t('gear.statuses.OK'),
    describeExpiry(status),
    status.shortQty > 0 && t('gear.statuses.SHORT', { count: status.shortQty }),
    !status.isCounted && t('gear.statuses.NOT_COUNTED'),
    describeMissingDate(status),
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

/** Returns text such as "Not counted: LB1, LB3 · No date: all craft", or '' if nothing is unknown. */
export function describeUncertainty(
  { notCountedCraftIds, undatedCraftIds }: OrderItem,
  craftLabels: ReadonlyMap<string, string>,
): string {
  function listCraft(craftIds: readonly string[]): string {
    return craftIds.length > 1 && craftIds.length === craftLabels.size
      ? t('gear.order.allCraft')
      : craftIds.map(craftId => craftLabels.get(craftId)).join(', ');
  }

  return joinDetails([
    notCountedCraftIds.length > 0 &&
      t('gear.order.notCounted', { craft: listCraft(notCountedCraftIds) }),
    undatedCraftIds.length > 0 && t('gear.order.undated', { craft: listCraft(undatedCraftIds) }),
  ]);
}

/** Returns text such as "4 of 6", or "6 required" for an entry that is not counted. */
export function describeQuantity({ isCounted, lots, requiredQty }: GearStatus): string {
  return isCounted
    ? t('gear.quantityOfRequired', { quantity: sumLotQuantities(lots), requiredQty })
    : t('gear.required', { quantity: requiredQty });
}

/** Returns the date of stock with one date, and otherwise text such as "2 dates". */
export function describeDates({ lots, expiresAt }: GearStatus): string | null {
  const dateCount = lots.filter(isDatedLot).length;
  return dateCount > 1
    ? t('gear.dateCount', { count: dateCount })
    : expiresAt && formatDate(expiresAt);
}
