import { listDeletedIds } from '../../database/backup/backupRecords';
import { listChecklists } from '../../database/checklists/checklistRepository';
import { listFileReferences } from '../../database/records/fileReferenceQueries';
import type { ArchiveLayout } from '../../domain/backup/archiveLayout';
import { matchRows } from '../../domain/merge/matchRows';
import { listRowIds } from '../../domain/records/recordSets';
import type { FileTableName } from '../../domain/records/tables';
import type { ChecklistDoc, Photo, RecordSet } from '../../types/entities';
import type { ArchiveEntry } from '../../types/platform';
import { listIds } from '../../utils/collections';
import { mapBatches } from '../../utils/mapBatches';
import type { AppServices } from '../appServices';
import { getStoredFileSizes } from './storedFiles';

/** Where the file of one row of a backup is available. */
export interface FileComparison {
  id: string;
  /** Undefined if the archive lacks the file or holds an empty one. */
  entry: ArchiveEntry | undefined;
  hasLocalRow: boolean;
  /** 0 if this device lacks the file. */
  storedSizeBytes: number;
  /** True if the row, or a parent of it, was deleted on this device. */
  isDeletedLocally: boolean;
}

/** A record's file is never edited, so a stored file that is shorter than the entry is truncated. */
export function isSupplied({ entry, storedSizeBytes }: FileComparison): boolean {
  return entry !== undefined && entry.sizeBytes > storedSizeBytes;
}

export function isUnavailable({ entry, storedSizeBytes }: FileComparison): boolean {
  return entry === undefined && storedSizeBytes === 0;
}

/** Maps the id of each row of `incoming` that this device also has to its local file name. */
async function getLocalFileNames(
  { database }: AppServices,
  incoming: RecordSet,
): Promise<Record<FileTableName, Map<string, string>>> {
  const photos = await listFileReferences(database, 'photos');
  const matches = matchRows(
    'checklistDocs',
    await listChecklists(database),
    incoming.checklistDocs,
  );
  return {
    photos: new Map(photos.map(({ id, fileName }) => [id, fileName])),
    checklistDocs: new Map(
      matches
        .filter(({ localRows }) => localRows.length > 0)
        .flatMap(({ localRows, incomingRows }) =>
          incomingRows.map(({ id }) => [id, localRows[0].fileName]),
        ),
    ),
  };
}

/** Returns the ids deleted on this device, with those of the `incoming` defects of deleted craft. */
async function getDeletedIds({ database }: AppServices, incoming: RecordSet): Promise<Set<string>> {
  const ids = new Set(listIds(await listDeletedIds(database)));
  const defects = incoming.defects.filter(defect => ids.has(defect.craftId));
  return new Set([...ids, ...listIds(defects)]);
}

/** Returns one comparison for each photo and each checklist of `incoming`, in their order. */
export async function compareFiles(
  services: AppServices,
  archive: ArchiveLayout,
  incoming: RecordSet,
): Promise<Record<FileTableName, FileComparison[]>> {
  const localFileNames = await getLocalFileNames(services, incoming);
  const deletedIds = await getDeletedIds(services, incoming);

  async function compareTable(tableName: FileTableName): Promise<FileComparison[]> {
    const storedSizes = await getStoredFileSizes(services.fileSystem, tableName);
    function compareRow(row: Photo | ChecklistDoc): FileComparison {
      const entry = archive.findFileEntry(tableName, row.fileName);
      const localFileName = localFileNames[tableName].get(row.id);
      const ownerIds = 'defectId' in row ? [row.id, row.defectId] : listRowIds(row);
      return {
        id: row.id,
        entry: entry?.sizeBytes ? entry : undefined,
        hasLocalRow: localFileName !== undefined,
        storedSizeBytes: storedSizes.get(localFileName ?? '') ?? 0,
        isDeletedLocally: ownerIds.some(id => deletedIds.has(id)),
      };
    }
    const rows: (Photo | ChecklistDoc)[] = incoming[tableName];
    return (await mapBatches(rows, batch => batch.map(compareRow))).flat();
  }

  return {
    photos: await compareTable('photos'),
    checklistDocs: await compareTable('checklistDocs'),
  };
}
