import { difference } from 'es-toolkit';
import type { Instant } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { mapBatches } from '../../utils/mapBatches';
import { insertRows } from '../records/records';
import type { Database } from '../schema';

/** Lists the deleted records, of either device, that a merge review has already asked about. */
export async function listReviewedDeletionIds(database: Database): Promise<string[]> {
  return listIds(await database.selectFrom('reviewedDeletions').select('id').execute());
}

/** Removes `undeletedIds`, so that the review asks again if such a record is deleted again. */
export function saveReviewedDeletions(
  database: Database,
  { reviewedIds, undeletedIds }: Record<'reviewedIds' | 'undeletedIds', readonly string[]>,
  reviewedAt: Instant,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const newIds = difference(reviewedIds, await listReviewedDeletionIds(transaction));
    await insertRows(
      transaction,
      'reviewedDeletions',
      newIds.map(id => ({ id, reviewedAt })),
    );
    await mapBatches(undeletedIds, ids =>
      transaction.deleteFrom('reviewedDeletions').where('id', 'in', ids).execute(),
    );
  });
}
