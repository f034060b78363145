import { deleteRecord } from '../../database/records/records';
import { runWrite } from '../../database/records/runWrite';
import type { AppServices } from '../appServices';
import { deleteOrphanedFiles } from './orphanedFiles';

/** Deletes a record with its child rows, then the stored files that only they referred to. */
export async function deleteRecordWithFiles(
  services: AppServices,
  tableName: 'craft' | 'checklistDocs',
  id: string,
): Promise<void> {
  await runWrite(services, context => deleteRecord(context, tableName, id));
  await deleteOrphanedFiles(services);
}
