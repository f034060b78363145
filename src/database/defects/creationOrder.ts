import type { WriteContext } from '../records/runWrite';

/**
 * Returns the creation time of the defect's next photo or update. `createdAt` orders these rows, so
 * it must increase even if another device's clock was ahead.
 */
export async function getNextCreationMs(
  { transaction, now }: WriteContext,
  tableName: 'photos' | 'defectUpdates',
  defectId: string,
): Promise<number> {
  const lastRow = await transaction
    .selectFrom(tableName)
    .select('createdAt')
    .where('defectId', '=', defectId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.max(Date.parse(now), lastRow ? Date.parse(lastRow.createdAt) + 1 : 0);
}
