import { sql } from 'kysely';
import type { Instant } from '../../types/entities';
import type { Database } from '../schema';

export function listCraftPhotoFiles(
  database: Database,
): Promise<{ craftId: string; fileName: string; createdAt: Instant }[]> {
  return database
    .selectFrom('photos')
    .innerJoin('defects', 'defects.id', 'photos.defectId')
    .select(['craftId', 'fileName', 'photos.createdAt'])
    .execute();
}

/** Maps the id of each craft to the number of its defects, gear entries and inspection records. */
export async function countRowsByCraft(database: Database): Promise<Map<string, number>> {
  const { rows } = await sql<{ craftId: string; rowCount: number }>`
    SELECT craftId, count(*) AS rowCount FROM (
      SELECT craftId FROM defects
      UNION ALL SELECT craftId FROM gearEntries
      UNION ALL SELECT craftId FROM inspectionRecords
    ) GROUP BY craftId`.execute(database);
  return new Map(rows.map(({ craftId, rowCount }) => [craftId, rowCount]));
}
