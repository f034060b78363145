import type { DefectRow } from '../domain/defectFilter';
import { compareStrings } from '../domain/names';
import type { PhotoImage } from '../domain/photos';
import type { DefectStatus } from '../types/entities';
import type { Database } from './schema';

export interface DefectListItem {
  defect: DefectRow;
  firstPhoto: (PhotoImage & { photoCount: number }) | undefined;
}

/** Returns the defects in order of `reportedAt`. */
export function listDefectRows(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): Promise<DefectRow[]> {
  return database
    .selectFrom('defects')
    .innerJoin('craft', 'craft.id', 'defects.craftId')
    .leftJoin('departments', 'departments.id', 'defects.departmentId')
    .select([
      'defects.id',
      'craftId',
      'title',
      'notes',
      'departmentId',
      'workOrderNo',
      'isCritical',
    ])
    .select([
      'reportedAt',
      'completedAt',
      'departments.name as departmentName',
      'side as craftSide',
    ])
    .where('craftId', 'in', craftIds)
    .where('status', '=', status)
    .orderBy('reportedAt')
    .orderBy('defects.createdAt')
    .orderBy('defects.id')
    .execute();
}

/** Active defects are listed oldest first, and completed defects most recently completed first. */
export async function listDefectItems(
  database: Database,
  craftIds: readonly string[],
  status: DefectStatus,
): Promise<DefectListItem[]> {
  const defects = await listDefectRows(database, craftIds, status);
  // With a single min() aggregate, SQLite takes the other columns from the row of the minimum.
  const firstPhotos = await database
    .selectFrom('defects')
    .innerJoin('photos', 'photos.defectId', 'defects.id')
    .select(['defectId', 'fileName', 'width', 'height', 'markup'])
    .select(({ fn }) => [
      fn.countAll<number>().as('photoCount'),
      fn.min('photos.createdAt').as('createdAt'),
    ])
    .where('craftId', 'in', craftIds)
    .where('status', '=', status)
    .groupBy('defectId')
    .execute();
  const firstPhotoByDefectId = new Map(firstPhotos.map(photo => [photo.defectId, photo]));

  return defects
    .sort((first, second) => compareStrings(second.completedAt ?? '', first.completedAt ?? ''))
    .map(defect => ({ defect, firstPhoto: firstPhotoByDefectId.get(defect.id) }));
}

/** Returns each title that has been used, the most frequent first. */
export async function listDefectTitles(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('defects')
    .select('title')
    .groupBy('title')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .execute();
  return rows.map(row => row.title);
}
