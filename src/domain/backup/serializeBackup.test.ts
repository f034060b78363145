import { deflateRawSync } from 'node:zlib';
import { buildCruise } from '../../../dev/datasets/cruise';
import { readDeviceData } from '../../database/backup/backupRecords';
import { buildCraft } from '../../../test/builders';
import { insertRecordSet } from '../../../dev/datasets/insertRecordSet';
import { createTestServices, NOW, TODAY } from '../../../test/testServices';
import { isFileInScope } from './fileScope';
import { parseBackup } from './parseBackup';
import { planExport } from './planExport';
import { serializeBackup } from './serializeBackup';

/** About the size of a sample photo, taken as incompressible like a camera's JPEG. */
const PHOTO_SIZE_BYTES = 44_000;

async function planRecords(records, fileScope = 'ALL') {
  const { database } = await createTestServices();
  await insertRecordSet(database, records);
  const context = { craftIds: null, fileScope, deviceName: '', exportedAt: NOW, timeZone: 'UTC' };
  return planExport(await readDeviceData(database), context);
}

async function getArchiveSizeBytes(plan) {
  const photos = plan.records.photos.filter(photo => isFileInScope(photo, plan.header.filesSince));
  const data = deflateRawSync(await serializeBackup(plan), { level: 9 });
  return data.length + photos.length * PHOTO_SIZE_BYTES;
}

it('writes other scripts as ASCII escapes', async () => {
  const plan = await planRecords({ craft: [buildCraft({ name: 'Ærø 🛟' })] });

  expect(await serializeBackup(plan)).toContain('"\\u00c6r\\u00f8 \\ud83d\\udedf"');
});

it('writes tables of many batches so that they parse back equal', async () => {
  const records = buildCruise(TODAY);

  const data = await parseBackup(await serializeBackup(await planRecords(records)));

  expect(data.records.defects).toEqual(records.defects);
});

it('makes the last 2 weeks of a cruise ship at most a twentieth of everything, for incompressible photos', async () => {
  const records = buildCruise(TODAY);

  const fullBytes = await getArchiveSizeBytes(await planRecords(records));
  const recentBytes = await getArchiveSizeBytes(await planRecords(records, 'RECENT'));

  expect(recentBytes).toBeLessThanOrEqual(fullBytes / 20);
});
