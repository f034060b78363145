import type { GearLine } from '../domain/gearStatus';
import type { Database } from './schema';

/** Returns the gear entries of `craftIds`, joined with their items, in no defined order. */
export function listGearLines(
  database: Database,
  craftIds: readonly string[],
): Promise<GearLine[]> {
  return database
    .selectFrom('gearEntries')
    .innerJoin('gearItems', 'gearItems.id', 'gearEntries.gearItemId')
    .select([
      'gearEntries.id',
      'gearItemId',
      'craftId',
      'quantity',
      'requiredQtyOverride',
      'expiresAt',
    ])
    .select(['name', 'unit', 'requiredQty', 'hasExpiry'])
    .where('craftId', 'in', craftIds)
    .execute();
}
