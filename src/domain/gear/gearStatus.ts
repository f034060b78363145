import type { CalendarDate, GearEntry, GearItem } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import { countDaysBetween } from '../time/dates';

/** A gear entry joined with its item: one cell of the matrix. `id` is the entry's id. */
export type GearEntryWithItem = Pick<
  GearEntry,
  'id' | 'gearItemId' | 'craftId' | 'quantity' | 'countedAt' | 'requiredQty' | 'expiresAt' | 'lots'
> &
  Pick<GearItem, 'name' | 'unit' | 'hasExpiry' | 'starterKey'>;

/** In order of precedence. Every level except OK needs attention. */
export type GearLevel = 'EXPIRED' | 'DUE' | 'SHORT' | 'NO_DATE' | 'OK';

export interface GearStatus {
  level: GearLevel;
  requiredQty: number;
  /** Above 0 whenever the entry is short, also at the levels EXPIRED and DUE. */
  shortQty: number;
  /** True whenever an item with `hasExpiry` has no date, also at the level SHORT. */
  isDateMissing: boolean;
  /** Negative after the expiry date, and null without one. */
  daysUntilExpiry: number | null;
}

export interface GearStatusCounts {
  expiredCount: number;
  dueCount: number;
  shortCount: number;
  dateMissingCount: number;
  /** Counts each entry once, however many of the other counts include it. */
  attentionCount: number;
}

function getGearLevel(status: Omit<GearStatus, 'level'>, expiryWarnDays: number): GearLevel {
  if (status.daysUntilExpiry !== null && status.daysUntilExpiry <= expiryWarnDays) {
    return status.daysUntilExpiry < 0 ? 'EXPIRED' : 'DUE';
  }
  if (status.shortQty > 0) {
    return 'SHORT';
  }
  return status.isDateMissing ? 'NO_DATE' : 'OK';
}

/** The only source of gear status, for the craft cards, the matrix and the PDF alike. */
export function getGearStatus(
  entry: GearEntryWithItem,
  today: CalendarDate,
  expiryWarnDays: number,
): GearStatus {
  const { requiredQty } = entry;
  const status = {
    requiredQty,
    shortQty: Math.max(0, requiredQty - entry.quantity),
    isDateMissing: entry.hasExpiry && entry.expiresAt === null,
    daysUntilExpiry: entry.expiresAt === null ? null : countDaysBetween(today, entry.expiresAt),
  };
  return { ...status, level: getGearLevel(status, expiryWarnDays) };
}

export function countGearStatuses(statuses: readonly GearStatus[]): GearStatusCounts {
  return {
    expiredCount: countWhere(statuses, status => status.level === 'EXPIRED'),
    dueCount: countWhere(statuses, status => status.level === 'DUE'),
    shortCount: countWhere(statuses, status => status.shortQty > 0),
    dateMissingCount: countWhere(statuses, status => status.isDateMissing),
    attentionCount: countWhere(statuses, status => status.level !== 'OK'),
  };
}
