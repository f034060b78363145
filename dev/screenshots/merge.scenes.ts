import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DAY_MS } from '../../src/domain/time/dates';
import type { DeletedId, RecordSet, StampedRecord } from '../../src/types/entities';
import { buildCraft, buildDefect, buildGearItem } from '../datasets/builders';
import type { PreviewApp } from '../playwright/PreviewApp';
import { scene, scrollScreen } from './scene';

type BackupDocument = RecordSet & {
  deviceName: string;
  exportedAt: string;
  deletedIds: DeletedId[];
};

const PAGE_HEIGHT = 560;

function editRow<Row extends StampedRecord>(row: Row, changes: Partial<Row>): void {
  const now = new Date().toISOString();
  Object.assign(row, changes, { updatedAt: now });
  Object.keys(changes).forEach(fieldName => (row.fieldUpdatedAt[fieldName] = now));
}

/** Exports this device's records, and returns them as another device's backup after `edit`. */
async function buildOtherBackup(
  app: PreviewApp,
  edit: (document: BackupDocument) => void,
): Promise<Buffer> {
  await app.openHome();
  await app.pressControls('Menu', 'Backup');
  const files = unzipSync(await app.readSharedFile('Export'));
  const document = JSON.parse(strFromU8(files['data.json']));
  document.deviceName = 'Starboard phone';
  edit(document);
  return Buffer.from(
    zipSync({ ...files, 'data.json': strToU8(JSON.stringify(document)) }, { level: 0 }),
  );
}

async function openReview(app: PreviewApp, buffer: Buffer): Promise<void> {
  await app.page.reload();
  await app.pressControls('Menu', 'Backup');
  await app.chooseFiles(/^Merge/, { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await app.getControl('Apply merge').waitFor();
}

scene('merge review @main @large-text', async ({ app, page, captureScreen }) => {
  const backup = await buildOtherBackup(app, document => {
    const { craft, defects, gearEntries, photos } = document;
    const { createdAt, reportedAt } = defects[0];
    const titles = [
      'Drain plug chain broken',
      'Searchlight dim',
      'Fuel hose chafed',
      'Tiller loose',
    ];
    defects.push(
      ...titles.map(title => buildDefect({ craftId: craft[1].id, title, createdAt, reportedAt })),
    );
    craft.push(buildCraft({ name: 'LB3', vesselName: craft[0].vesselName, createdAt }));
    document.gearItems.push(buildGearItem({ name: 'Radar reflector (spare)', createdAt }));
    editRow(defects[0], { notes: 'Spare delayed until Rotterdam.', workOrderNo: 'WO-12399' });
    editRow(gearEntries[0], { quantity: 0 });
    document.deletedIds.push(
      ...photos
        .splice(-2)
        .map(({ id }): DeletedId => ({ id, tableName: 'photos', naturalKey: null })),
    );
    document.defectUpdates = document.defectUpdates.filter(update => update.photoId === null);
  });
  await openReview(app, backup);
  await captureScreen('merge-review');

  await app.pressControls(/^Keep mine.*Work order/);
  await captureScreen('merge-keep-mine');
  await app.pressControls(/^Delete here too/);
  await scrollScreen(page, 0, PAGE_HEIGHT);
  await captureScreen('merge-delete-here');
});

scene('merge questions @main @large-text', async ({ app, page, captureScreen }) => {
  const backup = await buildOtherBackup(app, document => {
    const vesselName = document.craft[0].vesselName.replace(/^M(.)/, 'M/$1');
    const tables = {
      defects: [],
      photos: [],
      defectUpdates: [],
      gearEntries: [],
      inspectionRecords: [],
      inspectionSchedules: [],
    };
    Object.assign(document, tables, { craft: [{ ...document.craft[0], id: 'other', vesselName }] });
    document.exportedAt = new Date(Date.now() + 3650 * DAY_MS).toISOString();
  });
  await openReview(app, backup);
  await captureScreen('merge-questions');
  await app.pressControls('No', /^Same ship/);
  await scrollScreen(page, 0, PAGE_HEIGHT / 2);
  await captureScreen('merge-questions-answered');
});

scene('merge of deleted and renamed craft', async ({ app, page, captureScreen }) => {
  const backup = await buildOtherBackup(app, ({ craft }) => {
    const [first, second] = craft.filter(({ type }) => type === 'LIFEBOAT');
    editRow(second, { name: first.name, side: first.side });
  });
  await page.reload();
  await app.pressControls(/^FRC 1/, 'Edit craft', 'Delete', 'Delete');
  await app.waitForText('FRC 1 deleted');
  await openReview(app, backup);
  await captureScreen('merge-craft-questions');

  await app.pressControls('Leave out', 'Apply merge');
  await app.waitForText('Backup merged');
  await app.chooseFiles(/^Merge/, {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: backup,
  });
  await app.pressControls(/Left out of earlier merges/);
  await captureScreen('merge-left-out-earlier');
});
