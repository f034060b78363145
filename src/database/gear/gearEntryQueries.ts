import { sql, type SelectQueryBuilder } from 'kysely';
import type { GearEntryWithItem } from '../../domain/gear/gearStatus';
import type { Database, Schema } from '../schema';

function selectEntriesWithItems(
  database: Database,
  craftIds: readonly string[],
): SelectQueryBuilder<Schema, 'gearEntries' | 'gearItems', GearEntryWithItem> {
  return database
    .selectFrom('gearEntries')
    .innerJoin('gearItems', 'gearItems.id', 'gearEntries.gearItemId')
    .select([
      'gearEntries.id',
      'gearItemId',
      'craftId',
      'quantity',
      'countedAt',
      'countedLots',
      'gearEntries.requiredQty',
      'expiresAt',
      'lots',
    ])
    .select(['name', 'unit', 'hasExpiry', 'starterKey'])
    .where('craftId', 'in', craftIds);
}

/**
 * Returns the gear entries of `craftIds`, joined with their items, in no defined order.
 * `gearItemId` limits the result to one item.
 */
export function listEntriesWithItems(
  database: Database,
  craftIds: readonly string[],
  gearItemId?: string,
): Promise<GearEntryWithItem[]> {
  const query = selectEntriesWithItems(database, craftIds);
  return (gearItemId ? query.where('gearItemId', '=', gearItemId) : query).execute();
}

/** Like `listEntriesWithItems`, without the entries whose level is OK on every day. */
export function listWatchedEntries(
  database: Database,
  craftIds: readonly string[],
): Promise<GearEntryWithItem[]> {
  return selectEntriesWithItems(database, craftIds)
    .where(
      sql<boolean>`(hasExpiry OR expiresAt IS NOT NULL OR lots <> '[]' OR countedAt IS NULL
        OR quantity < gearEntries.requiredQty)`,
    )
    .execute();
}
