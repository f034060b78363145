import { omit } from 'es-toolkit';
import { listDrafts } from '../../src/database/defects/draftRepository';
import { getSettings } from '../../src/database/settingsRepository';
import { startAppServices } from '../../src/services/startAppServices';
import { readDocument, readZip } from '../backup/archives';
import { exportArchive, readStoredFiles, restartServices, restoreArchive } from '../backup/devices';
import { createReleasedPlatform, readReleasedArchive } from '../releasedData';
import { createTestServices } from '../testServices';

const RELEASED_TABLE_NAMES = [
  'craft',
  'departments',
  'defects',
  'photos',
  'gearItems',
  'gearEntries',
  'inspectionRecords',
  'inspectionSchedules',
  'checklistDocs',
  'deletedIds',
];

/** Format 2 replaces `requiredQtyOverride`. */
function buildRowMatcher({ fieldUpdatedAt, ...row }) {
  const omitOverride = fields => omit(fields, ['requiredQtyOverride']);
  return expect.objectContaining({
    ...omitOverride(row),
    ...(row.requiredQtyOverride && { requiredQty: row.requiredQtyOverride }),
    ...(fieldUpdatedAt && {
      fieldUpdatedAt: expect.objectContaining(omitOverride(fieldUpdatedAt)),
    }),
  });
}

/** Matches a `data.json` that holds every row and value of the released `archive`. */
function buildDocumentMatcher(archive) {
  const document = readDocument(archive);
  const entries = RELEASED_TABLE_NAMES.map(tableName => [
    tableName,
    expect.arrayContaining(document[tableName].map(buildRowMatcher)),
  ]);
  return expect.objectContaining(Object.fromEntries(entries));
}

function readArchiveFiles(archive) {
  const entries = Object.entries(readZip(archive));
  return Object.fromEntries(entries.filter(([name]) => /\.(jpg|pdf)$/.test(name)));
}

describe('the released device', () => {
  it('keeps every record', async () => {
    const services = await startAppServices(createReleasedPlatform());

    const document = readDocument(await exportArchive(services));

    expect(document).toEqual(buildDocumentMatcher(readReleasedArchive('export.zip')));
  });

  it('keeps every file', async () => {
    const platform = createReleasedPlatform();
    const expectedFiles = readStoredFiles(platform);

    const services = await restartServices(platform);

    expect(readStoredFiles(services)).toEqual(expectedFiles);
  });

  it('keeps its settings', async () => {
    const { database } = await startAppServices(createReleasedPlatform());

    expect(await getSettings(database)).toMatchObject({
      reminderHour: 7,
      expiryWarnDays: 45,
      defaultVessel: 'MV Northern Star',
      disclaimerAccepted: true,
    });
  });

  it('keeps its draft', async () => {
    const { database } = await startAppServices(createReleasedPlatform());

    expect(await listDrafts(database)).toMatchObject([
      { changes: { addedPhotos: [{ fileName: 'draft-0.jpg' }] } },
    ]);
  });
});

describe.each(['export.zip', 'other-phone-export.zip'])('the released %s', fileName => {
  const archive = readReleasedArchive(fileName);

  async function restoreAndExport() {
    const services = await createTestServices();
    await restoreArchive(services, archive);
    return exportArchive(services);
  }

  it('restores with every record', async () => {
    expect(readDocument(await restoreAndExport())).toEqual(buildDocumentMatcher(archive));
  });

  it('restores with every file', async () => {
    expect(readArchiveFiles(await restoreAndExport())).toEqual(readArchiveFiles(archive));
  });
});
