import { countWrittenRows, readDeviceData } from '../../database/backup/backupRecords';
import type { Database } from '../../database/schema';
import type { StagedBackup } from '../../domain/backup/backupFormat';
import type { DeviceData } from '../../domain/records/recordSets';
import type { AppServices } from '../appServices';

interface CacheEntry {
  database: Database;
  writtenRowCount: number;
  localData: DeviceData;
}

/** An entry is released together with its staged backup. */
const cache = new WeakMap<StagedBackup, CacheEntry>();

/**
 * Reads the data that `backup` is compared with. Until the next database write it returns the same
 * object, so that a review and its import read the tables once. The caller must not change it.
 */
export async function readLocalData(
  { database }: AppServices,
  backup: StagedBackup,
  transaction: Database = database,
): Promise<DeviceData> {
  const writtenRowCount = await countWrittenRows(transaction);
  const entry = cache.get(backup);
  if (entry?.database === database && entry.writtenRowCount === writtenRowCount) {
    return entry.localData;
  }
  const localData = await readDeviceData(transaction, backup.data.records);
  cache.set(backup, { database, writtenRowCount, localData });
  return localData;
}
