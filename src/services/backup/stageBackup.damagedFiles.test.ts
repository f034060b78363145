import { zipSync } from 'fflate';
import { readFileSync, truncateSync } from 'node:fs';
import { buildArchive, readZip } from '../../../test/backup/archives';
import {
  createDevicePair,
  exportArchive,
  mergeDevice,
  restoreArchive,
  stageArchive,
} from '../../../test/backup/devices';
import { buildFullRecords } from '../../../test/backup/vessel';
import { createTestServices, listRows } from '../../../test/testServices';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getPhotoPath, getStorageDirectory } from '../storage/directories';

const RECORDS = buildFullRecords();
const PHOTO_ENTRY = `photos/${RECORDS.photos[0].fileName}`;

async function getStoredPath(services, tableName = 'photos') {
  const [{ fileName }] = await listRows(services, tableName);
  return `${getStorageDirectory(services.fileSystem, tableName)}/${fileName}`;
}

let local;
let remote;

beforeEach(async () => {
  [local, remote] = await createDevicePair(RECORDS);
});

it.each([
  ['photos', 0],
  ['photos', 100],
  ['checklistDocs', 0],
  ['checklistDocs', 100],
])('repairs a file of %s that was truncated to %d bytes', async (tableName, sizeBytes) => {
  const expectedBytes = readFileSync(await getStoredPath(remote, tableName));
  truncateSync(await getStoredPath(local, tableName), sizeBytes);

  const preview = await mergeDevice({ from: remote, into: local });

  expect(preview.hasChanges).toBe(true);
  expect(readFileSync(await getStoredPath(local, tableName))).toEqual(expectedBytes);
});

it('keeps an intact photo when the merged backup has a truncated copy', async () => {
  const expectedBytes = readFileSync(await getStoredPath(local));
  truncateSync(await getStoredPath(remote), 100);

  await mergeDevice({ from: remote, into: local });

  expect(readFileSync(await getStoredPath(local))).toEqual(expectedBytes);
});

it('keeps an intact photo when the restored backup has an empty copy', async () => {
  const expectedBytes = readFileSync(await getStoredPath(local));

  await restoreArchive(local, buildArchive(RECORDS, { [PHOTO_ENTRY]: '' }));

  expect(readFileSync(await getStoredPath(local))).toEqual(expectedBytes);
});

it('keeps an intact photo when the restored backup has a truncated copy', async () => {
  const expectedBytes = readFileSync(await getStoredPath(local));
  truncateSync(await getStoredPath(remote), 100);

  await restoreArchive(local, await exportArchive(remote));

  expect(readFileSync(await getStoredPath(local))).toEqual(expectedBytes);
});

it('takes a shorter, different photo from a restored backup', async () => {
  await restoreArchive(local, buildArchive(RECORDS, { [PHOTO_ENTRY]: 'other' }));

  expect(readFileSync(await getStoredPath(local), 'utf8')).toBe('other');
});

it('does not export an empty file', async () => {
  truncateSync(getPhotoPath(local.fileSystem, RECORDS.photos[0].fileName), 0);

  expect(Object.keys(readZip(await exportArchive(local)))).not.toContain(PHOTO_ENTRY);
});

it('refuses a backup with one flipped byte in a photo', async () => {
  const files = readZip(await exportArchive(remote));
  const archive = Buffer.from(zipSync(files, { level: 0 }));
  archive[archive.indexOf(Buffer.from(files[PHOTO_ENTRY])) + 100] ^= 0xff;

  const { hint } = await stageArchive(await createTestServices(), archive).catch(getErrorMessage);

  expect(hint).toContain('ZIP file is damaged');
});
