import { expect } from '@playwright/test';
import { readdir, truncate, writeFile } from 'node:fs/promises';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import type { PreviewApp } from '../playwright/PreviewApp';
import type { PreviewServer } from '../playwright/previewServer';
import { scene } from './scene';

async function waitForAutomaticCopy({ dataDirectory }: PreviewServer): Promise<void> {
  await expect
    .poll(() => readdir(`${dataDirectory}/data`), { timeout: 60_000 })
    .toContainEqual(expect.stringMatching(/^copy-/));
}

async function relaunchDamaged(app: PreviewApp, { dataDirectory }: PreviewServer): Promise<void> {
  await app.page.goto('about:blank');
  await truncate(`${dataDirectory}/data/${DATABASE_FILE_NAME}`, 4096);
  await app.page.goto('/');
  await app.waitForText('Your records cannot be opened');
}

scene('recovery from the copy @main @large-text', async ({ app, server, captureScreen }) => {
  await app.openHome();
  await waitForAutomaticCopy(server);
  await relaunchDamaged(app, server);
  await writeFile(`${server.dataDirectory}/data/photos/newer.jpg`, '');
  await captureScreen('recovery');
  await app.pressControls('Start empty');
  await captureScreen('recovery-start-empty');
  await app.pressControls('Cancel', 'Use automatic copy');
  await app.waitForText('1 file has no record');
  await captureScreen('recovery-home-files');
});

scene('recovery without a copy', async ({ app, server, captureScreen }) => {
  await app.failProcedure('executeSql', 'database or disk is full', 'VACUUM');
  await app.openHome();
  await app.pressControls('Menu', 'Backup');
  const buffer = await app.readSharedFile('Export');
  const file = { name: 'backup.zip', mimeType: 'application/zip' };
  await relaunchDamaged(app, server);
  await captureScreen('recovery-no-copy');
  await app.chooseFiles('Restore a backup file', { ...file, buffer: Buffer.from('text') });
  await app.waitForText('Backup file not valid');
  await captureScreen('recovery-invalid-file');
  await app.chooseFiles('Restore a backup file', { ...file, buffer });
  await app.waitForText('Restore this backup?');
  await captureScreen('recovery-restore');
  await app.pressControls('Cancel', 'Start empty');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Start empty' }).click();
  await app.waitForText('files have no record');
  await captureScreen('recovery-home-empty');
});

scene('a clock that ran ahead @main', async ({ app, page, captureScreen }) => {
  await page.clock.setSystemTime('2037-03-10T12:00:00Z');
  await app.openHome();
  await app.pressControls('Add craft');
  await app.enterText('Name', 'LB9');
  await app.pressControls('Save');
  await app.waitForText('LB9 saved');
  await page.clock.setSystemTime(new Date());
  await page.reload();
  await app.waitForText(/^Is today/);
  await captureScreen('clock-question');
  await app.pressControls('No');
  await captureScreen('clock-wrong');
});
