import type { CalendarDate, GearEntry, GearItem, StockLot } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import { countDaysBetween } from '../time/dates';
import { listStockLots, sumLotQuantities, type StoredStock } from './lots';

/** A gear entry joined with its item: one cell of the matrix. `id` is the entry's id. */
export type GearEntryWithItem = Pick<
  GearEntry,
  'id' | 'gearItemId' | 'craftId' | 'countedAt' | 'requiredQty' | keyof StoredStock
> &
  Pick<GearItem, 'name' | 'unit' | 'hasExpiry' | 'starterKey'>;

/** The fields that an entry's status depends on. */
type StatusFields = StoredStock &
  Pick<GearEntryWithItem, 'requiredQty' | 'hasExpiry' | 'countedAt'>;

/** In order of precedence. Every level except OK needs attention. */
export const GEAR_LEVELS = ['EXPIRED', 'DUE', 'SHORT', 'NOT_COUNTED', 'NO_DATE', 'OK'] as const;

export type GearLevel = (typeof GEAR_LEVELS)[number];

export interface GearStatus {
  level: GearLevel;
  requiredQty: number;
  /** False whenever the quantity is unknown, also at the levels EXPIRED and DUE. */
  isCounted: boolean;
  /** Above 0 whenever a counted entry is short, also at the levels EXPIRED and DUE. */
  shortQty: number;
  /** The stock by date, the earliest first. */
  lots: StockLot[];
  expiredQty: number;
  /** The stock that has not expired, but does within the warning window. */
  dueQty: number;
  /** The stock with a date that has not passed. It includes `dueQty`. */
  inDateQty: number;
  /** True whenever stock that needs a date has none, at any level. */
  isDateMissing: boolean;
  /** The earliest date of `lots`. */
  expiresAt: CalendarDate | null;
  /** Negative after `expiresAt`, and null without it. */
  daysUntilExpiry: number | null;
}

export interface GearStatusCounts {
  expiredCount: number;
  dueCount: number;
  shortCount: number;
  notCountedCount: number;
  dateMissingCount: number;
  /** Counts each entry once, however many of the other counts include it. */
  attentionCount: number;
}

/** A file may state a quantity without `countedAt`. Only a blank entry's 0 is unknown. */
export function isEntryCounted(
  entry: Pick<GearEntry, 'quantity' | 'countedAt' | 'countedLots'>,
): boolean {
  return entry.countedAt !== null || entry.quantity > 0 || entry.countedLots.length > 0;
}

/** An entry that is not counted is never short. */
export function getShortQty(entry: StatusFields): number {
  return isEntryCounted(entry) ? Math.max(0, entry.requiredQty - entry.quantity) : 0;
}

/** Returns the part of the required quantity that is missing, expired or due. */
export function getUncoveredQty({ requiredQty, lots, expiredQty, dueQty }: GearStatus): number {
  return Math.max(0, requiredQty - (sumLotQuantities(lots) - expiredQty - dueQty));
}

/** A stored date counts even if the item's `hasExpiry` is off. */
export function tracksExpiry(entry: StatusFields): boolean {
  return entry.hasExpiry || entry.expiresAt !== null;
}

function getGearLevel(status: Omit<GearStatus, 'level'>, expiryWarnDays: number): GearLevel {
  if (status.daysUntilExpiry !== null && status.daysUntilExpiry <= expiryWarnDays) {
    return status.daysUntilExpiry < 0 ? 'EXPIRED' : 'DUE';
  }
  if (!status.isCounted) {
    return 'NOT_COUNTED';
  }
  if (status.shortQty > 0) {
    return 'SHORT';
  }
  return status.isDateMissing ? 'NO_DATE' : 'OK';
}

function sumLotsByExpiry(
  lots: readonly StockLot[],
  today: CalendarDate,
  expiryWarnDays: number,
): Pick<GearStatus, 'expiredQty' | 'dueQty' | 'inDateQty'> {
  const totals = { expiredQty: 0, dueQty: 0, inDateQty: 0 };
  for (const { quantity, expiresAt } of lots) {
    if (expiresAt !== null && expiresAt < today) {
      totals.expiredQty += quantity;
    } else if (expiresAt !== null) {
      totals.inDateQty += quantity;
      totals.dueQty += countDaysBetween(today, expiresAt) <= expiryWarnDays ? quantity : 0;
    }
  }
  return totals;
}

/** The only source of gear status, for the craft cards, the matrix, the order list and the PDF. */
export function getGearStatus(
  entry: StatusFields,
  today: CalendarDate,
  expiryWarnDays: number,
): GearStatus {
  const { requiredQty } = entry;
  const isCounted = isEntryCounted(entry);
  const lots = listStockLots(entry);
  const expiresAt = lots.at(0)?.expiresAt ?? null;
  const needsDate = tracksExpiry(entry) && (entry.quantity > 0 || !isCounted);
  const { expiredQty, dueQty, inDateQty } = sumLotsByExpiry(lots, today, expiryWarnDays);
  const status = {
    requiredQty,
    isCounted,
    shortQty: getShortQty(entry),
    lots,
    expiredQty,
    dueQty,
    inDateQty,
    isDateMissing: needsDate && lots.some(lot => lot.expiresAt === null),
    expiresAt,
    daysUntilExpiry: expiresAt === null ? null : countDaysBetween(today, expiresAt),
  };
  return { ...status, level: getGearLevel(status, expiryWarnDays) };
}

export function countGearStatuses(statuses: readonly GearStatus[]): GearStatusCounts {
  return {
    expiredCount: countWhere(statuses, status => status.level === 'EXPIRED'),
    dueCount: countWhere(statuses, status => status.level === 'DUE'),
    shortCount: countWhere(statuses, status => status.shortQty > 0),
    notCountedCount: countWhere(statuses, status => !status.isCounted),
    dateMissingCount: countWhere(statuses, status => status.isDateMissing),
    attentionCount: countWhere(statuses, status => status.level !== 'OK'),
  };
}
