import type { Instant } from '../../types/entities';
import { getShortQty, type GearEntryWithItem } from './gearStatus';
import type { GearCount } from './gearViews';

export function isCountedSince({ countedAt }: GearEntryWithItem, startOfDay: Instant): boolean {
  return countedAt !== null && countedAt >= startOfDay;
}

/**
 * Returns the counts of "Mark the rest as full". It skips what was counted since `startOfDay` and
 * each known shortage outside `filledIds`, and never lowers a surplus.
 */
export function planRestAsFull(
  entries: readonly GearEntryWithItem[],
  startOfDay: Instant,
  filledIds: readonly string[],
): GearCount[] {
  return entries
    .filter(entry => !isCountedSince(entry, startOfDay))
    .filter(entry => getShortQty(entry) === 0 || filledIds.includes(entry.id))
    .map(({ id, quantity, requiredQty }) => ({ id, quantity: Math.max(quantity, requiredQty) }));
}
