import type { SelectQueryBuilder } from 'kysely';
import type { UpdateRow } from '../../domain/defects/defectUpdates';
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

/** Returns the updates of all defects of `craftIds` that are not voided, oldest first. */
export function listCraftUpdates(
  database: Database,
  craftIds: readonly string[],
): Promise<UpdateRow[]> {
  const defectIds = database.selectFrom('defects').select('id').where('craftId', 'in', craftIds);
  return selectUpdates(database).where('defectId', 'in', defectIds).execute();
}
