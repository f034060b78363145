import type { GearEntryWithItem } from '../../domain/gear/gearStatus';
import type { Database } from '../schema';

/**
 * Returns the gear entries of `craftIds`, joined with their items, in no defined order.
 * `gearItemId` limits the result to one item.
 */
export function listEntriesWithItems(
  database: Database,
  craftIds: readonly string[],
  gearItemId?: string,
): Promise<GearEntryWithItem[]> {
  const query = database
    .selectFrom('gearEntries')
    .innerJoin('gearItems', 'gearItems.id', 'gearEntries.gearItemId')
    .select([
      'gearEntries.id',
      'gearItemId',
      'craftId',
      'quantity',
      'countedAt',
      'gearEntries.requiredQty',
      'expiresAt',
      'lots',
    ])
    .select(['name', 'unit', 'hasExpiry', 'starterKey'])
    .where('craftId', 'in', craftIds);
  return (gearItemId ? query.where('gearItemId', '=', gearItemId) : query).execute();
}
