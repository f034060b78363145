import type { DefectFilter } from '../domain/defectFilter';
import type { DueInspection } from '../domain/dueInspections';
import type { GearStatus } from '../domain/gearStatus';
import type { OrderItem } from '../domain/orderList';
import type { Department, InspectionKind } from '../types/entities';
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

/** Returns '' for an empty filter. */
export function describeDefectFilter(
  filter: DefectFilter,
  departments: readonly Department[],
): string {
  const searchText = filter.searchText.trim();
  const criteria = [
    departments.find(({ id }) => id === filter.departmentId)?.name,
    filter.side && t(`craft.sides.${filter.side}`),
    filter.isCriticalOnly && t('defects.critical'),
    filter.isWithoutWorkOrderOnly && t('defects.noWorkOrder'),
    searchText && t('pdf.searchText', { searchText }),
  ].filter(Boolean);
  return criteria.length > 0 ? t('pdf.filter', { criteria: criteria.join(', ') }) : '';
}

export function describeInspectionKinds(kinds: readonly InspectionKind[]): string {
  return kinds.map(kind => t(`inspections.shortKinds.${kind}`)).join(', ');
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

/** Returns text such as "Launch overdue". */
export function describeScheduleState(
  kind: InspectionKind,
  state: Exclude<DueInspection['state'], 'UPCOMING'>,
): string {
  return t(`inspections.scheduleStates.${state}`, { kind: t(`inspections.shortKinds.${kind}`) });
}
