import { DAY_MS } from '../../src/domain/time/dates';
import { scene } from './scene';

function toZipFile(buffer: Buffer): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'backup.zip', mimeType: 'application/zip', buffer };
}

scene('export, restore and merge @main', async ({ app, page, captureScreen }) => {
  await app.openHome();
  await app.pressControls('Menu', 'Backup');
  await captureScreen('backup');
  const earlierBackup = await app.readSharedFile('Export');

  await page.reload();
  await app.pressControls(/^Active defects/, /Aft hook/);
  await app.enterText('AMOS work order', 'WO-12354');
  await app.pressControls('Engine', 'Critical', 'Mark completed');
  await app.waitForText('Defect completed');
  await page.reload();
  await app.pressControls('Menu', 'Backup');
  const laterBackup = await app.readSharedFile('Export');

  await app.chooseFiles(/^Restore/, toZipFile(earlierBackup));
  await app.enterText('Type RESTORE to confirm', 'RESTORE');
  await captureScreen('backup-restore-review');
  await app.pressControls('Replace all data');
  await app.getControl(/Undo/).waitFor();
  await captureScreen('backup-undo');

  await page.reload();
  await app.pressControls(/^FRC 1/, 'Edit craft', 'Delete', 'Delete');
  await app.waitForText('FRC 1 deleted');
  await page.reload();
  await app.pressControls('Menu', 'Backup');
  await app.chooseFiles(/^Merge/, toZipFile(laterBackup));
  await app.getControl('Apply merge').waitFor();
  await captureScreen('backup-merge-review');
});

scene('backup states', async ({ app, page, captureScreen }) => {
  await page.clock.setSystemTime(Date.now() + 10 * DAY_MS);
  await app.openHome();
  await captureScreen('home-backup-prompt');
  await app.pressControls('Menu', 'Backup');
  const backup = await app.readSharedFile('Export');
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
