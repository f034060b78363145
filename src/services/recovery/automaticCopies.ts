import { DATABASE_FILE_NAME } from '../../constants/database';
import { connectDatabase } from '../../database/connection/openDatabase';
import { getStoredVersion } from '../../database/migrations/migrate';
import {
  assertIntegrity,
  copyDatabase,
  countRecords,
} from '../../database/recovery/databaseChecks';
import { hasErrorCode } from '../../domain/errors';
import type { RecordCounts, RecoveryOptions } from '../../domain/recovery/recoveryViews';
import { getLocalDay, toLocalDate } from '../../domain/time/localTime';
import type { PlatformServices } from '../../types/platform';
import type { AppServices } from '../appServices';
import { logUnexpectedError } from '../logUnexpectedError';
import { runWithFreeStorage } from '../storage/freeStorage';
import {
  deleteDatabaseFile,
  formatCopyName,
  getDatabasePath,
  listAutomaticCopies,
  renameDatabaseFile,
} from './databaseFiles';

const KEPT_COPY_COUNT = 2;
const UNCHECKED_FILE_NAME = 'unchecked-copy.sqlite';

/** Returns null if the file is damaged or empty. */
async function checkCopy(
  platform: PlatformServices,
  fileName: string,
): Promise<RecordCounts | null> {
  try {
    const database = connectDatabase(await platform.openSqlConnection(fileName));
    await assertIntegrity(database);
    return (await getStoredVersion(database)) === 0 ? null : await countRecords(database);
  } catch (error) {
    if (hasErrorCode(error, 'DATABASE_DAMAGED')) {
      return null;
    }
    throw error;
  } finally {
    await platform.closeSqlConnection(fileName);
  }
}

export async function findUsableCopy(platform: PlatformServices): Promise<RecoveryOptions['copy']> {
  for (const copy of await listAutomaticCopies(platform.fileSystem)) {
    // A copy that cannot be read must not block the older copy or a restore.
    const counts = await checkCopy(platform, copy.fileName).catch(error =>
      logUnexpectedError(platform.logger, 'checkCopy', error),
    );
    if (counts) {
      return { ...copy, ...counts };
    }
  }
  return null;
}

async function writeCheckedCopy(services: AppServices): Promise<void> {
  const { clock, database, fileSystem } = services;
  const copies = await listAutomaticCopies(fileSystem);
  const fileName = formatCopyName((copies.at(0)?.sequenceNumber ?? 0) + 1, clock.getNow());
  await copyDatabase(database, getDatabasePath(fileSystem, UNCHECKED_FILE_NAME));
  if (!(await checkCopy(services, UNCHECKED_FILE_NAME))) {
    // The damage is in the database itself, or else it happened while the copy was written.
    await assertIntegrity(database);
    throw new Error(`Copy of an intact database is damaged: fileName=${fileName}`);
  }
  await renameDatabaseFile(services, UNCHECKED_FILE_NAME, fileName);
  for (const oldCopy of copies.slice(KEPT_COPY_COUNT - 1)) {
    await deleteDatabaseFile(services, oldCopy.fileName);
  }
}

async function copyRecords(services: AppServices): Promise<void> {
  const { database, deviceInfo, fileSystem } = services;
  const { craftCount, checklistCount } = await countRecords(database);
  // An empty database must not displace a copy that holds records.
  if (craftCount + checklistCount === 0) {
    return;
  }
  // A launch that was killed can have left this file.
  await deleteDatabaseFile(services, UNCHECKED_FILE_NAME);
  const sizeBytes = await fileSystem.getFileSize(getDatabasePath(fileSystem, DATABASE_FILE_NAME));
  try {
    await runWithFreeStorage(deviceInfo, sizeBytes, () => writeCheckedCopy(services));
  } finally {
    await deleteDatabaseFile(services, UNCHECKED_FILE_NAME);
  }
}

/**
 * Rejects only with DATABASE_DAMAGED. After any other failure, such as a full disk, the older
 * copies remain, and the app and its migration work without a new one.
 */
export async function saveAutomaticCopy(services: AppServices): Promise<void> {
  try {
    await services.storedFileMutex.runExclusive(() => copyRecords(services));
  } catch (error) {
    if (hasErrorCode(error, 'DATABASE_DAMAGED')) {
      throw error;
    }
    logUnexpectedError(services.logger, 'saveAutomaticCopy', error);
  }
}

export async function hasCopyFromToday({ clock, fileSystem }: AppServices): Promise<boolean> {
  const { today, timeZone } = getLocalDay(clock);
  const newestCopy = (await listAutomaticCopies(fileSystem)).at(0);
  return newestCopy !== undefined && toLocalDate(newestCopy.createdAt, timeZone) === today;
}
