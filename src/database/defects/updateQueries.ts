import type { SelectQueryBuilder } from 'kysely';
import type { UpdateRow } from '../../domain/defects/defectUpdates';
import type { DefectStatus } from '../../types/entities';
import type { Database, Schema } from '../schema';

function selectUpdates(database: Database): SelectQueryBuilder<Schema, 'defectUpdates', UpdateRow> {
  return database
    .selectFrom('defectUpdates')
    .select(['id', 'defectId', 'kind', 'text', 'authorName', 'writtenAt', 'photoId'])
    .where('isVoided', '=', false)
    .orderBy('writtenAt')
    .orderBy('createdAt')
    .orderBy('id');
}

/** Returns the defect's updates that are not voided, oldest first. */
export function listDefectUpdates(database: Database, defectId: string): Promise<UpdateRow[]> {
  return selectUpdates(database).where('defectId', '=', defectId).execute();
}

/** Returns the updates that are not voided of the defects of `craftIds` and `statuses`, oldest first. */
export function listCraftUpdates(
  database: Database,
  craftIds: readonly string[],
  statuses: readonly DefectStatus[],
): Promise<UpdateRow[]> {
  const defectIds = database
    .selectFrom('defects')
    .select('id')
    .where('craftId', 'in', craftIds)
    .where('status', 'in', statuses);
  return selectUpdates(database).where('defectId', 'in', defectIds).execute();
}
