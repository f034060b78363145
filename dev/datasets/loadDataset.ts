import { writeFile } from 'node:fs/promises';
import { clock } from '../../src/adapters/clock';
import { openDatabase } from '../../src/database/connection/openDatabase';
import { addDays } from '../../src/domain/time/dates';
import { getLocalDay } from '../../src/domain/time/localTime';
import {
  getChecklistPath,
  getPhotoPath,
  prepareDirectories,
} from '../../src/services/storage/directories';
import type { ChecklistDoc, Instant, Photo } from '../../src/types/entities';
import type { FileSystem } from '../../src/types/platform';
import { groupBy } from '../../src/utils/collections';
import type { NodeStorage } from '../node/nodeStorage';
import { buildChecklistDoc } from './builders';
import { renderChecklist, SAMPLE_CHECKLISTS } from './checklists';
import { buildCruise } from './cruise';
import { writeDrawing } from './drawings';
import { insertRecordSet } from './insertRecordSet';
import { buildTanker } from './tanker';
import { getDrawingName } from './vesselRecords';

const DATASET_NAMES = ['tanker', 'cruise', 'empty'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

export function parseDatasetName(text: string): DatasetName {
  const datasetName = DATASET_NAMES.find(name => name === text);
  if (!datasetName) {
    throw new Error(
      `Unknown dataset: DEV_DATASET=${text}, expected one of ${DATASET_NAMES.join(', ')}`,
    );
  }
  return datasetName;
}

export async function writeSamplePhotos(fileSystem: FileSystem, photos: Photo[]): Promise<void> {
  for (const [drawingName, group] of groupBy(photos, getDrawingName)) {
    await writeDrawing(
      drawingName,
      group.map(photo => getPhotoPath(fileSystem, photo.fileName)),
    );
  }
}

function writeSampleChecklists(
  fileSystem: FileSystem,
  importedAt: Instant,
): Promise<ChecklistDoc[]> {
  return Promise.all(
    SAMPLE_CHECKLISTS.map(async ({ title, pages }) => {
      const bytes = await renderChecklist(title, pages);
      const checklist = buildChecklistDoc({
        displayName: title,
        sizeBytes: bytes.length,
        importedAt,
      });
      await writeFile(getChecklistPath(fileSystem, checklist.fileName), bytes);
      return checklist;
    }),
  );
}

/** Fills new storage with a sample vessel, dated relative to today. */
export async function loadDataset(storage: NodeStorage, datasetName: DatasetName): Promise<void> {
  await storage.prepareStorage();
  if (datasetName === 'empty') {
    return;
  }
  const { today } = getLocalDay(clock);
  const lastWeek = `${addDays(today, -7)}T16:00:00.000Z`;
  const records = datasetName === 'tanker' ? buildTanker(today) : buildCruise(today);

  await prepareDirectories(storage.fileSystem);
  await writeSamplePhotos(storage.fileSystem, records.photos);
  const checklistDocs = await writeSampleChecklists(storage.fileSystem, lastWeek);
  const database = await openDatabase(await storage.openSqlConnection());
  await insertRecordSet(database, { ...records, checklistDocs });
  await database
    .updateTable('backupState')
    .set({ lastChangeAt: clock.getNow(), lastFullExportAt: lastWeek })
    .execute();
  await storage.closeSqlConnection();
}
