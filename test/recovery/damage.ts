import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { getDatabasePath } from '../../src/services/recovery/databaseFiles';

export const PAGE_SIZE_BYTES = 4096;

export function readDatabaseFile({ fileSystem }, fileName = DATABASE_FILE_NAME) {
  return readFileSync(getDatabasePath(fileSystem, fileName));
}

/** Closes the database, as process death does, and replaces its bytes with `transform(bytes)`. */
export async function damageDatabase(platform, transform, fileName = DATABASE_FILE_NAME) {
  await platform.closeSqlConnection(fileName);
  const bytes = transform(readDatabaseFile(platform, fileName));
  writeFileSync(getDatabasePath(platform.fileSystem, fileName), bytes);
}

export function cutLastPage(bytes) {
  return bytes.subarray(0, -PAGE_SIZE_BYTES);
}

export function zeroPage(bytes, pageIndex) {
  return bytes.fill(0, pageIndex * PAGE_SIZE_BYTES, (pageIndex + 1) * PAGE_SIZE_BYTES);
}

/** Zeroes the page that holds `text`. */
export function zeroPageWithText(platform, text) {
  return damageDatabase(platform, bytes =>
    zeroPage(bytes, Math.floor(bytes.indexOf(text) / PAGE_SIZE_BYTES)),
  );
}

export async function deleteDatabase(platform) {
  await platform.closeSqlConnection();
  await platform.fileSystem.deletePath(getDatabasePath(platform.fileSystem, DATABASE_FILE_NAME));
}

/** Lists the names in the data directory that start with `prefix`. */
export function listDataFiles({ fileSystem }, prefix) {
  return readdirSync(fileSystem.dataDirectory).filter(name => name.startsWith(prefix));
}
