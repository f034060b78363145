import { strToU8, unzipSync, zipSync } from 'fflate';
import { SCHEMA_VERSION } from '../../src/domain/backup/backupFormat';
import { getFilesSince } from '../../src/domain/backup/fileScope';
import { STARTER_CHECKS } from '../../src/domain/inspections/starterChecks';
import { DAY_MS } from '../../src/domain/time/dates';
import { buildCraft, buildDepartment, DEPARTMENT_IDS } from '../datasets/builders';
import { buildTanker } from '../datasets/tanker';
import { scene, scrollScreen } from './scene';

function toZipFile(buffer: Buffer): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'backup.zip', mimeType: 'application/zip', buffer };
}

/** Adds a craft that was created ten years ahead. */
function addFutureCraft(backup: Buffer): Buffer {
  const files = unzipSync(backup);
  const document = JSON.parse(Buffer.from(files['data.json']).toString());
  const createdAt = new Date(Date.now() + 3653 * DAY_MS).toISOString();
  document.craft.push(buildCraft({ name: 'LB9', createdAt }));
  return Buffer.from(zipSync({ ...files, 'data.json': strToU8(JSON.stringify(document)) }));
}

scene('export and restore @main @large-text', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls('Menu', 'Backup');
  await captureScreen('backup');
  const backup = await app.readSharedFile('Export');
  await app.pressControls('Last 2 weeks');
  await captureScreen('backup-recent');
  await scrollScreen(page, 0, 2000);
  await captureScreen('backup-end');

  await app.chooseFiles(/^Restore/, toZipFile(addFutureCraft(backup)));
  await app.enterText('Type RESTORE to confirm', 'RESTORE');
  await captureScreen('backup-restore-review');
  await app.pressControls('Replace all data');
  await captureScreen('backup-restore-date');
  await app.pressControls('Yes, correct them', 'Replace all data');
  await app.getControl(/Undo/).waitFor();
  await captureScreen('backup-undo');
});

scene('backup states', async ({ app, page, captureScreen }) => {
  await page.clock.setSystemTime(Date.now() + 10 * DAY_MS);
  await app.openHome('?share=unknown');
  await captureScreen('home-backup-prompt');
  await app.pressControls('Menu', 'Backup');
  const backup = await app.readSharedFile('Export');
  await captureScreen('backup-share-question');
  await app.pressControls('Yes');
  await app.runWhilePending('extractEntries', '', async () => {
    await app.chooseFiles(/^Merge/, toZipFile(backup));
    await captureScreen('backup-progress');
  });
  await captureScreen('backup-nothing-new');
  await app.pressControls('Back');
  await app.chooseFiles(/^Merge/, toZipFile(Buffer.from('text')));
  await captureScreen('backup-invalid');
  await app.pressControls(/^Phone name/);
  await captureScreen('backup-phone-name');
});

scene.describe(() => {
  scene.use({ datasetName: 'empty' });

  scene('first restore of recent files', async ({ app, captureScreen }) => {
    const now = new Date().toISOString();
    const document = {
      ...buildTanker(now.slice(0, 10)),
      schemaVersion: SCHEMA_VERSION,
      exportedAt: now,
      filesSince: getFilesSince('RECENT', now),
      deviceId: 'port',
      deviceName: 'Port phone',
      departments: Object.entries(DEPARTMENT_IDS).map(([name, id]) =>
        buildDepartment({ id, name }),
      ),
      checkItems: STARTER_CHECKS,
      checklistDocs: [],
      settings: { reminderHour: 8, reminderMinute: 0, expiryWarnDays: 30 },
    };
    const backup = Buffer.from(zipSync({ 'data.json': strToU8(JSON.stringify(document)) }));
    await app.openHome();
    await app.chooseFiles('I have a backup file', toZipFile(backup));
    await app.waitForText('What is in the file');
    await captureScreen('backup-first-restore');
    await app.pressControls('Back');
    await captureScreen('backup-empty');
  });
});
